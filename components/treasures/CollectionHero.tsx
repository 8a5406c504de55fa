import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../constants/theme';
import { useLayout } from '../../hooks/useLayout';
import type { TreasureEntry } from '../../rules/treasureCollection';
import { AppText } from '../ui/AppText';
import { Touchable } from '../ui/Touchable';
import { RoomBackdrop } from './RoomBackdrop';
import { Invitation } from './TreasureDetails';
import { TreasureNiche } from './TreasureNiche';

/** From left to right. */
const NICHES = [
  { entryIndex: 1, width: 80 },
  { entryIndex: 0, width: 124 },
  { entryIndex: 2, width: 80 },
];

interface CollectionHeroProps {
  /** The whole catalog, newest find first. */
  entries: TreasureEntry[];
  onSelect: (treasureId: string) => void;
}

/** The carousel's entry point on a phone, and its empty state. */
export function CollectionHero({ entries, onSelect }: CollectionHeroProps): ReactElement {
  const { t } = useTranslation('treasures');
  const { isTwoPane } = useLayout();
  const [newest] = entries;
  const cardStyle = [styles.card, isTwoPane && styles.row];

  const content = (
    <>
      <View style={[styles.niches, isTwoPane && styles.half]}>
        <RoomBackdrop framing="banner" />
        {NICHES.map(({ entryIndex, width }) => (
          <TreasureNiche key={entryIndex} entry={entries[entryIndex]} width={width} isOnNight />
        ))}
      </View>
      <View style={[styles.caption, isTwoPane && styles.half, !newest.unlock && styles.invitation]}>
        {newest.unlock && (
          <AppText variant="overline" color={colors.gold}>
            {t('newest')}
          </AppText>
        )}
        <AppText variant="title" align="center" color={colors.nightText}>
          {newest.unlock ? newest.name : t('empty.title')}
        </AppText>
        {!newest.unlock && <Invitation />}
      </View>
    </>
  );

  if (!newest.unlock) return <View style={cardStyle}>{content}</View>;
  return (
    <Touchable
      aria-label={t('enter')}
      accessibilityHint={newest.name}
      onPress={() => onSelect(newest.id)}
      style={cardStyle}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden', borderRadius: radii.lg, backgroundColor: colors.night },
  row: { flexDirection: 'row' },
  half: { flex: 1 },
  niches: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'center',
    gap: spacing.md,
    paddingTop: spacing.xl,
  },
  caption: { alignItems: 'center', justifyContent: 'center', padding: spacing.lg },
  invitation: { gap: spacing.md },
});
