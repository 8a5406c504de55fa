import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { applyAlpha, colors, fonts, memberColors, radii, sizes, spacing } from '../../../constants/theme';
import { useBookTitle } from '../../../hooks/useBookTitle';
import { useGameLayout } from '../../../hooks/useGameLayout';
import { parseVerseRef } from '../../../rules/verseRef';
import type { QuotationRound } from '../../../types/games';
import { ScriptureText } from '../../stage/ScriptureText';
import { AppText } from '../../ui/AppText';
import { Entrance } from '../../ui/motion';
import { Touchable } from '../../ui/Touchable';
import { QuestionMedallion } from '../art/parts';

const CHOICE_COLORS = [memberColors.terracotta, memberColors.teal, memberColors.river, memberColors.fig];
const MIN_HEIGHT_FOR_MEDALLION = 720;

export function QuotationQuestion({
  round,
  onChoose,
}: {
  round: QuotationRound;
  onChoose: (choiceIndex: number) => void;
}): ReactElement {
  const { t } = useTranslation('games');
  const { pieceScale, gutter, height, isLargeText, isTwoPane } = useGameLayout();
  const book = useBookTitle(parseVerseRef(round.verseRef).bookId);
  // Without spare height, the drawing is only the bubble's tail.
  const drawingHeight = height >= MIN_HEIGHT_FOR_MEDALLION && !isLargeText ? 128 : 18;
  return (
    <View style={styles.question}>
      <Entrance effect="zoom" style={[styles.bubble, { padding: gutter * 1.25 }]}>
        <AppText variant="overline" align="center" color={memberColors.violet}>
          {t('quotation.source', { book })}
        </AppText>
        <ScriptureText
          text={t('quotation.text', { text: round.text })}
          fontFamily={fonts.scriptureStrong}
          fontSize={22 * pieceScale}
          maxScale={1.5}
          align="center"
          testID="quotation"
        />
      </Entrance>
      <Svg
        width={140 * pieceScale}
        height={drawingHeight * pieceScale}
        viewBox={`0 0 140 ${drawingHeight}`}
        style={styles.speaker}
        aria-hidden
      >
        <Path d="M28 0H62Q56 8 60 17Q40 14 28 0Z" fill={colors.scriptPage} />
        <QuestionMedallion x={70} y={68} />
      </Svg>
      <View style={styles.choices}>
        {round.choices.map((choice, index) => (
          <Touchable
            key={choice}
            testID="speaker-choice"
            aria-label={choice}
            onPress={() => onChoose(index)}
            style={[
              styles.choice,
              {
                width: isLargeText && !isTwoPane ? '100%' : '45%',
                minHeight: (sizes.touchTarget + spacing.md) * pieceScale,
                backgroundColor: CHOICE_COLORS[index % CHOICE_COLORS.length],
              },
            ]}
          >
            <AppText
              variant="heading"
              color={colors.onAccent}
              align="center"
              maxScale={1.6}
              style={{ fontSize: 19 * pieceScale }}
            >
              {choice}
            </AppText>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  question: { alignSelf: 'center', width: '100%', maxWidth: 900 },
  bubble: { gap: spacing.sm, borderRadius: radii.lg + spacing.sm, backgroundColor: colors.scriptPage },
  speaker: { alignSelf: 'center', marginTop: -1 },
  choices: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  choice: {
    flexGrow: 1,
    justifyContent: 'center',
    padding: spacing.sm,
    borderRadius: radii.md,
    borderBottomWidth: 5,
    borderColor: applyAlpha(colors.night, 0.35),
  },
});
