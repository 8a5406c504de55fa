import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useHasScreenPainted } from '../../hooks/afterPaint';
import type { LibraryProgress } from '../../hooks/useLibraryProgress';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import type { BookPack, ChapterSummary } from '../../types/library';
import type { ChapterRef } from '../../types/records';
import { AppText } from '../ui/AppText';
import { SectionHeading } from '../ui/Section';
import { Skeleton } from '../ui/Skeleton';
import { ErrorMessage } from '../ui/StatusMessage';
import { BookHeader } from './BookHeader';
import { ChapterRow } from './ChapterRow';

const INITIAL_ROW_COUNT = 8;

interface BookDetailProps {
  book: BookPack;
  progress: LibraryProgress;
  /** The chapter to scroll to, once, and highlight. */
  targetChapter: number | undefined;
}

export function BookDetail({ book, progress, targetChapter }: BookDetailProps): ReactElement {
  const { t } = useTranslation('library');
  const listRef = useRef<FlatList<ChapterSummary>>(null);
  const hasScrolled = useRef(false);
  // Rows beyond the viewport would slow both the preload of this tab and its first frame.
  const hasPainted = useHasScreenPainted();
  const isInstalled = book.status === 'installed';
  const {
    data: chapters = [],
    hasError,
    reload,
  } = useServiceQuery({
    key: [book.bookId],
    topics: ['content'],
    load: ({ content }) => content.listChapters(book.bookId),
  });
  const readCount = progress.readChapters.filter(({ bookId }) => bookId === book.bookId).length;
  const targetIndex = chapters.findIndex(({ chapter }) => chapter === targetChapter);

  function scrollToTarget(): void {
    if (targetIndex < 0 || hasScrolled.current) return;
    hasScrolled.current = true;
    listRef.current?.scrollToIndex({ index: targetIndex, viewPosition: 0.4, animated: false });
  }

  // Row heights depend on the text size, so the scroll fails until the list has measured the target row.
  function retryScroll(): void {
    hasScrolled.current = false;
    requestAnimationFrame(scrollToTarget);
  }

  function renderChapter({ item }: { item: ChapterSummary }): ReactElement {
    const isSameChapter = (other: ChapterRef | null): boolean =>
      other?.bookId === item.bookId && other.chapter === item.chapter;
    return (
      <ChapterRow
        summary={item}
        isRead={progress.readChapters.some(isSameChapter)}
        isNext={isSameChapter(progress.nextChapter)}
        isHighlighted={item.chapter === targetChapter}
        resumableSession={progress.resumableSessions.find(isSameChapter)}
      />
    );
  }

  if (hasError) return <ErrorMessage onRetry={reload} />;
  return (
    <FlatList
      ref={listRef}
      data={chapters}
      keyExtractor={({ chapter }) => String(chapter)}
      renderItem={renderChapter}
      initialNumToRender={targetIndex + INITIAL_ROW_COUNT}
      windowSize={hasPainted ? undefined : 1}
      onContentSizeChange={scrollToTarget}
      onScrollToIndexFailed={retryScroll}
      showsVerticalScrollIndicator={false}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <View style={styles.header}>
          <BookHeader book={book} />
          {isInstalled && (
            <SectionHeading
              title={t('chapters')}
              trailing={
                <AppText variant="caption">{t('readCount', { count: readCount, total: book.chapterCount })}</AppText>
              }
            />
          )}
        </View>
      }
      ListEmptyComponent={isInstalled ? <Skeleton shape="row" height={88} count={4} /> : undefined}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.lg },
  header: { gap: spacing.lg, marginBottom: spacing.sm },
});
