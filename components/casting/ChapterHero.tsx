import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../constants/theme';
import { useLayout } from '../../hooks/useLayout';
import { computeReadAloudMinutes } from '../../rules/readingTime';
import type { ChapterText } from '../../types/library';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';
import { PictureCard } from '../ui/PictureCard';
import { navigateBack } from '../ui/TitleBar';

/** Fractions of the window's height. */
const PICTURE_HEIGHTS = { phone: 0.22, tablet: 0.3 };

export function ChapterHero({ text, startLineIndex }: { text: ChapterText; startLineIndex: number }): ReactElement {
  const { t } = useTranslation(['casting', 'common']);
  const { isTwoPane, isShort, width, height } = useLayout();
  const isTablet = isTwoPane && !isShort;
  const reference = t('common:chapterRef', { book: text.bookTitle, chapter: text.chapter });

  return (
    <PictureCard
      bookId={text.bookId}
      scene={text.scenes.find((scene) => scene.lastLineIndex >= startLineIndex) ?? null}
      minPictureHeight={height * PICTURE_HEIGHTS[isTwoPane ? 'tablet' : 'phone']}
      badge={<IconButton icon="chevron-back" label={t('common:back')} onPress={navigateBack} />}
      style={width > height && styles.grow}
    >
      <View style={isTablet && styles.tabletCaption}>
        <AppText variant={isTablet ? 'display' : 'title'} color={colors.nightText} role="heading">
          {text.title}
        </AppText>
        <AppText variant={isTablet ? 'body' : 'caption'} color={colors.nightText}>
          {t('duration', { reference, count: computeReadAloudMinutes(text.lines.slice(startLineIndex)) })}
        </AppText>
      </View>
    </PictureCard>
  );
}

const styles = StyleSheet.create({ grow: { flexGrow: 1 }, tabletCaption: { paddingHorizontal: spacing.sm } });
