import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../constants/theme';
import type { CastEditor } from '../../hooks/useCastEditor';
import { useNameList } from '../../hooks/useNameList';
import { listAssignedReaders, listIds, listPassageReaders, listUpcomingNotes } from '../../rules/casting';
import { sumBy } from '../../rules/collections';
import { parseVerseRef } from '../../rules/verseRef';
import { AppText } from '../ui/AppText';
import { RowGroup } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { SwitchRow } from '../ui/SwitchRow';

/** Renders nothing unless a sensitive passage lies ahead. */
export function PassageNotice({ editor: { input, updateOptions } }: { editor: CastEditor }): ReactElement | null {
  const { t } = useTranslation('casting');
  const { formatList, formatNames } = useNameList();
  const notes = listUpcomingNotes(input);
  if (notes.length === 0) return null;
  const isSkipped = input.options.passagePolicy.mode === 'skip';

  function describePassages(): string {
    const ranges = notes.map(({ verseRef }) => parseVerseRef(verseRef));
    const kinds = [...new Set(notes.map(({ kind }) => kind))];
    return t('passages.verses', {
      count: sumBy(ranges, ({ firstVerse, lastVerse }) => lastVerse - firstVerse + 1),
      verses: formatList(
        ranges.map(({ firstVerse, lastVerse }) =>
          firstVerse === lastVerse ? `${firstVerse}` : `${firstVerse}–${lastVerse}`,
        ),
      ),
      kinds: formatList(kinds.map((kind) => t(`passages.kinds.${kind}`))),
    });
  }

  function describePolicy(): string {
    if (isSkipped) return t('passages.skipped');
    const readers = listAssignedReaders(input.readers, listIds(listPassageReaders(input)));
    return readers.length > 0 ? t('passages.readBy', { names: formatNames(readers) }) : t('passages.undecided');
  }

  return (
    <RowGroup style={styles.card}>
      <View style={styles.message}>
        <View style={styles.heading}>
          <Icon name="shield-half" size={18} color={colors.goldText} />
          <AppText variant="strong" color={colors.goldText} role="heading" aria-level={2} style={styles.title}>
            {t('passages.title')}
          </AppText>
        </View>
        <AppText variant="caption" color={colors.ink}>
          {describePassages()} {describePolicy()}
        </AppText>
      </View>
      <SwitchRow
        title={t('passages.skip')}
        value={isSkipped}
        onValueChange={(shouldSkip) => updateOptions({ passagePolicy: { mode: shouldSkip ? 'skip' : 'adult' } })}
      />
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  card: { borderColor: colors.gold },
  message: {
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    backgroundColor: colors.goldTint,
  },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
});
