import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../../providers/ServicesContext';
import { chooseSpeaker } from '../../../rules/games/quotation';
import { getCurrentRound, getRoundTeamIndex } from '../../../rules/games/rounds';
import type { QuotationGame } from '../../../types/games';
import { NextRoundButton } from '../GameButton';
import type { PlayViewProps } from '../GameSession';
import { PlayFrame } from '../PlayFrame';
import { PlayLayout } from '../PlayLayout';
import { Prompt } from '../Prompt';
import { Scoreboard } from '../Scoreboard';
import { Confetti } from '../victory/Confetti';
import { QuotationQuestion } from './QuotationQuestion';
import { QuotationReveal } from './QuotationReveal';

export function QuotationPlay(props: PlayViewProps<QuotationGame>): ReactElement {
  const { game, teams, updateGame, endGame } = props;
  const { t } = useTranslation('games');
  const { playHaptic } = useServices();
  const round = getCurrentRound(game);
  const teamIndex = getRoundTeamIndex(game);
  const isAnswered = round.chosenIndex !== null;

  function handleChoice(chosenIndex: number): void {
    playHaptic(chosenIndex === round.answerIndex ? 'success' : 'light');
    updateGame((current) => chooseSpeaker(current, chosenIndex));
  }

  return (
    <>
      <PlayFrame
        game={game}
        phaseKey={`${game.roundIndex} ${isAnswered}`}
        onEnd={endGame}
        actions={isAnswered && <NextRoundButton {...props} />}
      >
        <PlayLayout
          status={
            <>
              <Scoreboard game={game} teams={teams} activeTeamIndex={teamIndex} />
              {!isAnswered && teams.length > 1 && <Prompt text={t('play.turn', { name: teams[teamIndex].name })} />}
            </>
          }
        >
          {isAnswered ? <QuotationReveal round={round} /> : <QuotationQuestion round={round} onChoose={handleChoice} />}
        </PlayLayout>
      </PlayFrame>
      {round.chosenIndex === round.answerIndex && <Confetti />}
    </>
  );
}
