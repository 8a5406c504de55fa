import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, illuminationColors, spacing } from '../../constants/theme';
import { useServices } from '../../providers/ServicesContext';
import { TILE_LEVELS } from '../../rules/map/tiles';
import type { Member } from '../../types/records';
import { MapDetail } from '../map/MapDetail';
import { RoomBackdrop } from '../treasures/RoomBackdrop';
import { Avatar } from '../ui/Avatar';

/** In map units: the coast between the Nile and Canaan. */
const MAP_TILE_CENTER = { x: 630, y: 1030 };
/** From left to right. */
const PODIUM_STEPS = [
  { rankIndex: 1, height: '24%', color: colors.gold },
  { rankIndex: 0, height: '38%', color: illuminationColors.darkGold },
  { rankIndex: 2, height: '14%', color: colors.gold },
] as const;

export function MapTileArt(): ReactElement {
  return <MapDetail center={MAP_TILE_CENTER} level={TILE_LEVELS[0]} />;
}

export function TreasureTileArt({ imageId }: { imageId: string | undefined }): ReactElement {
  const { collection } = useServices();
  return (
    <>
      <RoomBackdrop framing="banner" />
      {imageId !== undefined && (
        <Image
          source={collection.getPicture(imageId)}
          accessibilityLabel=""
          contentFit="contain"
          style={styles.treasure}
        />
      )}
    </>
  );
}

/** `members` is in rank order. */
export function PodiumTileArt({ members, isLarge }: { members: Member[]; isLarge: boolean }): ReactElement {
  return (
    <View style={styles.podium}>
      {PODIUM_STEPS.filter(({ rankIndex }) => rankIndex < members.length).map(({ rankIndex, height, color }) => (
        <View key={rankIndex} style={styles.column}>
          <Avatar member={members[rankIndex]} size={isLarge ? 44 : 30} />
          <View style={[styles.step, { height, backgroundColor: color }]} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  treasure: { position: 'absolute', inset: spacing.xs },
  podium: { position: 'absolute', inset: 0, flexDirection: 'row', justifyContent: 'center', gap: spacing.xs },
  column: { height: '100%', justifyContent: 'flex-end', gap: spacing.xs },
  step: { borderTopLeftRadius: spacing.xs, borderTopRightRadius: spacing.xs },
});
