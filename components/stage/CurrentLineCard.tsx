import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { applyAlpha, colors, fonts, radii, sizes, spacing } from '../../constants/theme';
import { useLayout } from '../../hooks/useLayout';
import { fitFontSize } from '../../rules/stage/textFit';
import type { Size } from '../../types/size';
import type { StageLine } from '../../types/stage';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import { EchoBubble } from './EchoBubble';
import { CueText, LineHeading, LineMark } from './LineHeading';
import { getLineColor } from './lineLabels';
import { useOpenOverlay } from './overlayContext';
import { ScriptureText } from './ScriptureText';

const WIDE_CARD_WIDTH = 520;
const FONT_SIZES = { min: 19, narrow: 25, wide: 34 };
const RULE_WIDTH = 4;
/** Approximate heights of the card's other rows. An underestimate only makes the page scroll. */
const ROW_HEIGHTS = { heading: 84, pronunciation: 18, definitions: 56, echo: 84 };

function computeFontSize(line: StageLine, { width, height }: Size, textScale: number): number {
  const reservedHeight =
    ROW_HEIGHTS.heading +
    line.pronunciations.length * ROW_HEIGHTS.pronunciation +
    (line.definitions.length > 0 ? ROW_HEIGHTS.definitions : 0) +
    (line.echo ? ROW_HEIGHTS.echo : 0);
  const minFontSize = FONT_SIZES.min * textScale;
  const maxFontSize = (width >= WIDE_CARD_WIDTH ? FONT_SIZES.wide : FONT_SIZES.narrow) * textScale;
  const textBox = { width: width - 2 * spacing.md - RULE_WIDTH, height: height - reservedHeight };
  return fitFontSize(line.text, { ...textBox, minFontSize, maxFontSize }) ?? minFontSize;
}

interface CurrentLineCardProps {
  line: StageLine;
  /** The space that the card can fill without scrolling. */
  availableSize: Size;
}

export function CurrentLineCard({ line, availableSize }: CurrentLineCardProps): ReactElement {
  const { t } = useTranslation('stage');
  const { textScale } = useLayout();
  const openOverlay = useOpenOverlay();
  const color = getLineColor(line);
  const detailSize = availableSize.width >= WIDE_CARD_WIDTH ? 17 : 14;

  return (
    <View
      testID="current-card"
      style={[styles.card, { borderLeftColor: color, backgroundColor: applyAlpha(color, 0.07) }]}
    >
      {line.cue ? <CueText cue={line.cue} /> : null}
      <LineHeading line={line} fontSize={detailSize + 1} hasDirection />
      <LineMark line={line} />
      <ScriptureText
        testID="current-line"
        text={line.text}
        fontFamily={line.kind === 'summary' ? fonts.body : fonts.scriptureStrong}
        fontSize={computeFontSize(line, availableSize, textScale)}
        fixedScale={1}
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
        <View style={styles.chips}>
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
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.md, borderRadius: radii.md, borderLeftWidth: RULE_WIDTH },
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
