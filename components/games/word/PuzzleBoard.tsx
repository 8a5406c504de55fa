import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { gameColors } from '../../../constants/gameTheme';
import { colors, radii, sizes, spacing } from '../../../constants/theme';
import { useGameLayout } from '../../../hooks/useGameLayout';
import { useTileInput } from '../../../hooks/useTileInput';
import { useServices } from '../../../providers/ServicesContext';
import { canTakeHint, skipWord, submitWord, takeHint } from '../../../rules/games/word';
import type { WordGame, WordPuzzle, WordRound } from '../../../types/games';
import { AppText } from '../../ui/AppText';
import { IconButton } from '../../ui/IconButton';
import { Entrance } from '../../ui/motion';
import { Touchable } from '../../ui/Touchable';
import { GameButton } from '../GameButton';
import { Prompt } from '../Prompt';
import { ClayTile } from './ClayTile';

const TILE_SIZE = 56;

function EmptySlot({ size, isNext }: { size: number; isNext?: boolean }): ReactElement {
  return (
    <View style={[styles.slot, { width: size, height: size, borderRadius: size * 0.18 }, isNext && styles.nextSlot]} />
  );
}

interface PuzzleBoardProps {
  round: WordRound;
  puzzle: WordPuzzle;
  updateGame: (update: (game: WordGame) => WordGame) => void;
}

export function PuzzleBoard({ round, puzzle, updateGame }: PuzzleBoardProps): ReactElement {
  const { t } = useTranslation('games');
  const { playHaptic } = useServices();
  const { pieceScale, width, gutter, isShort } = useGameLayout();
  const inputRef = useRef<TextInput>(null);
  const { placedIndexes, text, toggleTile, removeLastTile, setText } = useTileInput(puzzle, round.hintCount, (word) => {
    playHaptic(puzzle.answers.includes(word) ? 'success' : 'light');
    updateGame((game) => submitWord(game, word));
  });

  const letters = [...puzzle.scramble];
  const isWrong = text.length === letters.length;
  const tileSize = isShort ? sizes.touchTarget : TILE_SIZE * pieceScale;
  const slotSize = Math.min(tileSize, (width - 2 * (gutter + spacing.sm)) / letters.length - spacing.xs);
  const gap = isShort ? spacing.sm : spacing.md * pieceScale;

  function getFeedback(): string {
    const outcome = round.outcomes.at(-1);
    if (isWrong) return t('word.wrong');
    return outcome ? t(outcome.points > 0 ? 'word.solved' : 'word.skipped', outcome) : ' ';
  }

  /** Returns the focus to the input after a tap, so that tiles and keys can be mixed. */
  function runAndRefocus(action: () => void): void {
    action();
    inputRef.current?.focus();
  }

  return (
    <View style={[styles.board, { gap }]}>
      <Entrance key={`${puzzle.key} ${isWrong}`} effect="zoom">
        <Prompt text={getFeedback()} color={colors.gold} />
      </Entrance>
      <View style={[styles.clueCard, { gap, paddingVertical: gap }]}>
        <AppText
          variant="title"
          color={gameColors.clayText}
          align="center"
          testID="word-clue"
          style={{ fontSize: 21 * pieceScale }}
        >
          {puzzle.hint}
        </AppText>
        <View style={styles.slots}>
          {letters.map((_, index) =>
            index < text.length ? (
              <ClayTile
                key={index}
                text={text[index]}
                height={slotSize}
                backgroundColor={index < round.hintCount ? colors.gold : gameColors.clay}
              />
            ) : (
              <EmptySlot key={index} size={slotSize} isNext={index === text.length} />
            ),
          )}
          {/* React Native delivers hardware keys only to a focused input, so an invisible one covers the slots. */}
          <TextInput
            ref={inputRef}
            aria-label={t('word.answer')}
            value={text}
            onChangeText={setText}
            autoFocus
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
            spellCheck={false}
            caretHidden
            contextMenuHidden
            showSoftInputOnFocus={false}
            submitBehavior="submit"
            style={styles.input}
          />
        </View>
      </View>
      <View style={styles.row}>
        {letters.map((letter, index) => {
          const isPlaced = placedIndexes.includes(index);
          return (
            <Touchable
              key={`${puzzle.key} ${index}`}
              aria-label={t(isPlaced ? 'word.placedLetter' : 'word.letter', { letter })}
              onPress={() => runAndRefocus(() => toggleTile(index))}
            >
              {isPlaced ? <EmptySlot size={tileSize} /> : <ClayTile text={letter} height={tileSize} />}
            </Touchable>
          );
        })}
      </View>
      <View style={styles.row}>
        <GameButton
          tone="quiet"
          isCompact
          icon="bulb"
          label={t('word.hint')}
          disabled={!canTakeHint(round)}
          onPress={() => runAndRefocus(() => updateGame(takeHint))}
        />
        <GameButton
          tone="quiet"
          isCompact
          icon="play-skip-forward"
          label={t('word.skip')}
          onPress={() => runAndRefocus(() => updateGame(skipWord))}
        />
        {isWrong ? (
          <IconButton icon="refresh" label={t('word.clear')} onPress={() => runAndRefocus(() => setText(''))} />
        ) : (
          <IconButton
            variant="night"
            icon="backspace"
            label={t('word.deleteLetter')}
            allowRepeat
            onPress={() => runAndRefocus(removeLastTile)}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  board: { justifyContent: 'center' },
  slots: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
  },
  clueCard: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: 900,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.lg,
    backgroundColor: colors.scriptPage,
  },
  slot: { borderWidth: 2, borderStyle: 'dashed', borderColor: gameColors.clayEdge },
  nextSlot: { borderWidth: 3, borderStyle: 'solid', borderColor: colors.ember },
  input: { position: 'absolute', inset: 0, opacity: 0 },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
});
