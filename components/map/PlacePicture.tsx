import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, spacing } from '../../constants/theme';
import { useServices } from '../../providers/ServicesContext';
import { expandBounds, getEnclosingBounds } from '../../rules/map/geometry';
import { getDeepestLevel, toMapPosition } from '../../rules/map/tiles';
import type { Place } from '../../types/pack';
import { TileLayer } from './TileLayer';

/** Half the greatest width, in points, that the picture fills. */
const MAX_RADIUS = 340;

/** The drawing of `place`, or else a close view of the map around it. `style` sets the size. */
export function PlacePicture({ place, style }: { place: Place; style?: StyleProp<ViewStyle> }): ReactElement {
  const { collection } = useServices();
  const position = toMapPosition(place);
  const level = getDeepestLevel(position);
  const transform = [{ scale: level.maxScale }, { translateX: -position.x }, { translateY: -position.y }];
  return (
    <View aria-hidden style={[styles.picture, style]}>
      {place.artId ? (
        <Image
          source={collection.getPicture(place.artId)}
          accessibilityLabel=""
          contentFit="contain"
          style={styles.drawing}
        />
      ) : (
        <View style={[styles.origin, { transform }]}>
          <TileLayer level={level} bounds={expandBounds(getEnclosingBounds([position]), MAX_RADIUS / level.maxScale)} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { overflow: 'hidden', backgroundColor: colors.lapis },
  origin: { position: 'absolute', left: '50%', top: '70%', width: 1, height: 1, transformOrigin: 'left top' },
  drawing: { flex: 1, margin: spacing.sm },
});
