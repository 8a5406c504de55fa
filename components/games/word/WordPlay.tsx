import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRoundTimer } from '../../../hooks/useRoundTimer';
import { getCurrentRound, getRoundTeamIndex } from '../../../rules/games/rounds';
import {
  deductTime,
  findCurrentPuzzle,
  getRemainingSeconds,
  hasRoundStarted,
  listFoundWords,
  listMissedWords,
} from '../../../rules/games/word';
import type { WordGame } from '../../../types/games';
import { IconButton } from '../../ui/IconButton';
import { GameButton, NextRoundButton } from '../GameButton';
import type { PlayViewProps } from '../GameSession';
import { PlayFrame } from '../PlayFrame';
import { PlayLayout } from '../PlayLayout';
import { Scoreboard } from '../Scoreboard';
import { Intermission } from './Intermission';
import { PuzzleBoard } from './PuzzleBoard';
import { SunTimer } from './SunTimer';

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
  const [isPaused, setIsPaused] = useState(true);
  const round = getCurrentRound(game);
  const teamIndex = getRoundTeamIndex(game);
  const puzzle = findCurrentPuzzle(round);
  const isRunning = puzzle !== null && !isPaused;
  const pauseRound = (): void => setIsPaused(true);

  function renderPhase(): ReactElement {
    if (isRunning) return <PuzzleBoard round={round} puzzle={puzzle} updateGame={updateGame} />;
    if (!puzzle) {
      const foundWords = listFoundWords(round);
      return (
        <Intermission
          title={t(round.remainingMs > 0 ? 'word.outOfWords' : 'word.timeUp')}
          message={t('word.found', { count: foundWords.length })}
          foundWords={foundWords}
          missedWords={listMissedWords(round)}
        />
      );
    }
    return hasRoundStarted(round) ? (
      <Intermission title={t('word.paused')} message={t('word.pausedMessage', { count: getRemainingSeconds(round) })} />
    ) : (
      <Intermission
        title={t('play.turn', { name: teams[teamIndex].name })}
        message={t('word.ready')}
        avatars={teams[teamIndex].avatars}
      />
    );
  }

  const startButton = (
    <GameButton
      icon="play"
      label={t(hasRoundStarted(round) ? 'word.resume' : 'word.go')}
      onPress={() => setIsPaused(false)}
    />
  );
  return (
    <PlayFrame
      game={game}
      phaseKey={`${isRunning}`}
      onEnd={endGame}
      onInterrupt={pauseRound}
      headerControls={
        isRunning && <IconButton variant="night" icon="pause" label={t('word.pause')} onPress={pauseRound} />
      }
      actions={puzzle ? isPaused && startButton : <NextRoundButton {...props} label={t('word.nextPlayer')} />}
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
            <SunTimer round={round} />
          </>
        }
      >
        {renderPhase()}
      </PlayLayout>
    </PlayFrame>
  );
}

/** Each round mounts anew, so that it waits for its player. */
export function WordPlay(props: PlayViewProps<WordGame>): ReactElement {
  return <WordRoundView key={props.game.roundIndex} {...props} />;
}
