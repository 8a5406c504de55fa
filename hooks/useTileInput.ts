import { useState } from 'react';
import { matchTiles } from '../rules/games/word';
import type { WordPuzzle } from '../types/games';

interface TileInput {
  /** Indexes into the scramble, in the order placed. Those placed by hints come first. */
  placedIndexes: number[];
  text: string;
  toggleTile: (tileIndex: number) => void;
  removeLastTile: () => void;
  setText: (text: string) => void;
}

/** The tiles that the player has placed, by tapping or typing. Calls `onComplete` when the last one is placed. */
export function useTileInput(
  { key, scramble, answers }: WordPuzzle,
  hintCount: number,
  onComplete: (word: string) => void,
): TileInput {
  // A new puzzle or hint discards the player's tiles without a remount, which would drop the keyboard focus.
  const inputKey = `${key} ${hintCount}`;
  const [input, setInput] = useState<{ inputKey: string; indexes: number[] } | null>(null);
  const hintedIndexes = matchTiles(scramble, answers[0].slice(0, hintCount));
  const placedIndexes = input?.inputKey === inputKey ? input.indexes : hintedIndexes;
  const joinTileLetters = (indexes: readonly number[]): string => indexes.map((index) => scramble[index]).join('');

  function placeTiles(indexes: readonly number[]): void {
    const nextIndexes = [...hintedIndexes, ...indexes.filter((index) => !hintedIndexes.includes(index))];
    setInput({ inputKey, indexes: nextIndexes });
    if (nextIndexes.length === scramble.length) onComplete(joinTileLetters(nextIndexes));
  }

  return {
    placedIndexes,
    text: joinTileLetters(placedIndexes),
    toggleTile: (tileIndex) =>
      placeTiles(
        placedIndexes.includes(tileIndex)
          ? placedIndexes.filter((index) => index !== tileIndex)
          : [...placedIndexes, tileIndex],
      ),
    removeLastTile: () => placeTiles(placedIndexes.slice(0, -1)),
    setText: (text) => placeTiles(matchTiles(scramble, text)),
  };
}
