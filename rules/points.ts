export const POINTS_PER_LINE = 1;
export const POINTS_PER_CHAPTER = 10;
export const POINTS_PER_QUIZ_WIN = 25;

/** A member's points for a completed chapter in which they read `lineCount` lines. */
export function computeChapterPoints(lineCount: number): number {
  return lineCount === 0 ? 0 : lineCount * POINTS_PER_LINE + POINTS_PER_CHAPTER;
}
