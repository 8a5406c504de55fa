import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../../constants/theme';
import { useBookTitle } from '../../../hooks/useBookTitle';
import { findOpenClue, getChoiceLetter, getClueStatus, type OpenClue } from '../../../rules/games/quiz';
import type { QuizColumn, QuizGame } from '../../../types/games';
import { useTvMetrics } from '../../tv/TvSurface';
import { TvText } from '../../tv/TvText';
import { Avatar } from '../../ui/Avatar';
import { GameTvFrame, type GameTvProps } from '../GameTvFrame';
import { TvRevealCard } from '../RevealCard';
import { TvChoices } from '../TvChoices';
import { ClueCard } from './ClueCard';
import { cellStyles } from './QuizBoard';

type QuizTvProps = GameTvProps<QuizGame>;

function TvColumn({ game, teams, column }: QuizTvProps & { column: QuizColumn }): ReactElement {
  const { scale } = useTvMetrics();
  const bookTitle = useBookTitle(column.bookId);
  return (
    <View style={[styles.fill, { gap: 12 * scale }]}>
      <View style={[styles.centered, { height: 160 * scale }]}>
        <TvText variant="heading" fontSize={32} align="center" role="heading">
          {column.title}
        </TvText>
        <TvText fontSize={24} color={colors.nightSecondaryText}>
          {bookTitle}
        </TvText>
      </View>
      {column.clues.map(({ key, value }) => {
        const { isResolved, winningTeamIndex } = getClueStatus(game, key);
        return (
          <View key={key} style={[cellStyles.cell, isResolved ? cellStyles.resolved : cellStyles.open]}>
            {winningTeamIndex !== null && <Avatar member={teams[winningTeamIndex].avatars[0]} size={72 * scale} />}
            {!isResolved && (
              <TvText variant="display" fontSize={60} color={colors.gold}>
                {value}
              </TvText>
            )}
          </View>
        );
      })}
    </View>
  );
}

function TvClue({
  openClue: { column, clue, isResolved },
  areChoicesShown,
}: {
  openClue: OpenClue;
  areChoicesShown: boolean;
}): ReactElement {
  const { t } = useTranslation('games');
  const { scale } = useTvMetrics();
  const book = useBookTitle(column.bookId);
  if (isResolved) return <TvRevealCard question={clue.prompt} answer={clue.answer} verseRef={clue.verseRef} />;
  const choices = clue.choices.map((text, index) => ({
    text,
    letter: getChoiceLetter(index),
    backgroundColor: colors.night,
  }));
  return (
    <ClueCard style={{ gap: 24 * scale, paddingHorizontal: 32 * scale }}>
      <TvText variant="overline" fontSize={34} color={colors.gold} align="center">
        {t('quiz.categoryWithValue', { category: column.title, book, value: clue.value })}
      </TvText>
      <TvText variant="display" fontSize={areChoicesShown ? 68 : 88} align="center" testID="quiz-prompt">
        {clue.prompt}
      </TvText>
      {areChoicesShown && <TvChoices choices={choices} />}
    </ClueCard>
  );
}

/** The audience's view, which renders an answer only once its clue is resolved. */
export function QuizTv(props: QuizTvProps): ReactElement {
  const { game } = props;
  const { scale } = useTvMetrics();
  const openClue = findOpenClue(game);
  return (
    <GameTvFrame {...props}>
      {openClue ? (
        <TvClue openClue={openClue} areChoicesShown={game.areChoicesShown} />
      ) : (
        <View testID="tv-board" style={[styles.fill, styles.row, { gap: 12 * scale }]}>
          {game.columns.map((column, index) => (
            <TvColumn key={index} {...props} column={column} />
          ))}
        </View>
      )}
    </GameTvFrame>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  centered: { alignItems: 'center', justifyContent: 'center' },
});
