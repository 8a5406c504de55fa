import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getAchievementId } from '../../rules/achievements';
import type { EarnedAchievement } from '../../types/achievements';
import { formatAchievementTitle } from '../achievements/achievementLabels';
import { Badge } from '../achievements/Badge';
import { Entrance } from '../ui/motion';
import { useTvMetrics } from './TvSurface';
import { TvText } from './TvText';

/** The device lists them all. */
const MAX_BADGE_COUNT = 3;
const BADGE_INTERVAL_MS = 400;

export function TvAchievements({ achievements }: { achievements: EarnedAchievement[] }): ReactElement {
  const { t } = useTranslation('achievements');
  const { scale } = useTvMetrics();
  return (
    <View style={[styles.badges, { marginTop: 36 * scale }]}>
      {achievements.slice(0, MAX_BADGE_COUNT).map((achievement, index) => (
        <Entrance
          key={getAchievementId(achievement)}
          effect="zoom"
          delayMs={(index + 1) * BADGE_INTERVAL_MS}
          style={[styles.badge, { maxWidth: 220 * scale }]}
        >
          <Badge achievement={achievement} size={140 * scale} />
          <TvText variant="strong" fontSize={26} align="center">
            {formatAchievementTitle(t, achievement)}
          </TvText>
        </Entrance>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', justifyContent: 'center' },
  badge: { flex: 1, alignItems: 'center' },
});
