/** Slower than one adult reading aloud: it allows for children and for changes of reader. */
const WORDS_PER_MINUTE = 130;

export function countWords(text: string): number {
  return text.match(/\S+/g)?.length ?? 0;
}

/** Whole minutes that a family takes to read `lines` aloud: at least 1 unless `lines` has no words. */
export function computeReadAloudMinutes(lines: readonly { text: string }[]): number {
  const wordCount = lines.reduce((sum, line) => sum + countWords(line.text), 0);
  return wordCount === 0 ? 0 : Math.max(1, Math.round(wordCount / WORDS_PER_MINUTE));
}
