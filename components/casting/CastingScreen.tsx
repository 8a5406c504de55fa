import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { radii } from '../../constants/theme';
import { useCastingChapter } from '../../hooks/useCastingChapter';
import { useLayout } from '../../hooks/useLayout';
import { useBooks } from '../../hooks/useServiceSnapshot';
import type { ChapterRef } from '../../types/records';
import { Screen } from '../ui/Screen';
import { Skeleton } from '../ui/Skeleton';
import { EmptyMessage, ErrorMessage } from '../ui/StatusMessage';
import { navigateBack, TitleBar } from '../ui/TitleBar';
import { CastingLayout } from './CastingLayout';
import { RoleAssignment } from './RoleAssignment';

export function CastingScreen({ bookId, chapter }: ChapterRef): ReactElement {
  const { t } = useTranslation('casting');
  const { data, hasError, reload } = useCastingChapter({ bookId, chapter });
  const { height } = useLayout();
  const book = useBooks().find((candidate) => candidate.bookId === bookId);

  // A pack upgrade renumbers the lines, so it resets the draft.
  if (data) return <RoleAssignment key={`${bookId}-${chapter}-${book?.version}`} {...data} />;
  if (!hasError && (data === undefined || book?.progress)) {
    return (
      <CastingLayout
        hero={<Skeleton shape="card" height={height * 0.38} radius={radii.lg} style={styles.grow} />}
        cast={<Skeleton shape="row" height={64} count={6} />}
        options={<Skeleton height={200} />}
        actions={<Skeleton height={56} radius={radii.full} />}
      />
    );
  }

  const isBookMissing = book !== undefined && book.status !== 'installed';
  return (
    <Screen header={<TitleBar title={t('title')} onBack={navigateBack} />}>
      {hasError ? (
        <ErrorMessage onRetry={reload} />
      ) : (
        <EmptyMessage
          icon={isBookMissing ? 'cloud-download-outline' : 'book-outline'}
          title={isBookMissing ? t('missing.bookTitle', { book: book.title }) : t('missing.chapterTitle')}
          message={t(isBookMissing ? 'missing.bookMessage' : 'missing.chapterMessage')}
          action={{
            label: t('missing.openLibrary'),
            onPress: () => router.dismissTo({ pathname: '/library', params: { bookId: book?.bookId } }),
          }}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ grow: { flexGrow: 1 } });
