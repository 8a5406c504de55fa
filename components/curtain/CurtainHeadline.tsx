import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { applyAlpha, colors, radii, spacing } from '../../constants/theme';
import { useLiveReading } from '../../providers/liveReadingStore';
import type { StreakChange } from '../../types/reading';
import { AppText } from '../ui/AppText';
import { IconBadge } from '../ui/IconBadge';
import { Entrance } from '../ui/motion';
import { formatStreakChange } from './summaryLabels';
import { Spotlight } from './Velvet';

/** "Well read!" and the streak, in a spotlight on the velvet. `scale` is 1 on a phone. */
export function CurtainHeadline({ streak, scale }: { streak: StreakChange; scale: number }): ReactElement {
  const { t } = useTranslation('curtain');
  const { bookTitle, chapter } = useLiveReading(({ script }) => script.chapter);
  return (
    <Entrance effect="zoom" style={[styles.headline, { gap: spacing.xs * scale }]}>
      <View style={[styles.spotlight, { top: -56 * scale, bottom: -56 * scale }]}>
        <Spotlight />
      </View>
      <View style={[styles.medallion, { borderWidth: 3 * scale }]}>
        <IconBadge icon="flame" size={60 * scale} color={colors.gold} backgroundColor={colors.lapis} />
      </View>
      <AppText variant="display" role="heading" color={colors.nightText} align="center" fixedScale={scale}>
        {t('title')}
      </AppText>
      <AppText color={colors.nightText} align="center" fixedScale={scale}>
        {t('finished', { book: bookTitle, chapter })}
      </AppText>
      <View style={[styles.streak, { paddingHorizontal: spacing.lg * scale, paddingVertical: 6 * scale }]}>
        <AppText variant="strong" color={colors.gold} align="center" fixedScale={scale}>
          {formatStreakChange(t, streak)}
        </AppText>
      </View>
    </Entrance>
  );
}

const styles = StyleSheet.create({
  headline: { alignItems: 'center' },
  spotlight: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' },
  medallion: { borderRadius: radii.full, borderColor: colors.gold, backgroundColor: colors.gold },
  streak: { marginTop: spacing.xs, borderRadius: radii.full, backgroundColor: applyAlpha(colors.night, 0.85) },
});
