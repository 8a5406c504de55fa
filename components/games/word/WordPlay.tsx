import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAudienceView } from '../../../hooks/useAudienceView';
import { useGameLayout } from '../../../hooks/useGameLayout';
import { useBestScore } from '../../../hooks/useGameQueries';
import { useRoundTimer } from '../../../hooks/useRoundTimer';
import { computeScores } from '../../../rules/games/catalog';
import { getCurrentRound, getRoundTeamIndex } from '../../../rules/games/rounds';
import {
  deductTime,
  findCurrentPuzzle,
  getRemainingSeconds,
  hasRoundStarted,
  listFoundWords,
  listMissedWords,
  scoreWordRound,
} from '../../../rules/games/word';
import type { WordGame } from '../../../types/games';
import { GameButton, NextRoundButton } from '../GameButton';
import type { PlayViewProps } from '../GameSession';
import { PlayFrame } from '../PlayFrame';
import { PlayLayout } from '../PlayLayout';
import { Scoreboard } from '../Scoreboard';
import { Intermission, type IntermissionProps } from './Intermission';
import { PuzzleBoard } from './PuzzleBoard';
import { SunTimer } from './SunTimer';
import { IntermissionTv } from './WordTv';

function RunningTimer({
  onElapse,
  onBackground,
}: {
  onElapse: (elapsedMs: number) => void;
  onBackground: () => void;
}): null {
  useRoundTimer(onElapse, onBackground);
  return null;
}

function WordRoundView(props: PlayViewProps<WordGame>): ReactElement {
  const { game, teams, updateGame, endGame } = props;
  const { t } = useTranslation('games');
  const { pieceScale } = useGameLayout();
  const bestScore = useBestScore('word');
  const [isPaused, setIsPaused] = useState(true);
  const round = getCurrentRound(game);
  const teamIndex = getRoundTeamIndex(game);
  const puzzle = findCurrentPuzzle(round);
  const isRunning = puzzle !== null && !isPaused;
  const pauseRound = (): void => setIsPaused(true);

  function describeIntermission(): IntermissionProps {
    if (!puzzle) {
      const foundWords = listFoundWords(round);
      const isNewBest =
        bestScore > 0 && scoreWordRound(round) > Math.max(bestScore, ...computeScores(game).slice(0, teamIndex));
      const endTitle = t(round.remainingMs > 0 ? 'word.outOfWords' : 'word.timeUp');
      const message = t('word.found', { count: foundWords.length });
      return {
        title: isNewBest ? t('word.newBest') : endTitle,
        message,
        foundWords,
        missedWords: listMissedWords(round),
      };
    }
    if (hasRoundStarted(round)) {
      return { title: t('word.paused'), message: t('word.pausedMessage', { count: getRemainingSeconds(round) }) };
    }
    const { name, avatars } = teams[teamIndex];
    const title = teams.length > 1 ? t('play.turn', { name }) : t('word.readyTitle');
    return { title, avatars, message: t('word.ready', { count: bestScore }) };
  }

  const intermission = describeIntermission();
  useAudienceView(
    isRunning ? null : (
      <IntermissionTv game={game} teams={teams} activeTeamIndex={teamIndex} intermission={intermission} />
    ),
  );

  const startButton = (
    <GameButton
      autoFocus
      icon="play"
      label={t(hasRoundStarted(round) ? 'word.resume' : 'word.go')}
      onPress={() => setIsPaused(false)}
    />
  );
  // A player can still be typing when the round ends, and Enter must not skip its summary.
  const nextButton = <NextRoundButton {...props} autoFocus={false} label={t('word.nextPlayer')} />;
  return (
    <PlayFrame
      game={game}
      phaseKey={`${isRunning}`}
      onEnd={endGame}
      onPause={isRunning ? pauseRound : undefined}
      actions={puzzle ? isPaused && startButton : nextButton}
    >
      {isRunning && (
        <RunningTimer
          onElapse={(elapsedMs) => updateGame((current) => deductTime(current, elapsedMs))}
          onBackground={pauseRound}
        />
      )}
      <PlayLayout
        status={
          <>
            <Scoreboard game={game} teams={teams} activeTeamIndex={teamIndex} />
            <SunTimer round={round} scale={pieceScale} />
          </>
        }
      >
        {isRunning ? <PuzzleBoard {...props} puzzle={puzzle} /> : <Intermission {...intermission} />}
      </PlayLayout>
    </PlayFrame>
  );
}

/** Each round mounts anew, so that it waits for its player. */
export function WordPlay(props: PlayViewProps<WordGame>): ReactElement {
  return <WordRoundView key={props.game.roundIndex} {...props} />;
}
