import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { gameColors } from '../../../constants/gameTheme';
import { applyAlpha, colors, radii, sizes, spacing } from '../../../constants/theme';
import { useBookTitle } from '../../../hooks/useBookTitle';
import type { TeamLabel } from '../../../hooks/useGameLabels';
import { useGameLayout } from '../../../hooks/useGameLayout';
import { getClueStatus } from '../../../rules/games/quiz';
import type { QuizClue, QuizColumn, QuizGame } from '../../../types/games';
import { AppText } from '../../ui/AppText';
import { Avatar } from '../../ui/Avatar';
import { Touchable } from '../../ui/Touchable';

interface QuizBoardProps {
  game: QuizGame;
  teams: readonly TeamLabel[];
  onSelect: (clueKey: string) => void;
}

/** A column on a tablet. On a phone it is a row, so that its title has the screen's width and its cells stay tappable. */
function Category({ column, game, teams, onSelect }: QuizBoardProps & { column: QuizColumn }): ReactElement {
  const { t } = useTranslation('games');
  const { isTablet, isShort, isLargeText, textScale, pieceScale } = useGameLayout();
  const bookTitle = useBookTitle(column.bookId);
  const isColumn = isTablet && !isLargeText;
  const rowHeadingStyle = isShort ? styles.sideHeading : styles.topHeading;

  function renderCell({ key, value }: QuizClue): ReactElement {
    const category = column.title;
    const { isResolved, winningTeamIndex } = getClueStatus(game, key);
    if (isResolved) {
      const winner = winningTeamIndex === null ? null : teams[winningTeamIndex];
      const label = winner
        ? t('quiz.cellWon', { category, value, team: winner.name })
        : t('quiz.cellMissed', { category, value });
      return (
        <View
          key={key}
          accessible
          role="img"
          aria-label={label}
          style={[cellStyles.cell, cellStyles.resolved, styles.target]}
        >
          {winner && <Avatar member={winner.avatars[0]} size={32 * pieceScale} />}
        </View>
      );
    }
    return (
      <Touchable
        key={key}
        feedback="highlight"
        aria-label={t('quiz.cell', { category, value })}
        onPress={() => onSelect(key)}
        style={[cellStyles.cell, cellStyles.open, styles.target]}
      >
        <AppText variant="title" color={colors.gold} maxScale={1.25} style={{ fontSize: isTablet ? 38 : 20 }}>
          {value}
        </AppText>
      </Touchable>
    );
  }

  return (
    <View style={[styles.category, isColumn && styles.column, isShort && styles.row]}>
      <View
        style={isColumn ? [styles.columnHeading, { height: 96 * textScale * Math.max(1, textScale) }] : rowHeadingStyle}
      >
        <AppText
          variant={isColumn ? 'heading' : 'label'}
          color={colors.nightText}
          align={isColumn ? 'center' : 'left'}
          role="heading"
          aria-level={2}
          style={styles.title}
        >
          {column.title}
        </AppText>
        <AppText variant="caption" color={colors.nightSecondaryText}>
          {bookTitle}
        </AppText>
      </View>
      <View style={[styles.cells, !isColumn && styles.row]}>{column.clues.map(renderCell)}</View>
    </View>
  );
}

export function QuizBoard(props: QuizBoardProps): ReactElement {
  const { isTablet, isLargeText } = useGameLayout();
  return (
    <View style={[styles.cells, isTablet && !isLargeText && styles.row]}>
      {props.game.columns.map((column, index) => (
        <Category key={index} {...props} column={column} />
      ))}
    </View>
  );
}

export const cellStyles = StyleSheet.create({
  cell: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radii.sm },
  open: { backgroundColor: gameColors.boardCell, borderBottomWidth: 4, borderColor: gameColors.boardCellEdge },
  resolved: { backgroundColor: applyAlpha(colors.nightText, 0.07) },
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  target: { minHeight: sizes.touchTarget },
  category: { flexGrow: 1, gap: spacing.xs },
  column: { flexBasis: 0, gap: spacing.sm },
  cells: { flexGrow: 1, gap: spacing.sm - 2 },
  title: { maxWidth: '100%' },
  topHeading: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: spacing.sm },
  sideHeading: { width: '38%', justifyContent: 'center' },
  columnHeading: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.sm,
    borderWidth: 1.5,
    borderColor: colors.gold,
  },
});
