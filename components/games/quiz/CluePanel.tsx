import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { gameColors } from '../../../constants/gameTheme';
import { colors, radii, spacing } from '../../../constants/theme';
import { useIsDisplayConnected } from '../../../hooks/useAudienceView';
import { useGameLayout } from '../../../hooks/useGameLayout';
import { useBookTitle } from '../../../hooks/useVerse';
import { getChoiceLetter, type OpenClue } from '../../../rules/games/quiz';
import { AppText } from '../../ui/AppText';
import { Entrance } from '../../ui/motion';
import { GameButton } from '../GameButton';
import { VerseQuote } from '../VerseQuote';

function ChoiceList({ choices }: { choices: readonly string[] }): ReactElement {
  const { isTwoPane, pieceScale } = useGameLayout();
  const fontSize = 16 * pieceScale;
  return (
    <Entrance style={styles.choices}>
      {choices.map((choice, index) => (
        <View key={index} testID="quiz-choice" style={[styles.choice, { width: isTwoPane ? '50%' : '100%' }]}>
          <AppText variant="heading" color={colors.gold} style={{ fontSize }}>
            {getChoiceLetter(index)}
          </AppText>
          <AppText variant="strong" color={colors.nightText} style={[styles.fill, { fontSize }]}>
            {choice}
          </AppText>
        </View>
      ))}
    </Entrance>
  );
}

interface CluePanelProps {
  openClue: OpenClue;
  areChoicesShown: boolean;
  onShowChoices: () => void;
  onPass: () => void;
}

export function CluePanel({
  openClue: { column, clue, isResolved },
  areChoicesShown,
  onShowChoices,
  onPass,
}: CluePanelProps): ReactElement {
  const { t } = useTranslation('games');
  const { pieceScale, gutter, isWide } = useGameLayout();
  const book = useBookTitle(column.bookId);
  // Without a display everyone looks at this screen, so the answer waits for the host.
  const isDisplayConnected = useIsDisplayConnected();
  const [revealOverride, setRevealOverride] = useState<boolean | null>(null);
  const isAnswerShown = isResolved || (revealOverride ?? isDisplayConnected);

  return (
    <>
      <View style={[styles.panels, isWide && styles.row]}>
        <View style={[styles.question, { padding: gutter }, isWide && styles.wideQuestion]}>
          <AppText variant="display" color={colors.gold} align="center" style={{ fontSize: 30 * pieceScale }}>
            {clue.value}
          </AppText>
          <AppText
            variant="overline"
            color={colors.nightText}
            align="center"
            testID="quiz-category"
            style={{ fontSize: 8 + 4 * pieceScale }}
          >
            {t('quiz.category', { category: column.title, book })}
          </AppText>
          <AppText
            variant="title"
            color={colors.onAccent}
            align="center"
            testID="quiz-prompt"
            style={{ fontSize: 22 * pieceScale }}
          >
            {clue.prompt}
          </AppText>
          {areChoicesShown && !isResolved && <ChoiceList choices={clue.choices} />}
        </View>
        {isAnswerShown && (
          <Entrance style={[styles.answer, { padding: gutter }, isWide && styles.fill]}>
            <AppText variant="overline">
              {t(isDisplayConnected && !isResolved ? 'quiz.hostAnswer' : 'quiz.answer')}
            </AppText>
            <AppText variant="title" color={colors.success} testID="quiz-answer" style={{ fontSize: 22 * pieceScale }}>
              {clue.answer}
            </AppText>
            <VerseQuote verseRef={clue.verseRef} />
          </Entrance>
        )}
      </View>
      {!isResolved && (
        <View style={styles.aids}>
          {!areChoicesShown && clue.choices.length > 0 && (
            <GameButton tone="quiet" isCompact label={t('quiz.showChoices')} onPress={onShowChoices} />
          )}
          <GameButton
            tone="quiet"
            isCompact
            label={t(isAnswerShown ? 'quiz.hideAnswer' : 'quiz.showAnswer')}
            onPress={() => setRevealOverride(!isAnswerShown)}
          />
          <GameButton tone="quiet" isCompact label={t('quiz.pass')} onPress={onPass} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  panels: { flexGrow: 1, gap: spacing.md },
  question: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.sm,
    borderRadius: radii.lg,
    borderWidth: 2,
    borderColor: colors.gold,
    backgroundColor: gameColors.boardCell,
  },
  wideQuestion: { flexGrow: 1.4, flexBasis: 0 },
  choices: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 760,
    marginTop: spacing.sm,
  },
  choice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
    borderWidth: 3,
    borderColor: gameColors.boardCell,
    borderRadius: radii.md,
    backgroundColor: colors.lapis,
  },
  answer: { justifyContent: 'center', gap: spacing.sm, borderRadius: radii.lg, backgroundColor: colors.scriptPage },
  aids: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: spacing.sm },
});
