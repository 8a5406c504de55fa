import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../constants/theme';
import { useLayout } from '../../hooks/useLayout';
import type { BookPack } from '../../types/library';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { PictureCard } from '../ui/PictureCard';
import { SceneImage } from '../ui/SceneImage';
import { InstallButton, InstallFailure, InstallProgressBar } from './InstallControls';

/** As a fraction of the window's width. A wider crop would cut off heads. */
const PHONE_PICTURE_HEIGHT = 0.56;

/** A wide pane shows the whole square cover beside the title. */
function BookCover({ book }: { book: BookPack }): ReactElement {
  const { t } = useTranslation('library');
  const { isTwoPane, isShort, width, height } = useLayout();
  const isWide = width > 1000;
  // Without chapters under it, a banner would leave a tall pane nearly empty.
  const isPoster = height > width && book.status !== 'installed';
  const bannerCoverWidth = isShort ? '32%' : '42%';
  const chapterCount = t('chapterCount', { count: book.chapterCount });
  const summary = (
    <AppText color={colors.nightText} maxScale={isWide ? 2 : 1.4} style={!isWide && styles.summary}>
      {book.summary ?? chapterCount}
    </AppText>
  );

  if (!isTwoPane) {
    return (
      <PictureCard bookId={book.bookId} scene={book.cover} minPictureHeight={width * PHONE_PICTURE_HEIGHT}>
        {summary}
      </PictureCard>
    );
  }
  return (
    <View style={[styles.card, !isPoster && styles.row]}>
      <View testID="book-cover" style={{ width: isPoster ? '100%' : bannerCoverWidth }}>
        <View style={styles.square} />
        <SceneImage bookId={book.bookId} scene={book.cover} style={StyleSheet.absoluteFill} />
      </View>
      <View style={[styles.caption, isWide && styles.wideCaption]}>
        {Boolean(book.summary) && (
          <AppText variant="overline" color={colors.gold} maxScale={1.4}>
            {chapterCount}
          </AppText>
        )}
        <AppText
          variant={isWide ? 'display' : 'title'}
          color={colors.nightText}
          maxScale={1.3}
          role="heading"
          aria-level={2}
        >
          {book.title}
        </AppText>
        {summary}
      </View>
    </View>
  );
}

export function BookHeader({ book }: { book: BookPack }): ReactElement {
  const { t } = useTranslation('library');
  const isInstalled = book.status === 'installed';
  return (
    <View style={styles.header}>
      <BookCover book={book} />
      {(!isInstalled || book.hasUpdate) && (
        <Card style={styles.install}>
          <AppText variant="caption">{t(isInstalled ? 'updateHint' : 'notInstalled', { book: book.title })}</AppText>
          <InstallButton book={book} variant="primary" size="large" />
          {book.progress && <InstallProgressBar progress={book.progress} />}
          {book.errorCode && <InstallFailure errorCode={book.errorCode} />}
        </Card>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.lg },
  row: { flexDirection: 'row' },
  card: { borderRadius: radii.lg, overflow: 'hidden', backgroundColor: colors.night },
  square: { aspectRatio: 1 },
  caption: { flexShrink: 1, justifyContent: 'center', gap: spacing.xs, padding: spacing.lg },
  wideCaption: { gap: spacing.sm, padding: spacing.xl },
  summary: { fontSize: 14 },
  install: { gap: spacing.md },
});
