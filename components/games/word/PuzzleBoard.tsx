import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { gameColors } from '../../../constants/gameTheme';
import { colors, radii, sizes, spacing } from '../../../constants/theme';
import { useAudienceView } from '../../../hooks/useAudienceView';
import { useGameLayout } from '../../../hooks/useGameLayout';
import { useTileInput } from '../../../hooks/useTileInput';
import { useServices } from '../../../providers/ServicesContext';
import { getCurrentRound, getRoundTeamIndex } from '../../../rules/games/rounds';
import { canTakeHint, skipWord, submitWord, takeHint } from '../../../rules/games/word';
import { clampValue } from '../../../rules/numbers';
import type { WordGame, WordPuzzle } from '../../../types/games';
import { AppText } from '../../ui/AppText';
import { IconButton } from '../../ui/IconButton';
import { Entrance } from '../../ui/motion';
import { Touchable } from '../../ui/Touchable';
import { GameButton } from '../GameButton';
import type { PlayViewProps } from '../GameSession';
import { Prompt } from '../Prompt';
import { AnswerSlots } from './AnswerSlots';
import { ClayTile, EmptySlot } from './ClayTile';
import { PuzzleTv } from './WordTv';

const TILE_SIZE = 56;
const PORTRAIT_TABLET_TILE_SIZE = 112;

interface PuzzleBoardProps extends PlayViewProps<WordGame> {
  puzzle: WordPuzzle;
}

export function PuzzleBoard({ game, teams, puzzle, updateGame }: PuzzleBoardProps): ReactElement {
  const { t } = useTranslation('games');
  const { playHaptic } = useServices();
  const { pieceScale, width, gutter, isShort, isTablet, isWide } = useGameLayout();
  const round = getCurrentRound(game);
  const inputRef = useRef<TextInput>(null);
  const { placedIndexes, text, toggleTile, removeLastTile, setText } = useTileInput(puzzle, round.hintCount, (word) => {
    playHaptic(puzzle.answers.includes(word) ? 'success' : 'light');
    updateGame((current) => submitWord(current, word));
  });

  const letters = [...puzzle.scramble];
  const isWrong = text.length === letters.length;
  const maxTileSize = isTablet && !isWide ? PORTRAIT_TABLET_TILE_SIZE : TILE_SIZE * pieceScale;
  const singleRowTileSize = (width - 2 * gutter) / letters.length - spacing.sm;
  const tileSize = isShort ? sizes.touchTarget : clampValue(singleRowTileSize, sizes.touchTarget, maxTileSize);
  const slotSize = Math.min(tileSize, (width - 2 * (gutter + spacing.sm)) / letters.length - spacing.xs);
  const gap = isShort ? spacing.sm : spacing.md * pieceScale;

  function getPrompt(): string {
    const outcome = round.outcomes.at(-1);
    if (isWrong) return t('word.wrong');
    return outcome ? t(outcome.points > 0 ? 'word.solved' : 'word.skipped', outcome) : t('word.unscramble');
  }

  /** Returns the focus to the input after a tap, so that tiles and keys can be mixed. */
  function runAndRefocus(action: () => void): void {
    action();
    inputRef.current?.focus();
  }

  const prompt = getPrompt();
  useAudienceView(
    <PuzzleTv
      game={game}
      teams={teams}
      activeTeamIndex={getRoundTeamIndex(game)}
      prompt={prompt}
      puzzle={puzzle}
      placedText={text}
      placedIndexes={placedIndexes}
    />,
  );

  return (
    <View style={[styles.board, { gap }]}>
      <Entrance key={`${puzzle.key} ${isWrong}`} effect="zoom">
        <Prompt text={prompt} announcement={`${prompt}\n${puzzle.hint}`} color={colors.gold} />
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
        <AnswerSlots text={text} hintCount={round.hintCount} slotCount={letters.length} slotSize={slotSize}>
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
            blurOnSubmit={false}
            style={styles.input}
          />
        </AnswerSlots>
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
  clueCard: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: 900,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.lg,
    backgroundColor: colors.scriptPage,
  },
  input: { position: 'absolute', inset: 0, opacity: 0 },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
});
