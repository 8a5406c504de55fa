import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { gameColors } from '../../../constants/gameTheme';
import { colors, radii, spacing } from '../../../constants/theme';
import { useIsDisplayConnected } from '../../../hooks/useAudienceView';
import { useBookTitle } from '../../../hooks/useBookTitle';
import { useGameLayout } from '../../../hooks/useGameLayout';
import { useVerse } from '../../../hooks/useVerse';
import { getChoiceLetter, type OpenClue } from '../../../rules/games/quiz';
import { AppText } from '../../ui/AppText';
import { Entrance } from '../../ui/motion';
import { drawStar } from '../art/shapes';
import { GameButton } from '../GameButton';
import { RevealCard } from '../RevealCard';

const OUTER_BURST_PATH = drawStar(200, 200, 290, { pointCount: 20, innerRatio: 0.62 });
const INNER_BURST_PATH = drawStar(200, 200, 170, { pointCount: 20, innerRatio: 0.7 });

function ChoiceList({ choices }: { choices: readonly string[] }): ReactElement {
  const { isTwoPane, pieceScale } = useGameLayout();
  const fontSize = 16 * pieceScale;
  return (
    <Entrance style={styles.choices}>
      {choices.map((choice, index) => (
        <View key={index} style={[styles.choice, { width: isTwoPane ? '50%' : '100%' }]}>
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
  const { pieceScale, gutter, isTablet } = useGameLayout();
  const book = useBookTitle(column.bookId);
  const verse = useVerse(clue.verseRef);
  // Without a display everyone looks at this screen, so the answer waits for the host.
  const isDisplayConnected = useIsDisplayConnected();
  const [revealOverride, setRevealOverride] = useState<boolean | null>(null);
  const isAnswerShown = revealOverride ?? isDisplayConnected;

  if (isResolved) {
    return (
      <RevealCard answer={clue.answer} verseRef={clue.verseRef}>
        <AppText variant="strong" color={colors.secondaryText} maxScale={1.4}>
          {clue.prompt}
        </AppText>
      </RevealCard>
    );
  }
  return (
    <>
      <View style={[styles.question, { padding: gutter }]}>
        <View aria-hidden style={StyleSheet.absoluteFill}>
          <Svg width="100%" height="100%" viewBox="0 0 400 400" preserveAspectRatio="xMidYMid slice">
            <Path d={OUTER_BURST_PATH} fill={colors.lapis} opacity={0.35} />
            <Path d={INNER_BURST_PATH} fill={colors.lapis} opacity={0.35} />
          </Svg>
        </View>
        <AppText variant="display" color={colors.gold} align="center" style={{ fontSize: 28 * pieceScale ** 2 }}>
          {clue.value}
        </AppText>
        <AppText
          variant="overline"
          color={colors.nightText}
          align="center"
          maxScale={1.5}
          testID="quiz-category"
          style={{ fontSize: 12 * pieceScale }}
        >
          {t('quiz.category', { category: column.title, book })}
        </AppText>
        <AppText
          variant="display"
          color={colors.onAccent}
          align="center"
          testID="quiz-prompt"
          style={{ fontSize: isTablet ? 40 : 22 }}
        >
          {clue.prompt}
        </AppText>
        {areChoicesShown && <ChoiceList choices={clue.choices} />}
        {isAnswerShown && (
          <Entrance style={styles.answer}>
            <AppText variant="overline" align="center">
              {t(isDisplayConnected ? 'quiz.hostAnswer' : 'quiz.answer')}
            </AppText>
            <AppText variant="title" color={colors.success} align="center" testID="host-answer">
              {clue.answer}
            </AppText>
            <AppText variant="label" color={colors.goldText} align="center">
              {verse?.reference}
            </AppText>
          </Entrance>
        )}
      </View>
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
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  question: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.sm,
    overflow: 'hidden',
    borderRadius: radii.lg,
    borderWidth: 2,
    borderColor: colors.gold,
    backgroundColor: gameColors.boardCell,
  },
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
  answer: {
    alignSelf: 'center',
    maxWidth: '100%',
    marginTop: spacing.sm,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.xl,
    borderRadius: radii.md,
    backgroundColor: colors.scriptPage,
  },
  aids: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: spacing.sm },
});
