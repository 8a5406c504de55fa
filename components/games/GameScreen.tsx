import { useEffect, useState, type ReactElement } from 'react';
import { useGameOverview, type GameOverview } from '../../hooks/useGameQueries';
import { useActiveFamily } from '../../providers/FamilyContext';
import { useServices } from '../../providers/ServicesContext';
import type { Game } from '../../types/games';
import type { GameType } from '../../types/records';
import { Skeleton } from '../ui/Skeleton';
import { ErrorMessage } from '../ui/StatusMessage';
import { GameSession, type GameSessionOptions } from './GameSession';
import { QuizPlay } from './quiz/QuizPlay';
import { QuotationPlay } from './quotation/QuotationPlay';
import { PlayerSetup } from './setup/PlayerSetup';
import { SetupLayout } from './setup/SetupLayout';
import { TeamSetup } from './setup/TeamSetup';
import { StoryPlay } from './story/StoryPlay';
import { UnavailableMessage } from './UnavailableMessage';
import { WordPlay } from './word/WordPlay';

function ActiveGame({ game, ...options }: GameSessionOptions & { game: Game }): ReactElement {
  switch (game.gameType) {
    case 'jeopardy':
      return <GameSession initialGame={game} PlayView={QuizPlay} {...options} />;
    case 'word':
      return <GameSession initialGame={game} PlayView={WordPlay} {...options} />;
    case 'whoSaid':
      return <GameSession initialGame={game} PlayView={QuotationPlay} {...options} />;
    case 'storyOrder':
      return <GameSession initialGame={game} PlayView={StoryPlay} {...options} />;
  }
}

function LoadedGameScreen({ gameType, overview }: { gameType: GameType; overview: GameOverview }): ReactElement {
  const { games } = useServices();
  const familyId = useActiveFamily().family.id;
  const { availability, gamesInProgress, members } = overview;
  const [game, setGame] = useState(gamesInProgress.find((candidate) => candidate.gameType === gameType));
  const [previousTeams, setPreviousTeams] = useState<string[][]>();
  const teamLimit = availability.teamLimits[gameType];

  const isSettingUp = !game && teamLimit > 0;
  useEffect(() => {
    if (isSettingUp) games.preloadDeal(familyId, gameType);
  }, [familyId, games, gameType, isSettingUp]);

  /** Shows the game while it is being saved, and returns to the same teams if that fails. */
  async function startGame(teams: string[][]): Promise<void> {
    try {
      await games.startGame({ familyId, gameType, teams }, setGame);
    } catch (error) {
      returnToSetup(teams);
      throw error;
    }
  }

  function returnToSetup(teams: string[][]): void {
    setPreviousTeams(teams);
    setGame(undefined);
  }

  if (game)
    return <ActiveGame key={game.id} game={game} members={members} onPlayAgain={() => returnToSetup(game.teams)} />;
  if (teamLimit === 0) {
    return (
      <SetupLayout gameType={gameType}>
        <UnavailableMessage availability={availability} gameType={gameType} />
      </SetupLayout>
    );
  }
  const Setup = gameType === 'jeopardy' ? TeamSetup : PlayerSetup;
  return <Setup gameType={gameType} teamLimit={teamLimit} previousTeams={previousTeams} onStart={startGame} />;
}

/** Resumes the game of `gameType` that is in progress, or else sets one up. */
export function GameScreen({ gameType }: { gameType: GameType }): ReactElement {
  const { data: overview, hasError, reload } = useGameOverview({ isRefreshedByGames: false });
  if (overview) return <LoadedGameScreen gameType={gameType} overview={overview} />;
  return (
    <SetupLayout gameType={gameType}>
      {hasError ? <ErrorMessage onRetry={reload} /> : <Skeleton shape="row" height={56} count={4} />}
    </SetupLayout>
  );
}
