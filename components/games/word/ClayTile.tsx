import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { gameColors } from '../../../constants/gameTheme';
import { colors } from '../../../constants/theme';
import { AppText } from '../../ui/AppText';

interface ClayTileProps {
  /** One letter makes a square tile, and a word makes a brick. */
  text: string;
  height: number;
  backgroundColor?: string;
}

export function ClayTile({ text, height, backgroundColor = gameColors.clay }: ClayTileProps): ReactElement {
  const isBrick = text.length > 1;
  const shapeStyle = { height, borderRadius: height * 0.18, borderBottomWidth: height * 0.08, backgroundColor };
  return (
    <View style={[styles.tile, shapeStyle, isBrick ? { paddingHorizontal: height * 0.45 } : { width: height }]}>
      <AppText
        variant="title"
        color={gameColors.clayText}
        fixedScale={1}
        style={{ fontSize: height * 0.55, letterSpacing: isBrick ? height * 0.12 : 0 }}
      >
        {text}
      </AppText>
    </View>
  );
}

export function EmptySlot({ size, isNext }: { size: number; isNext?: boolean }): ReactElement {
  return (
    <View style={[styles.slot, { width: size, height: size, borderRadius: size * 0.18 }, isNext && styles.nextSlot]} />
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderColor: gameColors.clayEdge },
  slot: { borderWidth: 2, borderStyle: 'dashed', borderColor: gameColors.clayEdge },
  nextSlot: { borderWidth: 3, borderStyle: 'solid', borderColor: colors.ember },
});
