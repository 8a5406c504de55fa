import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { gameColors } from '../../../constants/gameTheme';
import { colors, radii, spacing } from '../../../constants/theme';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useIsDisplayConnected } from '../../../hooks/useAudienceView';
import { useBookTitle } from '../../../hooks/useBookTitle';
import { useGameLayout } from '../../../hooks/useGameLayout';
import { useVerse } from '../../../hooks/useVerse';
import { getChoiceLetter, type OpenClue } from '../../../rules/games/quiz';
import { AppText } from '../../ui/AppText';
import { Entrance } from '../../ui/motion';
import { GameButton } from '../GameButton';
import { RevealCard } from '../RevealCard';
import { ClueCard } from './ClueCard';

function ChoiceList({ choices }: { choices: readonly string[] }): ReactElement {
  const { isTwoPane, isTablet, pieceScale } = useGameLayout();
  const fontSize = 16 * pieceScale;
  const choiceStyle = {
    width: isTwoPane ? '50%' : '100%',
    paddingVertical: isTablet ? spacing.sm : spacing.xs,
  } as const;
  return (
    <Entrance style={styles.choices}>
      {choices.map((choice, index) => (
        <View key={index} style={[styles.choice, choiceStyle]}>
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
  useAnnouncement(isResolved ? null : clue.prompt);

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
      <ClueCard style={{ gap: spacing.sm, padding: isTablet ? gutter : spacing.md }}>
        <View style={[styles.heading, !isTablet && styles.inlineHeading]}>
          <AppText variant="display" color={colors.gold} style={{ fontSize: isTablet ? 64 : 22 }}>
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
        </View>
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
      </ClueCard>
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
  heading: { alignItems: 'center', justifyContent: 'center', columnGap: spacing.sm },
  inlineHeading: { flexDirection: 'row', flexWrap: 'wrap' },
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
