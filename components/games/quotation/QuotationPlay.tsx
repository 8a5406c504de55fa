import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAudienceView } from '../../../hooks/useAudienceView';
import { useServices } from '../../../providers/ServicesContext';
import { chooseSpeaker } from '../../../rules/games/quotation';
import { getCurrentRound, getRoundTeamIndex } from '../../../rules/games/rounds';
import type { QuotationGame } from '../../../types/games';
import { AppText } from '../../ui/AppText';
import { NextRoundButton } from '../GameButton';
import type { PlayViewProps } from '../GameSession';
import { PlayFrame } from '../PlayFrame';
import { PlayLayout } from '../PlayLayout';
import { Prompt } from '../Prompt';
import { RevealCard } from '../RevealCard';
import { Scoreboard } from '../Scoreboard';
import { Confetti } from '../victory/Confetti';
import { QuotationQuestion } from './QuotationQuestion';
import { QuotationTv } from './QuotationTv';

export function QuotationPlay(props: PlayViewProps<QuotationGame>): ReactElement {
  const { game, teams, updateGame, endGame } = props;
  const { t } = useTranslation('games');
  const { playHaptic } = useServices();
  const round = getCurrentRound(game);
  const teamIndex = getRoundTeamIndex(game);
  const isAnswered = round.chosenIndex !== null;

  function getPrompt(): string {
    if (isAnswered) return t(round.chosenIndex === round.answerIndex ? 'quotation.right' : 'quotation.wrong');
    return teams.length > 1 ? t('play.turn', { name: teams[teamIndex].name }) : t('quotation.question');
  }

  function handleChoice(chosenIndex: number): void {
    playHaptic(chosenIndex === round.answerIndex ? 'success' : 'light');
    updateGame((current) => chooseSpeaker(current, chosenIndex));
  }

  const prompt = getPrompt();
  useAudienceView(<QuotationTv game={game} teams={teams} activeTeamIndex={teamIndex} prompt={prompt} />);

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
              <Prompt text={prompt} />
            </>
          }
        >
          {isAnswered ? (
            <RevealCard answer={round.choices[round.answerIndex]} verseRef={round.verseRef}>
              <AppText variant="overline">{t('quotation.speaker')}</AppText>
            </RevealCard>
          ) : (
            <QuotationQuestion round={round} onChoose={handleChoice} />
          )}
        </PlayLayout>
      </PlayFrame>
      {round.chosenIndex === round.answerIndex && <Confetti />}
    </>
  );
}
