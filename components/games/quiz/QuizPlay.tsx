import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAudienceView } from '../../../hooks/useAudienceView';
import { useServices } from '../../../providers/ServicesContext';
import {
  closeClue,
  countRemainingClues,
  findOpenClue,
  getActiveTeamIndex,
  markAnswer,
  selectClue,
  showChoices,
  undoLastStep,
} from '../../../rules/games/quiz';
import type { QuizGame, QuizMark } from '../../../types/games';
import { IconButton } from '../../ui/IconButton';
import { GameButton } from '../GameButton';
import type { PlayViewProps } from '../GameSession';
import { PlayFrame } from '../PlayFrame';
import { PlayLayout } from '../PlayLayout';
import { Prompt } from '../Prompt';
import { Scoreboard } from '../Scoreboard';
import { Confetti } from '../victory/Confetti';
import { CluePanel } from './CluePanel';
import { QuizBoard } from './QuizBoard';
import { QuizTv } from './QuizTv';

export function QuizPlay({ game, teams, updateGame, endGame }: PlayViewProps<QuizGame>): ReactElement {
  const { t } = useTranslation('games');
  const { playHaptic } = useServices();
  const openClue = findOpenClue(game);
  const remainingCount = countRemainingClues(game);
  const activeTeamIndex = openClue?.isResolved ? openClue.winningTeamIndex : getActiveTeamIndex(game);

  function getPrompt(): string {
    if (activeTeamIndex === null) return t('quiz.nobodyScored');
    const team = teams[activeTeamIndex].name;
    if (!openClue) return t('quiz.pick', { team });
    if (openClue.isResolved) return t('quiz.scored', { team, value: openClue.clue.value });
    return t(openClue.wrongTeamIndexes.length > 0 ? 'quiz.secondTry' : 'quiz.answering', { team });
  }

  function handleVerdict(verdict: QuizMark['verdict']): void {
    playHaptic(verdict === 'right' ? 'success' : 'light');
    updateGame((current) => markAnswer(current, verdict));
  }

  const prompt = getPrompt();
  useAudienceView(<QuizTv game={game} teams={teams} activeTeamIndex={activeTeamIndex} prompt={prompt} />);

  const undoButton = (
    <IconButton variant="night" icon="arrow-undo" label={t('quiz.undo')} onPress={() => updateGame(undoLastStep)} />
  );
  const verdictButtons = (
    <>
      <GameButton tone="wrong" icon="close" label={t('quiz.wrong')} onPress={() => handleVerdict('wrong')} />
      <GameButton tone="right" icon="checkmark" label={t('quiz.right')} onPress={() => handleVerdict('right')} />
    </>
  );
  const continueButton =
    remainingCount > 0 ? (
      <GameButton autoFocus icon="grid" label={t('quiz.toBoard')} onPress={() => updateGame(closeClue)} />
    ) : (
      <GameButton autoFocus icon="trophy" label={t('play.finish')} onPress={endGame} />
    );

  return (
    <>
      <PlayFrame
        game={game}
        phaseKey={`${game.openClueKey} ${game.marks.length} ${game.areChoicesShown}`}
        subtitle={t('quiz.remaining', { count: remainingCount })}
        onEnd={endGame}
        actions={
          openClue ? (
            <>
              {undoButton}
              {openClue.isResolved ? continueButton : verdictButtons}
            </>
          ) : (
            game.marks.length > 0 && (
              <GameButton
                tone="quiet"
                isCompact
                icon="arrow-undo"
                label={t('quiz.undo')}
                onPress={() => updateGame(undoLastStep)}
              />
            )
          )
        }
      >
        <PlayLayout
          status={
            <>
              <Scoreboard game={game} teams={teams} activeTeamIndex={activeTeamIndex} />
              <Prompt text={prompt} />
            </>
          }
        >
          {openClue ? (
            <CluePanel
              openClue={openClue}
              areChoicesShown={game.areChoicesShown}
              onShowChoices={() => updateGame(showChoices)}
              onPass={() => handleVerdict('pass')}
            />
          ) : (
            <QuizBoard
              game={game}
              teams={teams}
              onSelect={(clueKey) => updateGame((current) => selectClue(current, clueKey))}
            />
          )}
        </PlayLayout>
      </PlayFrame>
      {openClue?.isResolved && activeTeamIndex !== null && <Confetti />}
    </>
  );
}
