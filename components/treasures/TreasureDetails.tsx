import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../constants/theme';
import { openLibraryBook, openLibraryChapter } from '../../hooks/navigation';
import { useBookTitleLookup } from '../../hooks/useBookTitle';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useLayout } from '../../hooks/useLayout';
import { useMemberLabel } from '../../hooks/useMemberLabel';
import type { TreasureEntry } from '../../rules/treasureCollection';
import { parseVerseRef } from '../../rules/verseRef';
import type { Member, Unlock } from '../../types/records';
import { AppText } from '../ui/AppText';
import { Avatar } from '../ui/Avatar';
import { Button } from '../ui/Button';
import { IconBadge } from '../ui/IconBadge';

function FindCredit({ unlock, finder }: { unlock: Unlock; finder: Member | undefined }): ReactElement {
  const { t } = useTranslation('treasures');
  const { formatDate } = useDateFormat();
  const formatMemberLabel = useMemberLabel();

  function describeFinder(): string {
    if (finder) return t('found.by', { name: formatMemberLabel(finder) });
    return unlock.guestName ? t('found.byGuest', { name: unlock.guestName }) : t('found.together');
  }

  return (
    <View accessible style={styles.credit}>
      {finder ? (
        <Avatar member={finder} />
      ) : (
        <IconBadge icon={unlock.guestName ? 'person' : 'people'} color={colors.gold} backgroundColor={colors.lapis} />
      )}
      <View style={styles.creditText}>
        <AppText variant="label" color={colors.nightText}>
          {describeFinder()}
        </AppText>
        <AppText variant="caption" color={colors.nightSecondaryText}>
          {formatDate(unlock.unlockedAt)}
        </AppText>
      </View>
    </View>
  );
}

/** On a tablet it starts larger and grows less, because its pane has a fixed height. */
function Message({ text }: { text: string }): ReactElement {
  const { isTablet } = useLayout();
  return (
    <AppText
      align="center"
      color={colors.nightText}
      maxScale={isTablet ? 1.4 : undefined}
      style={[styles.message, isTablet && styles.tabletMessage]}
    >
      {text}
    </AppText>
  );
}

interface TreasureDetailsProps {
  entry: TreasureEntry;
  onNavigate?: () => void;
}

/** Reveals only the book of a treasure that is still hidden. */
export function TreasureDetails({ entry, onNavigate }: TreasureDetailsProps): ReactElement {
  const { t } = useTranslation('treasures');
  const getBookTitle = useBookTitleLookup();
  const verse = parseVerseRef(entry.verseRef);
  const book = getBookTitle(verse.bookId);

  function openLibrary(): void {
    onNavigate?.();
    if (entry.unlock) openLibraryChapter(verse);
    else openLibraryBook(verse.bookId);
  }

  return (
    <>
      <Message text={entry.unlock ? entry.note : t('hidden.message', { book })} />
      {entry.unlock ? (
        <View style={styles.footer}>
          <FindCredit unlock={entry.unlock} finder={entry.finder} />
          <Button
            role="link"
            variant="text"
            icon="book-outline"
            color={colors.gold}
            label={t('found.verse', { book, chapter: verse.chapter, verse: verse.firstVerse })}
            accessibilityHint={t('found.verseHint')}
            onPress={openLibrary}
          />
        </View>
      ) : (
        <Button role="link" icon="book-outline" label={t('hidden.action', { book })} onPress={openLibrary} />
      )}
    </>
  );
}

/** The empty state's message and action, for a dark background. */
export function Invitation(): ReactElement {
  const { t } = useTranslation('treasures');
  return (
    <>
      <Message text={t('empty.message')} />
      <Button icon="book-outline" label={t('empty.action')} onPress={() => router.navigate('/library')} />
    </>
  );
}

const styles = StyleSheet.create({
  message: { marginVertical: 'auto' },
  tabletMessage: { fontSize: 18 },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignSelf: 'stretch',
    justifyContent: 'space-between',
    gap: spacing.xs,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.lapis,
  },
  credit: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, maxWidth: '100%' },
  creditText: { flexShrink: 1 },
});
