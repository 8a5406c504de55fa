import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, fonts, spacing } from '../../constants/theme';
import type { StageLine } from '../../types/stage';
import { AppText } from '../ui/AppText';
import { Pill } from '../ui/Pill';
import { formatNames, formatReaders, getLineColor } from './lineLabels';
import { SpeakerAvatar } from './SpeakerAvatar';

const MAX_SCALE = 1.4;

interface SpeakerLabelsProps {
  roleLabel: string;
  readerLabel: string;
  direction?: StageLine['direction'];
  color: string;
  fontSize: number;
}

// Consecutive lines often have the same speaker.
const SpeakerLabels = memo(function SpeakerLabels({
  roleLabel,
  readerLabel,
  direction,
  color,
  fontSize,
}: SpeakerLabelsProps): ReactElement {
  return (
    <View style={styles.labels}>
      <AppText variant="overline" color={color} maxScale={MAX_SCALE} style={[styles.label, { fontSize }]}>
        {roleLabel}
      </AppText>
      <AppText color={color} maxScale={MAX_SCALE} style={[styles.label, { fontSize: fontSize + 1 }]}>
        {readerLabel}
      </AppText>
      {direction ? (
        <AppText color={colors.secondaryText} maxScale={MAX_SCALE} style={[styles.direction, { fontSize }]}>
          ({direction})
        </AppText>
      ) : null}
    </View>
  );
});

interface LineHeadingProps {
  line: StageLine;
  fontSize: number;
  hasDirection?: boolean;
}

export function LineHeading({ line, fontSize, hasDirection }: LineHeadingProps): ReactElement {
  const { t } = useTranslation('stage');
  return (
    <View style={styles.heading}>
      <SpeakerAvatar readers={line.readers} size={fontSize * 2} />
      <SpeakerLabels
        roleLabel={formatNames(t, line.roleNames)}
        readerLabel={formatReaders(t, line)}
        direction={hasDirection ? line.direction : undefined}
        color={getLineColor(line)}
        fontSize={fontSize}
      />
      <AppText variant="caption" maxScale={1.2}>
        {line.verse}
      </AppText>
    </View>
  );
}

export function CueText({ cue }: { cue: string }): ReactElement {
  const { t } = useTranslation('stage');
  return (
    <AppText color={colors.secondaryText} style={styles.direction}>
      {t('cue', { text: cue })}
    </AppText>
  );
}

/** Marks a summary or a line for a grown-up. */
export function LineMark({ line }: { line: StageLine }): ReactElement | null {
  const { t } = useTranslation('stage');
  if (line.kind !== 'summary' && !line.isSensitive) return null;
  return (
    <View style={styles.mark}>
      {line.isSensitive ? (
        <Pill tone="accent" icon="eye-off" label={t('grownUpLine')} />
      ) : (
        <Pill tone="gold" icon="information-circle" label={t('summaryLine')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  labels: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.sm },
  label: { maxWidth: '100%' },
  direction: { maxWidth: '100%', fontFamily: fonts.scriptureItalic },
  mark: { alignItems: 'flex-start' },
});
