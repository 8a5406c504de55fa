import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, getMemberColor, radii, spacing } from '../../constants/theme';
import type { CastEditor } from '../../hooks/useCastEditor';
import { useNameList } from '../../hooks/useNameList';
import { computeReaderShares, estimateShareFractions, listAssignedReaders, summarizeEchoes } from '../../rules/casting';
import type { Participant } from '../../types/records';
import { AppText } from '../ui/AppText';
import { Avatar } from '../ui/Avatar';
import { Icon, type IconName } from '../ui/Icon';
import { Section } from '../ui/Section';

const MAX_LEGEND_COUNT = 8;

/** Both arrays are in the order of `readers`. */
interface ShareProps {
  readers: Participant[];
  /** Their sum is below 1 for a partial cast. */
  fractions: number[];
  /** Undefined for a partial cast. */
  lineCounts?: number[];
}

function ShareBar({ readers, fractions }: ShareProps): ReactElement {
  const unassignedFraction = fractions.reduce((remainder, fraction) => remainder - fraction, 1);
  const segments = [
    ...readers.map(({ id, color }, index) => ({ id, color: getMemberColor(color), fraction: fractions[index] })),
    { id: 'unassigned', color: colors.hairline, fraction: unassignedFraction },
  ].filter(({ fraction }) => fraction > 0.0001);
  const isDense = readers.length > MAX_LEGEND_COUNT;
  return (
    <View aria-hidden style={[styles.bar, { gap: isDense ? 1 : spacing.xs }]}>
      {segments.map(({ id, color, fraction }) => (
        <View
          key={id}
          style={[styles.segment, { flex: fraction * 100, minWidth: isDense ? 0 : spacing.md, backgroundColor: color }]}
        />
      ))}
    </View>
  );
}

function ShareLegend({ readers, fractions, lineCounts }: ShareProps): ReactElement {
  const { t } = useTranslation('casting');

  function describeGroup(): string {
    if (!lineCounts) return t('shares.readerCount', { count: readers.length });
    const speakerCounts = lineCounts.filter((lineCount) => lineCount > 0);
    const [count, min, max] = [speakerCounts.length, Math.min(...speakerCounts), Math.max(...speakerCounts)];
    if (min === max) return t('shares.even', { count, lines: t('lines', { count: min }) });
    return t('shares.range', { count, min, max });
  }

  if (readers.length > MAX_LEGEND_COUNT) return <AppText variant="label">{describeGroup()}</AppText>;
  return (
    <View style={styles.legend}>
      {readers.map((reader, index) => (
        <View
          key={reader.id}
          accessible
          aria-label={t('shares.reader', { name: reader.name, fraction: fractions[index] })}
          role="img"
          style={styles.legendItem}
        >
          <Avatar member={reader} size={20} />
          <AppText variant="label" style={styles.text}>
            {reader.name}
          </AppText>
          <AppText variant="caption" style={styles.percent}>
            {t('shares.percent', { fraction: fractions[index] })}
          </AppText>
        </View>
      ))}
    </View>
  );
}

function ShareNote({ icon, message }: { icon: IconName; message: string }): ReactElement {
  return (
    <View style={styles.note}>
      <Icon name={icon} size={18} color={colors.secondaryText} />
      <AppText variant="caption" style={styles.text}>
        {message}
      </AppText>
    </View>
  );
}

export function ShareSummary({ editor, action }: { editor: CastEditor; action?: ReactNode }): ReactElement {
  const { t } = useTranslation('casting');
  const { formatNames } = useNameList();
  const { input, parts, plan, setup } = editor;
  const { readers, script } = input;
  const shares = plan && computeReaderShares(script, plan);
  const fractions = shares?.map(({ fraction }) => fraction) ?? estimateShareFractions(input, parts, setup.cast);
  const lineCounts = shares?.map(({ lineCount }) => lineCount);
  const silentReaders = readers.filter((_, index) => lineCounts?.[index] === 0);
  const echoes = plan && summarizeEchoes(plan);

  return (
    <Section title={t('shares.title')} trailing={action}>
      <ShareBar readers={readers} fractions={fractions} />
      <ShareLegend readers={readers} fractions={fractions} lineCounts={lineCounts} />
      {echoes && (
        <ShareNote
          icon="chatbubbles-outline"
          message={t('shares.echo', {
            count: echoes.readerIds.length,
            names: formatNames(listAssignedReaders(readers, echoes.readerIds)),
            words: echoes.firstEcho,
          })}
        />
      )}
      {silentReaders.length > 0 && (
        <ShareNote
          icon="ear-outline"
          message={t('shares.silent', { count: silentReaders.length, names: formatNames(silentReaders) })}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', height: spacing.md },
  segment: { borderRadius: radii.full },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, rowGap: spacing.xs },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, maxWidth: '100%' },
  percent: { flexShrink: 0 },
  note: { flexDirection: 'row', gap: spacing.sm },
  text: { flexShrink: 1 },
});
