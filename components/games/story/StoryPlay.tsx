import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAudienceView } from '../../../hooks/useAudienceView';
import { useGameLayout } from '../../../hooks/useGameLayout';
import { useServices } from '../../../providers/ServicesContext';
import { getCurrentRound, getRoundTeamIndex } from '../../../rules/games/rounds';
import { chooseCard, isStoryComplete } from '../../../rules/games/story';
import type { StoryGame } from '../../../types/games';
import { useTvMetrics } from '../../tv/TvSurface';
import { NextRoundButton } from '../GameButton';
import type { PlayViewProps } from '../GameSession';
import { GameTvFrame, type GameTvProps } from '../GameTvFrame';
import { PlayFrame } from '../PlayFrame';
import { PlayLayout } from '../PlayLayout';
import { Prompt } from '../Prompt';
import { Scoreboard } from '../Scoreboard';
import { Confetti } from '../victory/Confetti';
import { SceneButton, SceneCard } from './SceneCard';
import { SceneGrid } from './SceneGrid';
import { StarRating, StoryStrip } from './StoryProgress';

function StoryTv(props: GameTvProps<StoryGame>): ReactElement {
  const { scale } = useTvMetrics();
  const round = getCurrentRound(props.game);
  return (
    <GameTvFrame {...props}>
      {isStoryComplete(round) && <StarRating round={round} scale={2 * scale} />}
      <SceneGrid round={round} renderCard={(card) => <SceneCard round={round} card={card} scale={2.2 * scale} />} />
    </GameTvFrame>
  );
}

export function StoryPlay(props: PlayViewProps<StoryGame>): ReactElement {
  const { game, teams, updateGame, endGame } = props;
  const { t } = useTranslation('games');
  const { playHaptic } = useServices();
  const { pieceScale } = useGameLayout();
  const round = getCurrentRound(game);
  const teamIndex = getRoundTeamIndex(game);
  const isComplete = isStoryComplete(round);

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

  const prompt = getPrompt();
  useAudienceView(<StoryTv game={game} teams={teams} activeTeamIndex={teamIndex} prompt={prompt} />);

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
              {isComplete ? <StarRating round={round} scale={pieceScale} /> : <StoryStrip round={round} />}
              <Prompt text={prompt} eventKey={round.placedCount + round.mistakeCount} />
            </>
          }
        >
          <SceneGrid
            round={round}
            renderCard={(card) => (
              <SceneButton round={round} card={card} scale={pieceScale} onPress={() => handleChoice(card.storyIndex)} />
            )}
          />
        </PlayLayout>
      </PlayFrame>
      {isComplete && <Confetti />}
    </>
  );
}
