import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, illuminationColors, spacing } from '../../constants/theme';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useLayout } from '../../hooks/useLayout';
import { useMeasuredSize } from '../../hooks/useMeasuredSize';
import { getAchievementId } from '../../rules/achievements';
import type { AchievementStatus } from '../../types/achievements';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { ProgressBar } from '../ui/ProgressBar';
import { formatAchievementProgress, formatAchievementTitle } from './achievementLabels';
import { Badge } from './Badge';

const MIN_TILE_WIDTH = 150;
/** Even counts keep the two achievements of a book side by side. */
const COLUMN_COUNTS = [6, 4, 2];

function AchievementTile({ achievement }: { achievement: AchievementStatus }): ReactElement {
  const { t } = useTranslation('achievements');
  const { formatDate } = useDateFormat();
  const { kind, count, targetCount, unlockedAt } = achievement;
  const isLocked = unlockedAt === null;
  const title = formatAchievementTitle(t, achievement);
  const rule = t(`kinds.${kind}.rule`);
  const status = isLocked ? formatAchievementProgress(t, achievement) : formatDate(unlockedAt);

  return (
    <Card
      accessible
      role="img"
      aria-label={t(isLocked ? 'lockedLabel' : 'unlockedLabel', { title, rule, status })}
      style={[styles.tile, !isLocked && styles.unlockedTile]}
    >
      <Badge achievement={achievement} size={84} isLocked={isLocked} />
      <View style={styles.text}>
        <AppText variant="heading" align="center" style={styles.title}>
          {title}
        </AppText>
        <AppText variant="caption" align="center">
          {rule}
        </AppText>
      </View>
      {isLocked && (
        <ProgressBar
          label={title}
          progress={count / targetCount}
          color={illuminationColors.darkGold}
          style={styles.bar}
        />
      )}
      <View style={styles.status}>
        {isLocked && <Icon name="lock-closed" size={12} color={colors.secondaryText} />}
        <AppText
          variant="label"
          align="center"
          color={isLocked ? colors.secondaryText : colors.goldText}
          style={styles.statusText}
        >
          {status}
        </AppText>
      </View>
    </Card>
  );
}

export function AchievementGrid({ achievements }: { achievements: readonly AchievementStatus[] }): ReactElement {
  const { textScale } = useLayout();
  const [size, handleLayout] = useMeasuredSize();
  const maxColumnCount = Math.min(achievements.length, (size?.width ?? 0) / (MIN_TILE_WIDTH * Math.max(1, textScale)));
  const columnCount = COLUMN_COUNTS.find((candidate) => candidate <= maxColumnCount) ?? 1;
  return (
    <View style={styles.grid} onLayout={handleLayout}>
      {size &&
        achievements.map((achievement) => (
          <View
            key={getAchievementId(achievement)}
            style={[styles.cell, { width: `${Math.floor(10_000 / columnCount) / 100}%` }]}
          >
            <AchievementTile achievement={achievement} />
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', minHeight: MIN_TILE_WIDTH, margin: -spacing.xs },
  cell: { padding: spacing.xs },
  tile: { flexGrow: 1, alignItems: 'center', gap: spacing.sm, padding: spacing.md },
  unlockedTile: { backgroundColor: colors.scriptPage, borderColor: colors.gold },
  text: { flexGrow: 1, alignSelf: 'stretch' },
  title: { fontSize: 16 },
  bar: { alignSelf: 'stretch' },
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, maxWidth: '100%' },
  statusText: { flexShrink: 1, fontSize: 12 },
});
