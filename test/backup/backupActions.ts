import fs from 'node:fs';
import path from 'node:path';
import { EXPORT_TABLES } from '../../services/backup/exportTables';
import { buildMemberInput, createTestFamily, readChapter, startTestReading } from '../support/readingActions';
import { dumpTables } from '../support/storageInspection';

export const FIXTURES_DIRECTORY = path.join(__dirname, '../fixtures');
export const GUEST = { ...buildMemberInput('Aunt Verena', 'adult'), id: 'feedfacefeedface' };

export function readFixtureExport() {
  return fs.readFileSync(path.join(FIXTURES_DIRECTORY, 'export-format-1.json'), 'utf8');
}

export async function exportText(services, familyId) {
  await services.backup.exportFamily(familyId);
  return services.adapters.documents.savedFiles.at(-1).text;
}

export function pickFile(services, content) {
  services.adapters.documents.nextPick = content;
  return services.backup.pickImportFile();
}

export async function importText(services, text, options?) {
  const { data } = await pickFile(services, text);
  return services.backup.importFamily(data, options);
}

export async function dumpFamilyTables({ connection }) {
  const tables = await dumpTables(connection);
  return Object.fromEntries(EXPORT_TABLES.map(({ table }) => [table, tables[table]]));
}

/** Deals a quiz, and marks its first clue right for the first team. */
export async function startQuiz(services, { familyId, memberIds }) {
  const dealtGame = await services.games.startGame({
    familyId,
    gameType: 'jeopardy',
    teams: memberIds.map((id) => [id]),
  });
  const game = {
    ...dealtGame,
    marks: [{ clueKey: dealtGame.columns[0].clues[0].key, teamIndex: 0, verdict: 'right' }],
  };
  await services.games.saveGame(familyId, game);
  return game;
}

/** A family with a row in every table, an archived member, and a guest in a paused reading. */
export async function createFamilyWithHistory(services, name = 'Tannous') {
  const members = [buildMemberInput('Mariam', 'adult'), buildMemberInput('Zoë'), buildMemberInput('مينا', 'beginner')];
  const family = await createTestFamily(services, members, name);
  for (const chapter of [1, 2, 3]) {
    services.adapters.clock.setTime(`2026-03-0${chapter}T19:00:00Z`);
    await readChapter(services, family, { chapter, guests: [GUEST] });
  }
  await services.games.endGame(family.familyId, await startQuiz(services, family));
  await startQuiz(services, family);
  await services.members.removeMember(family.memberIds.pop());
  const { session } = await startTestReading(services, family, { chapter: 2, guests: [GUEST] });
  await services.reading.moveToLine(session.id, 4);
  await services.reading.pauseReading(session.id);
  return { ...family, sessionId: session.id };
}
