import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { applyAlpha, colors, fonts, radii, sizes, spacing } from '../../constants/theme';
import { useLayout } from '../../hooks/useLayout';
import {
  CARD_RULE_WIDTH,
  fitCardLine,
  getDetailFontSize,
  type CardSpace,
  type CardText,
} from '../../rules/stage/cardLayout';
import type { StageLine } from '../../types/stage';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import { EchoBubble } from './EchoBubble';
import { LineControls } from './LineBuffer';
import { CueText, LineHeading, LineMark } from './LineHeading';
import { formatNames, formatReaders, getLineColor } from './lineLabels';
import { useOpenOverlay } from './overlayContext';
import { CurrentLineText } from './ScriptureText';

/** `fitCardLine` measures these same rows, so the two must change together. */
export function CurrentLineCard({ line, space }: { line: StageLine; space: CardSpace }): ReactElement {
  const { t } = useTranslation('stage');
  const { textScale } = useLayout();
  const openOverlay = useOpenOverlay();
  const color = getLineColor(line);
  const detailSize = getDetailFontSize(space.width);
  const text: CardText = {
    headingLabels: [formatNames(t, line.roleNames).toUpperCase(), formatReaders(t, line), line.direction ?? ''],
    cue: line.cue ?? '',
    line: line.text,
    pronunciations: line.pronunciations,
    definedWords: line.definitions.map(({ word }) => word),
    hasMark: line.kind === 'summary' || line.isSensitive,
    hasEcho: line.echo !== null,
  };

  return (
    <View
      testID="current-card"
      style={[styles.card, { borderLeftColor: color, backgroundColor: applyAlpha(color, 0.07) }]}
    >
      {line.cue ? <CueText cue={line.cue} /> : null}
      <LineHeading line={line} fontSize={detailSize + 1} hasDirection />
      <LineMark line={line} />
      <CurrentLineText
        text={line.text}
        fontFamily={line.kind === 'summary' ? fonts.body : fonts.scriptureStrong}
        fontSize={fitCardLine(text, space, textScale).fontSize}
      />
      {line.pronunciations.length > 0 && (
        <View style={styles.pronunciations}>
          {line.pronunciations.map(({ word, say }) => (
            <AppText key={word} variant="caption" maxScale={1.5} style={[styles.item, { fontSize: detailSize }]}>
              {word}{' '}
              <AppText variant="label" color={colors.goldText} maxScale={1.5} style={{ fontSize: detailSize }}>
                {say}
              </AppText>
            </AppText>
          ))}
        </View>
      )}
      <EchoBubble key={line.lineIndex} line={line} />
      {line.definitions.length > 0 && (
        <LineControls style={styles.chips}>
          {line.definitions.map((entry) => (
            <Touchable
              key={entry.word}
              feedback="highlight"
              aria-label={t('define', { word: entry.word })}
              onPress={() => openOverlay({ kind: 'definition', entry })}
              style={styles.chip}
            >
              <Icon name="help-circle" size={20} color={colors.goldText} />
              <AppText variant="label" maxScale={1.5} style={styles.chipLabel}>
                {entry.word}
              </AppText>
            </Touchable>
          ))}
        </LineControls>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.md, borderRadius: radii.md, borderLeftWidth: CARD_RULE_WIDTH },
  pronunciations: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg },
  item: { maxWidth: '100%' },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    paddingLeft: spacing.md,
    paddingRight: spacing.lg,
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  chipLabel: { flexShrink: 1 },
});
