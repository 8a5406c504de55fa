import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { memberColors } from '../../../constants/theme';
import { getCurrentRound } from '../../../rules/games/rounds';
import type { QuotationGame } from '../../../types/games';
import { TvText } from '../../tv/TvText';
import { GameTvFrame, type GameTvProps } from '../GameTvFrame';
import { TvRevealCard } from '../RevealCard';
import { TvChoices } from '../TvChoices';

export function QuotationTv(props: GameTvProps<QuotationGame>): ReactElement {
  const { t } = useTranslation('games');
  const { text, choices, answerIndex, chosenIndex, verseRef } = getCurrentRound(props.game);
  const quotedText = t('quotation.text', { text });
  return (
    <GameTvFrame {...props}>
      {chosenIndex === null ? (
        <>
          <TvText variant="scripture" fontSize={76} align="center">
            {quotedText}
          </TvText>
          <TvChoices choices={choices} backgroundColor={memberColors.violet} />
        </>
      ) : (
        <TvRevealCard question={quotedText} answer={choices[answerIndex]} verseRef={verseRef} />
      )}
    </GameTvFrame>
  );
}
