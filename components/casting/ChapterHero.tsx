import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, fonts, spacing } from '../../constants/theme';
import { useLayout } from '../../hooks/useLayout';
import { computeReadAloudMinutes } from '../../rules/readingTime';
import type { ChapterScene, ChapterText } from '../../types/library';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';
import { PictureCard } from '../ui/PictureCard';
import { navigateBack } from '../ui/TitleBar';

/** Fractions of the window's height. */
const PICTURE_HEIGHTS = { singlePane: 0.25, twoPane: 0.31 };

/** `scene` is the one that the reading starts at. */
export function ChapterHero({ text, scene }: { text: ChapterText; scene: ChapterScene | null }): ReactElement {
  const { t } = useTranslation(['casting', 'common']);
  const { isTablet, isTwoPane, isWide, height } = useLayout();
  const reference = t('common:chapterRef', { book: text.bookTitle, chapter: text.chapter });

  return (
    <PictureCard
      bookId={text.bookId}
      scene={scene}
      minPictureHeight={height * PICTURE_HEIGHTS[isTwoPane ? 'twoPane' : 'singlePane']}
      badge={<IconButton icon="chevron-back" label={t('common:back')} onPress={navigateBack} />}
      style={isWide && styles.grow}
    >
      <View style={isTablet && styles.tabletCaption}>
        <AppText variant={isTablet ? 'display' : 'title'} color={colors.nightText} maxScale={1.3} role="heading">
          {text.title}
        </AppText>
        <AppText variant={isTablet ? 'body' : 'caption'} color={colors.nightText} maxScale={1.6}>
          {t('duration', { reference, count: computeReadAloudMinutes(text.lines.slice(scene?.firstLineIndex)) })}
        </AppText>
        {isTablet && (
          <AppText variant="scripture" color={colors.goldTint} maxScale={1.4} style={styles.intro}>
            {text.intro}
          </AppText>
        )}
      </View>
    </PictureCard>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  tabletCaption: { paddingHorizontal: spacing.sm },
  intro: { marginVertical: spacing.sm, fontFamily: fonts.scriptureItalic },
});
