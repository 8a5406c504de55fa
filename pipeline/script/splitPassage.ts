// Splits a passage into lines at the cheapest set of break points (dynamic programming).

export const MAX_LINE_WORD_COUNT = 40;
const MIN_LINE_WORD_COUNT = 3;
const SHORT_LINE_WORD_COUNT = 7;
const COMFORTABLE_LINE_WORD_COUNT = 26;
// More would not fit the television at its minimum font size.
const MAX_POETRY_LINE_COUNT = 4;

const BREAK_COSTS = {
  sentence: 3,
  clause: 6,
  commaBeforeClause: 14,
  comma: 22,
  beforeClause: 60,
  beforePhrase: 120,
  other: 400,
};
const CLAUSE_START_PATTERN =
  /^(?:[“‘(]|(?:and|but|for|or|so|then|that|because|when|which|who|whom|until|lest|if|as)\b)/;
const PHRASE_START_PATTERN = /^(?:to|in|with|from|on|at|by|before|after)\b/;

/** `word` includes its trailing white space. */
function getBreakCost(word: string, nextWord: string, isPoetry: boolean): number {
  const isSentenceEnd = /[.!?][”’)]*\s$/.test(word);
  if (word.endsWith('\n')) return isSentenceEnd ? BREAK_COSTS.sentence : BREAK_COSTS.clause;
  if (isSentenceEnd) return isPoetry ? BREAK_COSTS.commaBeforeClause : BREAK_COSTS.sentence;
  if (/[;:)][”’]*\s$/.test(word)) return isPoetry ? BREAK_COSTS.comma : BREAK_COSTS.clause;

  const isClauseStart = CLAUSE_START_PATTERN.test(nextWord);
  if (/,[”’]*\s$/.test(word)) return isClauseStart ? BREAK_COSTS.commaBeforeClause : BREAK_COSTS.comma;
  if (isClauseStart) return BREAK_COSTS.beforeClause;
  return PHRASE_START_PATTERN.test(nextWord) ? BREAK_COSTS.beforePhrase : BREAK_COSTS.other;
}

function getLengthCost(line: string): number {
  // An em dash joins two spoken words without a space.
  const wordCount = line.split(/[\s—]+/).length;
  if (wordCount < MIN_LINE_WORD_COUNT || wordCount > MAX_LINE_WORD_COUNT) return Infinity;
  if (line.split('\n').length > MAX_POETRY_LINE_COUNT) return Infinity;
  const shortfall = Math.max(0, SHORT_LINE_WORD_COUNT - wordCount);
  const excess = Math.max(0, wordCount - COMFORTABLE_LINE_WORD_COUNT);
  // The last term prefers lines of even length among otherwise equal splits.
  return shortfall * 3 + excess ** 2 / 10 + wordCount ** 2 / 1000;
}

export function splitPassage(passage: string): string[] {
  const words = passage.match(/\S+\s?/g) ?? [];
  const poetryLineCount = passage.split('\n').length;
  if (words.length <= COMFORTABLE_LINE_WORD_COUNT && poetryLineCount <= MAX_POETRY_LINE_COUNT) return [passage];

  // bestSplits[n] is the cheapest split of the first n words.
  const bestSplits: { cost: number; lines: string[] }[] = [{ cost: 0, lines: [] }];
  for (let end = 1; end <= words.length; end++) {
    const breakCost = end < words.length ? getBreakCost(words[end - 1], words[end], poetryLineCount > 1) : 0;
    bestSplits[end] = { cost: Infinity, lines: [] };
    for (let start = Math.max(0, end - MAX_LINE_WORD_COUNT); start < end; start++) {
      const line = words.slice(start, end).join('').trimEnd();
      const cost = bestSplits[start].cost + getLengthCost(line) + breakCost;
      if (cost < bestSplits[end].cost) bestSplits[end] = { cost, lines: [...bestSplits[start].lines, line] };
    }
  }
  return bestSplits[words.length].lines;
}
