import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../constants/theme';
import { openCasting } from '../../hooks/navigation';
import { useLayout } from '../../hooks/useLayout';
import type { ChapterSummary } from '../../types/library';
import type { Session } from '../../types/records';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { SceneImage } from '../ui/SceneImage';
import { Touchable } from '../ui/Touchable';
import { ResumeButton } from './ResumeButton';

interface ChapterRowProps {
  summary: ChapterSummary;
  isRead: boolean;
  isNext: boolean;
  /** The chapter that a link asked for. */
  isHighlighted: boolean;
  resumableSession: Session | undefined;
}

export const ChapterRow = memo(function ChapterRow({
  summary,
  isRead,
  isNext,
  isHighlighted,
  resumableSession,
}: ChapterRowProps): ReactElement {
  const { t } = useTranslation(['library', 'common']);
  const { isLargeText } = useLayout();
  const chapterLabel = t('chapter', { chapter: summary.chapter });
  const facts = [t('common:minutes', { count: summary.minutes }), t('partCount', { count: summary.partCount })];
  const isUpNext = isNext && !resumableSession;
  const nameParts = [
    chapterLabel,
    summary.title,
    ...facts,
    summary.hasSensitivePassages && t('sensitive'),
    isRead && t('read'),
  ];

  return (
    <Card style={[styles.card, isHighlighted && styles.highlighted]}>
      <Touchable
        feedback="highlight"
        aria-label={nameParts.filter(Boolean).join(', ')}
        onPress={() => openCasting(summary)}
        style={styles.target}
      >
        <SceneImage
          bookId={summary.bookId}
          scene={summary.firstScene}
          variant="small"
          style={[styles.picture, isLargeText && styles.narrowPicture]}
        />
        <View style={styles.text}>
          <AppText variant="overline" color={isUpNext ? colors.accent : undefined}>
            {isUpNext ? `${chapterLabel} · ${t('upNext')}` : chapterLabel}
          </AppText>
          <AppText variant="heading" maxScale={1.7}>
            {summary.title}
          </AppText>
          <AppText variant="caption">
            {facts.join(' · ')}
            {summary.hasSensitivePassages && (
              <AppText variant="caption" color={colors.goldText}>{` · ${t('sensitive')}`}</AppText>
            )}
          </AppText>
        </View>
        <Icon
          name={isRead ? 'checkmark-circle' : 'chevron-forward'}
          size={isRead ? 24 : 20}
          color={isRead ? colors.success : colors.secondaryText}
        />
      </Touchable>
      {resumableSession && (
        <View style={styles.resume}>
          <AppText variant="label" color={colors.goldText} style={styles.resumeLabel}>
            {t('paused', { line: resumableSession.currentLine + 1, total: summary.lineCount })}
          </AppText>
          <ResumeButton session={resumableSession} chapterTitle={summary.title} />
        </View>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { padding: 0, marginBottom: spacing.sm },
  highlighted: { borderWidth: 2, borderColor: colors.accent },
  target: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.sm,
    paddingRight: spacing.md,
  },
  picture: { width: 84, height: 72, borderRadius: radii.sm },
  narrowPicture: { width: 56 },
  text: { flex: 1, gap: 2 },
  resume: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    backgroundColor: colors.goldTint,
  },
  resumeLabel: { flexShrink: 1 },
});
