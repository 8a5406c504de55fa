import type { ChapterIndexEntry, WordPuzzle } from '../../types/games';
import { findMinBy, removeDuplicates, sortBy } from '../collections';
import { shuffleItems, type Random } from '../random';
import { MAX_TURN_TAKERS, rankItems, type DealContext, type Dealer } from './dealing';
import { LEVEL_STRENGTHS } from './teams';
import { ROUND_DURATION_MS } from './word';

const MIN_WORDS_PER_ROUND = 3;
const MAX_WORDS_PER_ROUND = 15;
const SHUFFLE_ATTEMPT_COUNT = 12;
const PROFANITY_PATTERN = /ANAL|ANUS|ARSE|ASS|CUM|DAMN|FAG|HELL|NAZI|NIG|PISS|RAPE|SEX|SHIT|TIT/;

function isPlayableWord(word: string): boolean {
  return /^[A-Z]{3,12}$/.test(word) && new Set(word).size > 1;
}

/** A word's item key is the word in uppercase, because the same name occurs in many chapters. */
function listWordOccurrences(entries: readonly ChapterIndexEntry[]): { key: string; entry: ChapterIndexEntry }[] {
  return entries.flatMap((entry) => entry.words.map((word) => ({ key: word.toUpperCase(), entry })));
}

function listDistinctWords<Word extends { key: string }>(occurrences: readonly Word[]): Word[] {
  return removeDuplicates(occurrences, ({ key }) => key).filter(({ key }) => isPlayableWord(key));
}

/** The least recently asked words, in a number that the teams can share equally. */
function chooseWords<Word extends { key: string }>(occurrences: readonly Word[], context: DealContext): Word[] {
  const words = listDistinctWords(rankItems(occurrences, context));
  const teamCount = context.teamLevels.length;
  return words.slice(0, teamCount * Math.min(MAX_WORDS_PER_ROUND, Math.floor(words.length / teamCount)));
}

function sortLetters(word: string): string {
  return [...word].sort().join('');
}

/** Reorders the letters of `answers[0]` so that they spell none of `answers`. */
export function scrambleWord(answers: readonly string[], random: Random): string {
  const [word] = answers;
  const shuffles = Array.from({ length: SHUFFLE_ATTEMPT_COUNT }, () => shuffleItems([...word], random).join(''));
  // The rotations guarantee a candidate that differs from `word`, whatever the shuffles gave.
  const rotations = [...word].map((_, index) => word.slice(index) + word.slice(0, index));
  return findMinBy([...shuffles, ...rotations], (candidate) =>
    [answers.includes(candidate), PROFANITY_PATTERN.test(candidate), candidate[0] === word[0]].map(Number),
  );
}

function createPuzzles(words: readonly { key: string; hint: string }[], context: DealContext): WordPuzzle[] {
  const listedWords = [...new Set(context.listedWords.map((word) => word.toUpperCase()))];
  const listedLetters = listedWords.map(sortLetters);
  return words.map(({ key, hint }) => {
    const letters = sortLetters(key);
    const answers = [key, ...listedWords.filter((word, index) => listedLetters[index] === letters && word !== key)];
    return { key, hint, answers, scramble: scrambleWord(answers, context.random) };
  });
}

export const wordDealer: Dealer = {
  computeTeamLimit(entries) {
    const wordCount = listDistinctWords(listWordOccurrences(entries)).length;
    return Math.min(MAX_TURN_TAKERS, Math.floor(wordCount / MIN_WORDS_PER_ROUND));
  },

  chooseChapters: (entries, context) => chooseWords(listWordOccurrences(entries), context).map(({ entry }) => entry),

  dealGame(chapters, context) {
    const { teamLevels } = context;
    const occurrences = chapters.flatMap(({ puzzleWords }) =>
      puzzleWords.map(({ word, hint }) => ({ key: word.toUpperCase(), hint })),
    );
    const puzzles = sortBy(createPuzzles(chooseWords(occurrences, context), context), ({ key }) => [key.length]);
    const puzzlesPerRound = puzzles.length / teamLevels.length;
    // The weakest readers get the shortest words.
    const teamIndexesByLevel = sortBy([...teamLevels.keys()], (index) => [LEVEL_STRENGTHS[teamLevels[index]]]);
    const rounds = teamLevels.map((_, teamIndex) => {
      const firstIndex = teamIndexesByLevel.indexOf(teamIndex) * puzzlesPerRound;
      return {
        puzzles: puzzles.slice(firstIndex, firstIndex + puzzlesPerRound),
        outcomes: [],
        hintCount: 0,
        remainingMs: ROUND_DURATION_MS,
      };
    });
    return { ...context.header, gameType: 'word', rounds, roundIndex: 0 };
  },
};
