import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, sizes, spacing } from '../../constants/theme';
import { openLibraryBook, openLibraryChapter } from '../../hooks/navigation';
import { useBookTitleLookup } from '../../hooks/useBookTitle';
import { useLayout } from '../../hooks/useLayout';
import { useMemberLabel } from '../../hooks/useMemberLabel';
import { getPlaceFeature, type MapPlace } from '../../rules/map/places';
import { parseVerseRef } from '../../rules/verseRef';
import type { Member } from '../../types/records';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { InlineIcon } from '../ui/InlineIcon';
import { PlacePicture } from './PlacePicture';

export function FoundPlaceCard({ place, members }: { place: MapPlace; members: Member[] }): ReactElement {
  const { t } = useTranslation('map');
  const formatMemberLabel = useMemberLabel();
  const { isTablet, isShort, isLargeText } = useLayout();
  const getBookTitle = useBookTitleLookup();
  const firstMention = parseVerseRef(place.firstRef);

  function describeFind(): string {
    const feature = t(`features.${getPlaceFeature(place)}`);
    const member = members.find(({ id }) => id === place.unlock?.memberId);
    const name = member ? formatMemberLabel(member) : place.unlock?.guestName;
    if (!name) return t('card.foundTogether', { feature });
    return t('card.foundBy', { feature, name });
  }

  return (
    <ScrollView>
      <PlacePicture
        place={place}
        style={[styles.picture, (isShort || isLargeText) && styles.shortPicture, isTablet && styles.tallPicture]}
      />
      <View style={styles.text}>
        <AppText variant="overline" maxScale={1.5}>
          {describeFind()}
        </AppText>
        <AppText variant="title" role="heading" aria-level={2}>
          {place.name}
        </AppText>
        {place.otherNames?.length ? (
          <AppText variant="caption">{t('card.otherNames', { names: place.otherNames.join(', ') })}</AppText>
        ) : null}
        <AppText>{place.note}</AppText>
        {place.uncertain && (
          <View style={styles.uncertainty}>
            <InlineIcon name="compass-outline" size={18} color={colors.goldText} />
            <AppText variant="caption" color={colors.goldText} style={styles.uncertaintyText}>
              {t('card.uncertain')}
            </AppText>
          </View>
        )}
        <Button
          variant="text"
          role="link"
          icon="book-outline"
          label={t('card.firstMention', { book: getBookTitle(firstMention.bookId), chapter: firstMention.chapter })}
          onPress={() => openLibraryChapter(firstMention)}
          style={styles.link}
        />
      </View>
    </ScrollView>
  );
}

/** Suggests `preferredBookId` when that book names the place, and otherwise the first book that does. */
export function LockedPlaceCard({
  place,
  preferredBookId,
}: {
  place: MapPlace;
  preferredBookId: string | null;
}): ReactElement {
  const { t } = useTranslation('map');
  const getBookTitle = useBookTitleLookup();
  const bookId = place.bookIds.find((id) => id === preferredBookId) ?? place.bookIds[0];
  const book = getBookTitle(bookId);
  const otherTitles = place.bookIds.filter((id) => id !== bookId).map(getBookTitle);

  return (
    <ScrollView contentContainerStyle={styles.text}>
      <View style={styles.lockedHeading}>
        <AppText variant="overline">{t('pin.locked')}</AppText>
        <AppText variant="title" role="heading" aria-level={2}>
          {t('card.lockedTitle')}
        </AppText>
      </View>
      <AppText>{t('card.lockedHint', { book })}</AppText>
      {otherTitles.length > 0 && (
        <AppText variant="caption">{t('card.otherBooks', { books: otherTitles.join(', ') })}</AppText>
      )}
      <Button
        role="link"
        icon="book-outline"
        label={t('card.openBook', { book })}
        onPress={() => openLibraryBook(bookId)}
        style={styles.openButton}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  picture: { height: 98 },
  tallPicture: { height: 200 },
  shortPicture: { height: 72 },
  text: { gap: spacing.xs, padding: spacing.lg, paddingBottom: spacing.xs },
  uncertainty: { flexDirection: 'row', gap: spacing.sm, marginTop: spacing.xs },
  uncertaintyText: { flex: 1 },
  link: { alignSelf: 'flex-start', paddingHorizontal: 0 },
  lockedHeading: { gap: spacing.xs, paddingRight: sizes.touchTarget },
  openButton: { marginVertical: spacing.md },
});
