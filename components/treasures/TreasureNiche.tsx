import { Image } from 'expo-image';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { applyAlpha, colors, illuminationColors, radii, spacing } from '../../constants/theme';
import { useServices } from '../../providers/ServicesContext';
import type { TreasureEntry } from '../../rules/treasureCollection';

/** Height over width. */
export const NICHE_ASPECT_RATIO = 1.16;

// Silhouettes are drawn in ink, so a hidden treasure needs a pale wall on either background.
const PALETTES = {
  found: {
    wall: colors.lapis,
    frame: colors.gold,
    ledge: illuminationColors.darkGold,
    haloOpacity: 0.1,
  },
  hidden: { wall: colors.track, frame: colors.hairline, ledge: colors.hairline, haloOpacity: 0.35 },
  hiddenOnNight: { wall: colors.gold, frame: illuminationColors.darkGold, ledge: colors.goldText, haloOpacity: 0.5 },
};

interface TreasureNicheProps {
  entry: TreasureEntry;
  width: number;
  isOnNight?: boolean;
}

/** A treasure, or its silhouette, in an arched alcove. Decorative: the caller names it. */
export const TreasureNiche = memo(function TreasureNiche({
  entry,
  width,
  isOnNight,
}: TreasureNicheProps): ReactElement {
  const { collection } = useServices();
  const palette = PALETTES[entry.unlock ? 'found' : isOnNight ? 'hiddenOnNight' : 'hidden'];
  const frameWidth = Math.max(2, Math.round(width / 60));
  const archStyle = {
    marginHorizontal: 2 * frameWidth,
    borderTopLeftRadius: width / 2,
    borderTopRightRadius: width / 2,
    borderWidth: frameWidth,
    borderColor: palette.frame,
    backgroundColor: palette.wall,
  };
  return (
    <View aria-hidden style={{ width, height: width * NICHE_ASPECT_RATIO }}>
      <View style={[styles.arch, archStyle]}>
        <View
          style={[
            styles.halo,
            {
              backgroundColor: applyAlpha(colors.nightText, palette.haloOpacity),
              boxShadow: `0 0 0 ${width * 0.1}px ${applyAlpha(colors.nightText, palette.haloOpacity / 2)}`,
            },
          ]}
        />
        <Image
          testID={`treasure-picture-${entry.id}`}
          source={collection.getPicture(entry.imageId, entry.unlock ? 'full' : 'silhouette')}
          accessibilityLabel=""
          contentFit="contain"
          cachePolicy="memory"
          transition={0}
          draggable={false}
          style={[styles.picture, !entry.unlock && !isOnNight && styles.faded]}
        />
      </View>
      <View
        style={[
          styles.ledge,
          {
            height: 3 * frameWidth,
            borderBottomWidth: frameWidth,
            backgroundColor: palette.frame,
            borderColor: palette.ledge,
          },
        ]}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  arch: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', borderBottomWidth: 0, overflow: 'hidden' },
  halo: { position: 'absolute', bottom: '16%', width: '70%', aspectRatio: 1, borderRadius: radii.full },
  picture: { width: '92%', aspectRatio: 1, marginBottom: '4%' },
  faded: { opacity: 0.72 },
  ledge: { borderRadius: spacing.xs },
});
