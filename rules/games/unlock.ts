const MIN_CHAPTERS_FOR_GAMES = 3;

export function countChaptersUntilGames(chaptersRead: number): number {
  return Math.max(0, MIN_CHAPTERS_FOR_GAMES - chaptersRead);
}
