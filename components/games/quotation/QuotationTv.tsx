import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SPEAKER_CHOICE_COLORS } from '../../../constants/gameTheme';
import { colors } from '../../../constants/theme';
import { getCurrentRound } from '../../../rules/games/rounds';
import type { QuotationGame } from '../../../types/games';
import { useTvMetrics } from '../../tv/TvSurface';
import { TvText } from '../../tv/TvText';
import { GameTvFrame, type GameTvProps } from '../GameTvFrame';
import { TvRevealCard } from '../RevealCard';
import { TvChoices } from '../TvChoices';
import { SpeechBubble } from './SpeechBubble';

/** The character count that fits two lines at the larger font size. */
const MAX_LARGE_QUOTATION_LENGTH = 85;

export function QuotationTv(props: GameTvProps<QuotationGame>): ReactElement {
  const { t } = useTranslation('games');
  const { scale } = useTvMetrics();
  const { text, choices, answerIndex, chosenIndex, verseRef } = getCurrentRound(props.game);
  const quotedText = t('quotation.text', { text });
  return (
    <GameTvFrame {...props}>
      {chosenIndex === null ? (
        <View>
          <SpeechBubble scale={1.6 * scale} hasMedallion>
            <TvText
              variant="scripture"
              fontSize={text.length > MAX_LARGE_QUOTATION_LENGTH ? 50 : 68}
              color={colors.ink}
              align="center"
            >
              {quotedText}
            </TvText>
          </SpeechBubble>
          <TvChoices
            choices={choices.map((choice, index) => ({ text: choice, backgroundColor: SPEAKER_CHOICE_COLORS[index] }))}
          />
        </View>
      ) : (
        <TvRevealCard question={quotedText} answer={choices[answerIndex]} verseRef={verseRef} />
      )}
    </GameTvFrame>
  );
}
