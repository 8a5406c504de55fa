import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import { SPEAKER_CHOICE_COLORS } from '../../../constants/gameTheme';
import { applyAlpha, colors, fonts, memberColors, radii, sizes, spacing } from '../../../constants/theme';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useBookTitle } from '../../../hooks/useBookTitle';
import { useGameLayout } from '../../../hooks/useGameLayout';
import { parseVerseRef } from '../../../rules/verseRef';
import type { QuotationRound } from '../../../types/games';
import { ScriptureText } from '../../stage/ScriptureText';
import { AppText } from '../../ui/AppText';
import { Touchable } from '../../ui/Touchable';
import { SpeechBubble } from './SpeechBubble';

const MIN_HEIGHT_FOR_MEDALLION = 720;

export function QuotationQuestion({
  round,
  onChoose,
}: {
  round: QuotationRound;
  onChoose: (choiceIndex: number) => void;
}): ReactElement {
  const { t } = useTranslation('games');
  const { pieceScale, height, isLargeText, isTwoPane } = useGameLayout();
  const book = useBookTitle(parseVerseRef(round.verseRef).bookId);
  useAnnouncement(round.text);

  /** Three choices share one row or one column, so that none looks more likely than the others. */
  function getChoiceWidth(): DimensionValue {
    const hasThreeChoices = round.choices.length === 3;
    if (isTwoPane) return hasThreeChoices ? '30%' : '45%';
    return hasThreeChoices || isLargeText ? '100%' : '45%';
  }

  return (
    <View style={styles.question}>
      <SpeechBubble scale={pieceScale} hasMedallion={height >= MIN_HEIGHT_FOR_MEDALLION && !isLargeText}>
        <AppText variant="overline" align="center" color={memberColors.violet} maxScale={1.4}>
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
      </SpeechBubble>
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
                width: getChoiceWidth(),
                minHeight: (sizes.touchTarget + spacing.md) * pieceScale,
                backgroundColor: SPEAKER_CHOICE_COLORS[index],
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
