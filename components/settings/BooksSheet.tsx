import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../constants/theme';
import { useLayout } from '../../hooks/useLayout';
import { useServices } from '../../providers/ServicesContext';
import type { BookPack } from '../../types/library';
import { InstallButton, InstallFailure, InstallProgressBar } from '../library/InstallControls';
import { RowGroup } from '../ui/Card';
import { Dialog } from '../ui/Dialog';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Row';
import { SceneImage } from '../ui/SceneImage';
import { Sheet } from '../ui/Sheet';

function DeleteBookButton({ book }: { book: BookPack }): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const { library } = useServices();
  const [isConfirming, setIsConfirming] = useState(false);
  const closeDialog = (): void => setIsConfirming(false);
  return (
    <>
      <IconButton
        variant="plain"
        icon="trash-outline"
        label={t('books.delete', { book: book.title })}
        onPress={() => setIsConfirming(true)}
      />
      <Dialog
        isOpen={isConfirming}
        title={t('books.deleteTitle', { book: book.title })}
        message={t('books.deleteMessage')}
        onClose={closeDialog}
        actions={[
          { label: t('books.confirmDelete'), variant: 'danger', onPress: () => library.deleteBook(book.bookId) },
          { label: t('common:cancel'), variant: 'secondary', onPress: closeDialog },
        ]}
      />
    </>
  );
}

function BookRow({ book }: { book: BookPack }): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const { isLargeText } = useLayout();
  const size = t('common:megabytes', { size: book.sizeBytes / 1e6 });
  const isInstalled = book.status === 'installed';
  const installStatus = book.progress ? (
    <InstallProgressBar progress={book.progress} />
  ) : (
    book.errorCode && <InstallFailure errorCode={book.errorCode} />
  );
  return (
    <View>
      <Row
        leading={
          !isLargeText && <SceneImage bookId={book.bookId} scene={book.cover} variant="small" style={styles.cover} />
        }
        title={book.title}
        subtitle={isInstalled ? t('books.installed', { size }) : size}
        trailing={
          <>
            <InstallButton book={book} style={isLargeText && styles.narrowButton} />
            {isInstalled && !book.progress && <DeleteBookButton book={book} />}
          </>
        }
        style={styles.row}
      />
      {installStatus && <View style={styles.status}>{installStatus}</View>}
    </View>
  );
}

export function BooksSheet({ books, onClose }: { books: readonly BookPack[]; onClose: () => void }): ReactElement {
  const { t } = useTranslation('settings');
  return (
    <Sheet isOpen title={t('books.title')} subtitle={t('books.hint')} onClose={onClose}>
      <RowGroup>
        {books.map((book) => (
          <BookRow key={book.bookId} book={book} />
        ))}
      </RowGroup>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  narrowButton: { paddingHorizontal: spacing.md },
  cover: { width: 64, height: 48, borderRadius: radii.sm },
  status: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
