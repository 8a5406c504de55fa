import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../constants/theme';
import { useMeasuredSize } from '../../../hooks/useMeasuredSize';
import { useServices } from '../../../providers/ServicesContext';
import { fitCardSize } from '../../../rules/games/cardGrid';
import { getCurrentRound, getRoundTeamIndex } from '../../../rules/games/rounds';
import { chooseCard, isStoryComplete, sortCards } from '../../../rules/games/story';
import type { StoryGame } from '../../../types/games';
import { NextRoundButton } from '../GameButton';
import type { PlayViewProps } from '../GameSession';
import { PlayFrame } from '../PlayFrame';
import { PlayLayout } from '../PlayLayout';
import { Prompt } from '../Prompt';
import { Scoreboard } from '../Scoreboard';
import { Confetti } from '../victory/Confetti';
import { SceneCard } from './SceneCard';
import { StarRating, StoryStrip } from './StoryProgress';

const CARD_GAP = spacing.md;

export function StoryPlay(props: PlayViewProps<StoryGame>): ReactElement {
  const { game, teams, updateGame, endGame } = props;
  const { t } = useTranslation('games');
  const { playHaptic } = useServices();
  const [area, handleLayout] = useMeasuredSize();
  const round = getCurrentRound(game);
  const teamIndex = getRoundTeamIndex(game);
  const isComplete = isStoryComplete(round);
  const cardSize = area && fitCardSize(area, round.cards.length, CARD_GAP);

  function getPrompt(): string {
    if (isComplete) return round.storyTitle;
    if (round.rejectedIndexes.length > 0) return t('story.retry');
    if (round.placedCount > 0) return t('story.next');
    return teams.length > 1 ? t('story.firstForPlayer', { name: teams[teamIndex].name }) : t('story.first');
  }

  function handleChoice(storyIndex: number): void {
    playHaptic(storyIndex === round.placedCount ? 'success' : 'light');
    updateGame((current) => chooseCard(current, storyIndex));
  }

  return (
    <>
      <PlayFrame
        game={game}
        phaseKey={`${game.roundIndex} ${isComplete}`}
        onEnd={endGame}
        actions={isComplete && <NextRoundButton {...props} />}
      >
        <PlayLayout
          status={
            <>
              <Scoreboard game={game} teams={teams} activeTeamIndex={teamIndex} />
              {isComplete ? <StarRating round={round} /> : <StoryStrip round={round} />}
              <Prompt text={getPrompt()} />
            </>
          }
        >
          <View style={styles.area} onLayout={handleLayout}>
            <View style={styles.cards}>
              {cardSize &&
                (isComplete ? sortCards(round) : round.cards).map((card) => (
                  <SceneCard
                    key={card.key}
                    round={round}
                    card={card}
                    size={cardSize}
                    onPress={() => handleChoice(card.storyIndex)}
                  />
                ))}
            </View>
          </View>
        </PlayLayout>
      </PlayFrame>
      {isComplete && <Confetti />}
    </>
  );
}

const styles = StyleSheet.create({
  area: { flexGrow: 1, minHeight: 260 },
  // Absolute, so that the cards do not affect the area that sizes them.
  cards: {
    position: 'absolute',
    inset: 0,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'center',
    gap: CARD_GAP,
  },
});
