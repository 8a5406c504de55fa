import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useServices } from '../../providers/ServicesContext';
import type { BookPack, InstallErrorCode } from '../../types/library';
import { Button } from '../ui/Button';
import { InlineError } from '../ui/InlineError';
import { LiveText } from '../ui/LiveText';

type CatalogStatus =
  'idle' | 'checking' | 'installing' | 'upToDate' | 'updatesFound' | 'offline' | 'checkFailed' | 'getAllFailed';

export function CatalogActions({ books }: { books: BookPack[] }): ReactElement {
  const { t } = useTranslation('library');
  const { library } = useServices();
  const [status, setStatus] = useState<CatalogStatus>('idle');
  const hasMissingBooks = books.some((book) => book.status !== 'installed');

  function showResult(errorCode: InstallErrorCode | null, success: CatalogStatus, failure: CatalogStatus): void {
    if (errorCode === null) setStatus(success);
    else setStatus(errorCode === 'offline' ? 'offline' : failure);
  }

  async function installAllBooks(): Promise<void> {
    setStatus('installing');
    showResult(await library.installAllBooks(), 'idle', 'getAllFailed');
  }

  async function checkForUpdates(): Promise<void> {
    setStatus('checking');
    const errorCode = await library.checkForUpdates();
    const latestBooks = library.listBooks();
    const hasUpdates = latestBooks.length > books.length || latestBooks.some((book) => book.hasUpdate);
    showResult(errorCode, hasUpdates ? 'updatesFound' : 'upToDate', 'checkFailed');
  }

  return (
    <View style={styles.actions}>
      {status === 'offline' || status === 'checkFailed' || status === 'getAllFailed' ? (
        <InlineError message={t(status)} />
      ) : (
        <LiveText variant="caption" align="center">
          {t(status === 'upToDate' || status === 'updatesFound' ? status : 'getAllHint')}
        </LiveText>
      )}
      {hasMissingBooks && (
        <Button
          variant="secondary"
          icon="cloud-download-outline"
          label={t('getAll')}
          isBusy={status === 'installing'}
          onPress={installAllBooks}
          style={styles.getAll}
        />
      )}
      <Button
        variant="text"
        icon="refresh"
        label={t('check')}
        isBusy={status === 'checking'}
        onPress={checkForUpdates}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { alignItems: 'center', gap: spacing.sm, marginTop: spacing.sm },
  getAll: { alignSelf: 'stretch' },
});
