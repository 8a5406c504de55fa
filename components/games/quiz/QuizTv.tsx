import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { gameColors } from '../../../constants/gameTheme';
import { applyAlpha, colors, radii } from '../../../constants/theme';
import type { TeamLabel } from '../../../hooks/useGameLabels';
import { useBookTitle, useVerse } from '../../../hooks/useVerse';
import {
  computeQuizScores,
  findOpenClue,
  getChoiceLetter,
  getClueStatus,
  type OpenClue,
} from '../../../rules/games/quiz';
import type { QuizClue, QuizColumn, QuizGame } from '../../../types/games';
import { useTvMetrics } from '../../tv/TvSurface';
import { TvText } from '../../tv/TvText';
import { Avatar } from '../../ui/Avatar';
import { GameTvFrame } from '../GameTvFrame';
import { cellStyles } from './QuizBoard';

interface QuizTvProps {
  game: QuizGame;
  teams: readonly TeamLabel[];
  activeTeamIndex: number | null;
  prompt: string;
}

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

function TvAnswer({ clue }: { clue: QuizClue }): ReactElement {
  const { scale } = useTvMetrics();
  const { reference, text } = useVerse(clue.verseRef);
  return (
    <View style={[styles.centered, styles.answer, { padding: 28 * scale, gap: 6 * scale }]}>
      <TvText variant="display" fontSize={60} color={colors.success} align="center" testID="quiz-answer">
        {clue.answer}
      </TvText>
      <TvText variant="scripture" fontSize={32} color={colors.ink} align="center" numberOfLines={4}>
        {text}
      </TvText>
      <TvText variant="strong" fontSize={28} color={colors.goldText}>
        {reference}
      </TvText>
    </View>
  );
}

function TvChoices({ choices }: { choices: readonly string[] }): ReactElement {
  const { scale } = useTvMetrics();
  return (
    <View style={[styles.choices, { gap: 20 * scale }]}>
      {choices.map((choice, index) => (
        <View key={index} testID="quiz-choice" style={[styles.choice, { gap: 24 * scale, padding: 20 * scale }]}>
          <TvText variant="display" fontSize={44} color={colors.gold}>
            {getChoiceLetter(index)}
          </TvText>
          <TvText variant="strong" fontSize={38} style={styles.fill}>
            {choice}
          </TvText>
        </View>
      ))}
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
  return (
    <View style={[styles.fill, styles.centered, { gap: 28 * scale }]}>
      <TvText variant="overline" fontSize={34} color={colors.gold} align="center">
        {t('quiz.categoryWithValue', { category: column.title, book, value: clue.value })}
      </TvText>
      <TvText variant="display" fontSize={isResolved || areChoicesShown ? 62 : 88} align="center" testID="quiz-prompt">
        {clue.prompt}
      </TvText>
      {isResolved ? <TvAnswer clue={clue} /> : areChoicesShown && <TvChoices choices={clue.choices} />}
    </View>
  );
}

function TvScores({ game, teams, activeTeamIndex }: QuizTvProps): ReactElement {
  const { scale } = useTvMetrics();
  const scores = computeQuizScores(game);
  return (
    <View style={[styles.row, styles.centered, { gap: 16 * scale }]}>
      {teams.map(({ name, avatars }, teamIndex) => {
        const isActive = teamIndex === activeTeamIndex;
        const color = isActive ? colors.ink : colors.nightText;
        return (
          <View
            key={name}
            style={[
              styles.team,
              isActive && styles.activeTeam,
              { gap: 12 * scale, padding: 8 * scale, paddingRight: 26 * scale },
            ]}
          >
            <Avatar member={avatars[0]} size={64 * scale} />
            <TvText variant="strong" fontSize={28} color={color}>
              {name}
            </TvText>
            <TvText variant="display" fontSize={44} color={color} testID="team-score">
              {scores[teamIndex]}
            </TvText>
          </View>
        );
      })}
    </View>
  );
}

/** The audience's view, which renders an answer only once its clue is resolved. */
export function QuizTv(props: QuizTvProps): ReactElement {
  const { game, prompt } = props;
  const { scale } = useTvMetrics();
  const openClue = findOpenClue(game);
  return (
    <GameTvFrame gameType="jeopardy">
      {openClue ? (
        <TvClue openClue={openClue} areChoicesShown={game.areChoicesShown} />
      ) : (
        <View testID="tv-board" style={[styles.fill, styles.row, { gap: 12 * scale }]}>
          {game.columns.map((column, index) => (
            <TvColumn key={index} {...props} column={column} />
          ))}
        </View>
      )}
      <TvText variant="heading" fontSize={40} align="center">
        {prompt}
      </TvText>
      <TvScores {...props} />
    </GameTvFrame>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  centered: { alignItems: 'center', justifyContent: 'center' },
  answer: { width: '90%', borderRadius: radii.lg, backgroundColor: colors.scriptPage },
  choices: { width: '100%', flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  choice: {
    width: '48%',
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.md,
    backgroundColor: gameColors.boardCell,
  },
  team: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.full,
    backgroundColor: applyAlpha(colors.nightText, 0.12),
  },
  activeTeam: { backgroundColor: colors.nightText },
});
