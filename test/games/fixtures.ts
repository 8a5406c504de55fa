import { readFileSync } from 'node:fs';
import path from 'node:path';
import { PACKS_DIRECTORY } from '../../pipeline/paths';
import { DEALERS } from '../../rules/games/catalog';
import { closeClue, markAnswer, selectClue } from '../../rules/games/quiz';
import { createSeededRandom } from '../../rules/random';
import { extractChapterText, extractGameContent } from '../../rules/packChapters';
import type { ReadingLevel } from '../../types/casting';
import type { GameOfType, QuizGame, QuizMark } from '../../types/games';
import type { ChapterRef, GameType } from '../../types/records';
import { readBuiltPack } from '../support/builtPacks';
import { createTestServices, type TestServices, type TestServicesOptions } from '../support/createTestServices';
import { describeArchive } from '../support/packBuilder';
import { buildMemberInput, createTestFamily } from '../support/readingActions';

const MEMBERS = [
  buildMemberInput('Mom', 'adult'),
  buildMemberInput('Mira', 'confident'),
  buildMemberInput('Sam', 'beginner'),
  buildMemberInput('Lina', 'nonReader'),
];

export function listChapters(bookId: string, firstChapter: number, lastChapter: number): ChapterRef[] {
  return Array.from({ length: lastChapter - firstChapter + 1 }, (_, index) => ({
    bookId,
    chapter: firstChapter + index,
  }));
}

export function readBuiltArchive(bookId: string) {
  const pack = readBuiltPack(bookId);
  return describeArchive(
    pack,
    new Uint8Array(readFileSync(path.join(PACKS_DIRECTORY, `${bookId}-${pack.version}.zip`))),
  );
}

export async function setFinishedChapters({ connection }: TestServices, familyId: string, chapters: ChapterRef[]) {
  await connection.run('DELETE FROM chapter_progress WHERE familyId = ?', [familyId]);
  await connection.run(
    `INSERT INTO chapter_progress (familyId, bookId, chapter, completedCount, lastCompletedAt)
     SELECT ?, value ->> 'bookId', value ->> 'chapter', 1, '2026-01-01T00:00:00.000Z' FROM json_each(?)`,
    [familyId, JSON.stringify(chapters)],
  );
}

/** Installs the built packs of `chapters` for a family of four that has finished them. */
export async function createGameFixture(chapters = listChapters('RUT', 1, 4), options?: TestServicesOptions) {
  const bundledArchives = [...new Set(chapters.map(({ bookId }) => bookId))].map(readBuiltArchive);
  const services = await createTestServices({ ...options, bundledArchives });
  const family = await createTestFamily(services, MEMBERS);
  const { familyId, memberIds } = family;
  await setFinishedChapters(services, familyId, chapters);
  const pairs = [memberIds.slice(0, 2), memberIds.slice(2)];
  const startGame = async <Type extends GameType>(gameType: Type, teams = pairs) =>
    (await services.games.startGame({ familyId, gameType, teams })) as GameOfType<Type>;
  return { services, games: services.games, family, familyId, memberIds, pairs, startGame };
}

const ruthPack = readBuiltPack('RUT');
const ruthChapters = ruthPack.chapters.map(({ chapter }) =>
  extractGameContent(ruthPack, extractChapterText(ruthPack, chapter)),
);

/** Deals from the book of Ruth, without services, for one player of each of `teamLevels`. */
export function dealFromRuth<Type extends GameType>(
  gameType: Type,
  teamLevels: ReadingLevel[] = ['adult', 'adult'],
  listedWords: string[] = [],
) {
  const header = {
    id: 'game',
    startedAt: '2026-01-01T00:00:00.000Z',
    teams: teamLevels.map((_, index) => [`member-${index}`]),
  };
  const context = { header, teamLevels, listedWords, askedTimes: new Map(), random: createSeededRandom('ruth') };
  return DEALERS[gameType].dealGame(ruthChapters, context) as GameOfType<Type>;
}

/** Selects the clue of `value` in a column, applies `verdicts` and returns to the board. */
export function playClue(game: QuizGame, columnIndex: number, value: number, ...verdicts: QuizMark['verdict'][]) {
  const { key } = game.columns[columnIndex].clues.find((clue) => clue.value === value);
  return closeClue(verdicts.reduce(markAnswer, selectClue(game, key)));
}
