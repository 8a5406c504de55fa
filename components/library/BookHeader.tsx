import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../constants/theme';
import { useLayout } from '../../hooks/useLayout';
import type { BookPack } from '../../types/library';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { PictureCard } from '../ui/PictureCard';
import { InstallButton, InstallFailure, InstallProgressBar } from './InstallControls';

export function BookHeader({ book }: { book: BookPack }): ReactElement {
  const { t } = useTranslation('library');
  const { isTwoPane, width, height } = useLayout();
  const isInstalled = book.status === 'installed';
  // A wide pane needs a taller crop to keep the subject whole.
  const pictureHeight = Math.round(height * (isInstalled && width < 1000 ? 0.24 : 0.34));

  return (
    <View style={styles.header}>
      <PictureCard bookId={book.bookId} scene={book.cover} minPictureHeight={pictureHeight}>
        {isTwoPane && (
          <AppText variant="display" color={colors.nightText} role="heading" aria-level={2}>
            {book.title}
          </AppText>
        )}
        <AppText color={colors.nightText} style={styles.summary}>
          {book.summary ?? t('chapterCount', { count: book.chapterCount })}
        </AppText>
      </PictureCard>
      {(!isInstalled || book.hasUpdate) && (
        <Card style={styles.install}>
          <InstallButton book={book} variant="primary" size="large" />
          {book.progress && <InstallProgressBar progress={book.progress} />}
          {book.errorCode && <InstallFailure errorCode={book.errorCode} />}
          <AppText variant="caption" align="center">
            {t(isInstalled ? 'updateHint' : 'notInstalled', { book: book.title })}
          </AppText>
        </Card>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.lg },
  summary: { fontSize: 14 },
  install: { gap: spacing.md },
});
