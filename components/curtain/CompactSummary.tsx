import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, illuminationColors, radii, spacing } from '../../constants/theme';
import { returnHome } from '../../hooks/navigation';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useLayout } from '../../hooks/useLayout';
import { useLiveReading } from '../../providers/liveReadingStore';
import type { CurtainSummary } from '../../types/reading';
import { AppText } from '../ui/AppText';
import { Avatar } from '../ui/Avatar';
import { IconButton } from '../ui/IconButton';
import { Entrance } from '../ui/motion';
import { formatReaderResult, formatStreakChange } from './summaryLabels';

const VELVET_COLORS = [illuminationColors.velvet, illuminationColors.velvetShadow] as const;
const MAX_SCALE = 1.15;

/** The summary, while the last line of a completed chapter is current. */
export function useCompactSummary(): CurtainSummary | null {
  return useLiveReading(({ script, painted, summary }) =>
    painted.position === script.lines.length - 1 ? summary : null,
  );
}

export function CompactSummary({ summary }: { summary: CurtainSummary }): ReactElement {
  const { t } = useTranslation(['curtain', 'common']);
  const { readers, finds, streak, achievements } = summary;
  const { isTablet } = useLayout();
  useAnnouncement(`${t('title')} ${formatStreakChange(t, streak)}`);
  return (
    <Entrance testID="curtain" style={styles.container}>
      <LinearGradient colors={VELVET_COLORS} style={StyleSheet.absoluteFill} />
      <View style={styles.header}>
        <View style={styles.titles}>
          <AppText variant="heading" color={colors.nightText} maxScale={MAX_SCALE}>
            {t('title')}
          </AppText>
          <AppText variant="label" color={colors.gold} maxScale={MAX_SCALE}>
            {formatStreakChange(t, streak)}
            {finds.length > 0 && ` · ${t('findCount', { count: finds.length })}`}
            {achievements.length > 0 && ` · ${t('achievementCount', { count: achievements.length })}`}
          </AppText>
        </View>
        <IconButton icon="home" variant="night" label={t('common:screens.home')} onPress={returnHome} />
      </View>
      <ScrollView horizontal tabIndex={0} showsHorizontalScrollIndicator={false} contentContainerStyle={styles.readers}>
        {readers.map((result) => (
          <View key={result.participant.id} accessible testID="reader-result" style={styles.reader}>
            {isTablet && <Avatar member={result.participant} size={32} />}
            <View>
              <AppText variant="label" color={colors.nightText} maxScale={MAX_SCALE}>
                {result.participant.name}
              </AppText>
              <AppText variant="caption" color={colors.goldTint} maxScale={MAX_SCALE} style={styles.result}>
                {formatReaderResult(t, result)}
              </AppText>
            </View>
          </View>
        ))}
      </ScrollView>
    </Entrance>
  );
}

const styles = StyleSheet.create({
  container: {
    gap: spacing.xs,
    marginTop: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
    borderWidth: 1.5,
    borderColor: colors.gold,
    backgroundColor: illuminationColors.velvet,
    overflow: 'hidden',
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingHorizontal: spacing.md },
  titles: { flex: 1 },
  result: { fontSize: 12 },
  readers: { gap: spacing.md, paddingHorizontal: spacing.md },
  reader: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
