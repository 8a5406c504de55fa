import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { applyAlpha, colors, fonts, radii, spacing } from '../../constants/theme';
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
import { DefinitionChip } from './DefinitionChip';
import { EchoBubble } from './EchoBubble';
import { CueText, LineHeading, LineMark } from './LineHeading';
import { formatNames, formatReaders, getLineColor } from './lineLabels';
import { CurrentLineText } from './ScriptureText';

/** `fitCardLine` measures these same rows, so the two must change together. */
export function CurrentLineCard({ line, space }: { line: StageLine; space: CardSpace }): ReactElement {
  const { t } = useTranslation('stage');
  const { textScale } = useLayout();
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
      {line.echo && <EchoBubble key={line.lineIndex} line={line} echo={line.echo} />}
      {line.definitions.length > 0 && (
        <View key={`definitions-${line.lineIndex}`} style={styles.chips}>
          {line.definitions.map((entry) => (
            <DefinitionChip key={entry.word} entry={entry} />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.md, borderRadius: radii.md, borderLeftWidth: CARD_RULE_WIDTH },
  pronunciations: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg },
  item: { maxWidth: '100%' },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
