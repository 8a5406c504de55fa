import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../constants/theme';
import { useLayout } from '../../hooks/useLayout';
import type { BookPack } from '../../types/library';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { ProgressBar } from '../ui/ProgressBar';
import { SceneImage } from '../ui/SceneImage';
import { Touchable } from '../ui/Touchable';
import { InstallButton, InstallFailure, InstallProgressBar } from './InstallControls';

const COVER_SIZE = 76;

interface BookCardProps {
  book: BookPack;
  readCount: number;
  /** The book is open in the other pane, which then holds its install controls. */
  isSelected: boolean;
  onPress: () => void;
}

export function BookCard({ book, readCount, isSelected, onPress }: BookCardProps): ReactElement {
  const { t } = useTranslation(['library', 'common']);
  const { isLargeText } = useLayout();
  const isInstalled = book.status === 'installed';
  const isFinished = readCount >= book.chapterCount;
  const showsReadCount = isInstalled || readCount > 0;
  const caption = showsReadCount
    ? t('readCount', { count: readCount, total: book.chapterCount })
    : `${t('chapterCount', { count: book.chapterCount })} · ${t('common:megabytes', { size: book.sizeBytes / 1e6 })}`;

  return (
    <Card testID={`book-${book.bookId}`} style={[styles.card, isSelected && styles.selected]}>
      <View style={!isLargeText && styles.row}>
        <Touchable
          feedback="highlight"
          aria-label={`${book.title}, ${caption}`}
          aria-current={isSelected}
          onPress={onPress}
          style={[styles.row, styles.target, !isLargeText && styles.fill]}
        >
          <SceneImage bookId={book.bookId} scene={book.cover} variant="small" style={styles.cover} />
          <View style={styles.text}>
            <AppText variant="heading" maxScale={1.7}>
              {book.title}
            </AppText>
            {book.progress ? (
              <InstallProgressBar progress={book.progress} />
            ) : (
              <AppText variant="caption">{caption}</AppText>
            )}
            {!book.progress && showsReadCount && (
              <ProgressBar
                progress={readCount / book.chapterCount}
                label={caption}
                color={isFinished ? colors.success : colors.accent}
              />
            )}
          </View>
          {isInstalled && !book.hasUpdate && !isLargeText && (
            <Icon
              name={isFinished ? 'checkmark-circle' : 'chevron-forward'}
              color={isFinished ? colors.success : colors.secondaryText}
              size={20}
            />
          )}
        </Touchable>
        {!isSelected && <InstallButton book={book} style={isLargeText ? styles.stackedButton : styles.button} />}
      </View>
      {book.errorCode && !isSelected && (
        <View style={styles.failure}>
          <InstallFailure errorCode={book.errorCode} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentTint },
  row: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  target: { gap: spacing.md, padding: spacing.sm },
  cover: { width: COVER_SIZE, height: COVER_SIZE, borderRadius: radii.sm },
  text: { flex: 1, gap: spacing.xs },
  button: { marginRight: spacing.md, paddingHorizontal: spacing.lg },
  stackedButton: { margin: spacing.sm },
  failure: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
});
