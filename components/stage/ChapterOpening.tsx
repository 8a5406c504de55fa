import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, fonts, spacing } from '../../constants/theme';
import type { StageScript } from '../../types/stage';
import { AppText } from '../ui/AppText';

interface ChapterOpeningProps {
  script: StageScript;
  position: number;
  isWide: boolean;
}

/** The chapter's title and where the story stands, above the line at which a reading starts or resumes. */
export function ChapterOpening({ script, position, isWide }: ChapterOpeningProps): ReactElement {
  const { t } = useTranslation('stage');
  const previousScene = script.scenes[script.lines[position].sceneIndex - 1];
  return (
    <View style={[styles.opening, isWide && styles.wideOpening]}>
      {position > 0 && (
        <AppText variant="overline" color={colors.goldText} align="center" maxScale={1.3}>
          {t('opening.resumed')}
        </AppText>
      )}
      <AppText
        variant="title"
        color={colors.accent}
        align="center"
        maxScale={1.3}
        style={[styles.title, { fontSize: isWide ? 30 : 20 }]}
      >
        {script.chapter.title}
      </AppText>
      <AppText variant="caption" align="center" maxScale={1.4} style={[styles.intro, { fontSize: isWide ? 19 : 14 }]}>
        {script.chapter.intro}
      </AppText>
      {previousScene && (
        <AppText variant="label" color={colors.secondaryText} align="center" maxScale={1.4}>
          {t('opening.previousScene', { title: previousScene.title })}
        </AppText>
      )}
      <View style={styles.flourish}>
        <View style={styles.rule} />
        <View style={styles.diamond} />
        <View style={styles.rule} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  opening: { gap: spacing.xs, paddingHorizontal: spacing.sm, paddingVertical: spacing.md },
  wideOpening: { gap: spacing.sm, padding: spacing.xl },
  title: { fontFamily: fonts.scriptureStrong },
  intro: { fontFamily: fonts.scriptureItalic },
  flourish: { flexDirection: 'row', alignItems: 'center', alignSelf: 'center', gap: spacing.sm, marginTop: spacing.xs },
  rule: { width: spacing.xxl, height: 1, backgroundColor: colors.gold },
  diamond: { width: 7, height: 7, backgroundColor: colors.gold, transform: [{ rotate: '45deg' }] },
});
