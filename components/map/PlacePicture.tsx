import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { applyAlpha, colors } from '../../constants/theme';
import { useServices } from '../../providers/ServicesContext';
import { TILE_LEVELS, toMapPosition } from '../../rules/map/tiles';
import type { Place } from '../../types/pack';
import { Icon } from '../ui/Icon';
import { MapDetail } from './MapDetail';

/** Far enough out to show a coast or a river, and the deepest level that covers the whole map. */
const DETAIL_LEVEL = TILE_LEVELS[2];

interface PlacePictureProps {
  place: Pick<Place, 'x' | 'y' | 'artId'>;
  pinSize?: number;
  /** Sets the size. */
  style?: StyleProp<ViewStyle>;
}

/** The map around `place`, under its drawing or else a pin. */
export function PlacePicture({ place, pinSize = 40, style }: PlacePictureProps): ReactElement {
  const { collection } = useServices();
  return (
    <View aria-hidden style={[styles.picture, style]}>
      <MapDetail center={toMapPosition(place)} level={DETAIL_LEVEL} />
      {place.artId ? (
        <View style={styles.scrim}>
          <Image
            source={collection.getPicture(place.artId)}
            accessibilityLabel=""
            contentFit="contain"
            style={styles.drawing}
          />
        </View>
      ) : (
        <Icon name="location" size={pinSize} color={colors.accent} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden', backgroundColor: colors.goldTint },
  scrim: { position: 'absolute', inset: 0, backgroundColor: applyAlpha(colors.scriptPage, 0.5) },
  drawing: { height: '96%' },
});
