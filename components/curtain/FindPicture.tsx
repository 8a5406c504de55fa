import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import mapPicture from '../../build/app/identity/map-tile.webp';
import { colors } from '../../constants/theme';
import { useServices } from '../../providers/ServicesContext';
import type { Find } from '../../types/reading';
import { Icon } from '../ui/Icon';

interface FindPictureProps {
  find: Find;
  iconSize: number;
  style: StyleProp<ViewStyle>;
}

/** A treasure's picture, a place's drawing, or a pin on the map for a place without one. */
export function FindPicture({ find, iconSize, style }: FindPictureProps): ReactElement {
  const { collection } = useServices();
  const source = find.artId === null ? null : collection.getPicture(find.artId);
  const backgroundColor = find.itemType === 'treasure' ? colors.lapis : colors.goldTint;
  return (
    <View aria-hidden style={[styles.frame, { backgroundColor }, style]}>
      {source === null ? (
        <>
          <Image source={mapPicture} accessibilityLabel="" style={styles.map} />
          <Icon name="location" size={iconSize} color={colors.accent} />
        </>
      ) : (
        <Image source={source} accessibilityLabel="" contentFit="contain" style={styles.drawing} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  map: { position: 'absolute', width: '100%', height: '100%', opacity: 0.45 },
  drawing: { width: '88%', height: '88%' },
});
