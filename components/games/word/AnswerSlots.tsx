import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { gameColors } from '../../../constants/gameTheme';
import { colors, sizes, spacing } from '../../../constants/theme';
import { ClayTile, EmptySlot } from './ClayTile';

interface AnswerSlotsProps {
  /** The letters placed so far, of which the first `hintCount` are hints. */
  text: string;
  hintCount: number;
  slotCount: number;
  slotSize: number;
}

export function AnswerSlots({
  text,
  hintCount,
  slotCount,
  slotSize,
  children,
}: PropsWithChildren<AnswerSlotsProps>): ReactElement {
  return (
    <View testID="answer-slots" style={styles.slots}>
      {Array.from({ length: slotCount }, (_, index) =>
        index < text.length ? (
          <ClayTile
            key={index}
            text={text[index]}
            height={slotSize}
            backgroundColor={index < hintCount ? colors.gold : gameColors.clay}
          />
        ) : (
          <EmptySlot key={index} size={slotSize} isNext={index === text.length} />
        ),
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  slots: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
  },
});
