import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../constants/theme';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { useLayout } from '../../hooks/useLayout';
import { useLibraryProgress } from '../../hooks/useLibraryProgress';
import { useScrollToSelection } from '../../hooks/useScrollToSelection';
import { useBooks } from '../../hooks/useServiceSnapshot';
import type { BookPack } from '../../types/library';
import { Screen } from '../ui/Screen';
import { Skeleton } from '../ui/Skeleton';
import { ErrorMessage } from '../ui/StatusMessage';
import { TitleBar } from '../ui/TitleBar';
import { TwoPane } from '../ui/TwoPane';
import { BookCard } from './BookCard';
import { BookDetail } from './BookDetail';
import { CatalogActions } from './CatalogActions';

const selectBook = (bookId: string | undefined): void => router.setParams({ bookId, chapter: undefined });
const closeBook = (): void => selectBook(undefined);

interface LibraryScreenProps {
  bookId: string | undefined;
  chapter: number | undefined;
}

export function LibraryScreen({ bookId, chapter }: LibraryScreenProps): ReactElement {
  const { t } = useTranslation(['library', 'common']);
  const { isTwoPane, width } = useLayout();
  const books = useBooks();
  const { data: progress, hasError, reload } = useLibraryProgress();
  const requestedBook = books.find((book) => book.bookId === bookId);
  const currentBook = progress && (books.find((book) => book.bookId === progress.nextChapter?.bookId) ?? books[0]);
  const selectedBook = requestedBook ?? (isTwoPane ? currentBook : undefined);
  const isDetailOnly = !isTwoPane && selectedBook !== undefined;
  const { scrollViewRef, scrollProps, recordOffset, recordPress } = useScrollToSelection(selectedBook?.bookId);
  useHardwareBack(isDetailOnly ? closeBook : undefined);

  function renderDetail(book: BookPack | undefined): ReactElement {
    if (hasError) return <ErrorMessage onRetry={reload} />;
    if (!book || !progress) {
      return (
        <>
          <Skeleton shape="card" height={260} radius={radii.lg} />
          <Skeleton shape="row" height={88} count={3} />
        </>
      );
    }
    return (
      <BookDetail
        key={`${book.bookId}-${chapter}`}
        book={book}
        progress={progress}
        targetChapter={requestedBook && chapter}
      />
    );
  }

  if (isDetailOnly) {
    return (
      <Screen hasTabBar isScrollable={false} header={<TitleBar title={selectedBook.title} onBack={closeBook} />}>
        {renderDetail(selectedBook)}
      </Screen>
    );
  }

  const bookList = (
    <ScrollView
      ref={scrollViewRef}
      {...(isTwoPane && scrollProps)}
      contentContainerStyle={styles.books}
      showsVerticalScrollIndicator={false}
    >
      {hasError && !isTwoPane && <ErrorMessage onRetry={reload} />}
      {books.map((book) => (
        <View key={book.bookId} onLayout={({ nativeEvent }) => recordOffset(book.bookId, nativeEvent.layout.y)}>
          <BookCard
            book={book}
            readCount={progress?.readChapters.filter((read) => read.bookId === book.bookId).length ?? 0}
            isSelected={book === selectedBook}
            onPress={() => {
              recordPress(book.bookId);
              selectBook(book.bookId);
            }}
          />
        </View>
      ))}
      <CatalogActions books={books} />
    </ScrollView>
  );
  return (
    <Screen
      hasTabBar
      isScrollable={false}
      header={<TitleBar overline={t('bookCount', { count: books.length })} title={t('common:screens.library')} />}
    >
      {isTwoPane ? (
        <TwoPane
          style={styles.panes}
          startFraction={width > 1000 ? 0.36 : 0.45}
          start={bookList}
          end={renderDetail(selectedBook)}
        />
      ) : (
        bookList
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ books: { gap: spacing.sm, paddingBottom: spacing.lg }, panes: { flex: 1 } });
