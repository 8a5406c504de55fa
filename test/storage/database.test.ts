import fs from 'node:fs';
import path from 'node:path';
import { expect, it, onTestFinished, vi } from 'vitest';
import { createChangeEvents } from '../../services/changeEvents';
import { openDatabase } from '../../services/database/database';
import { MIGRATIONS } from '../../services/database/migrations';
import { createTemporaryDirectory } from '../support/createTestServices';
import { createNodeDatabase, DATABASE_FILE_NAME } from '../support/nodeAdapters';

const INSERT_FAMILY = `INSERT INTO families (id, name, createdAt, timezone) VALUES (?, 'Tannous', '2026-01-01', 'UTC')`;
const INSERT_MEMBER = `INSERT INTO members (id, familyId, name, color, avatar, level, createdAt)
  VALUES ('member', 'family', 'Sam', 'teal', 'dove', 'adult', '2026-01-01')`;

async function openTestDatabase({ directory = createTemporaryDirectory(), migrations = MIGRATIONS } = {}) {
  const events = createChangeEvents();
  const database = await openDatabase(createNodeDatabase(directory), events, migrations);
  onTestFinished(() => database.close());
  return { database, events, directory };
}

it('refuses a line read for a session that does not exist', async () => {
  const { database } = await openTestDatabase();
  const insertion = database.runTransaction(async (transaction) => {
    await transaction.run(INSERT_FAMILY, ['family']);
    await transaction.run(INSERT_MEMBER);
    await transaction.run(`INSERT INTO line_reads (sessionId, lineIndex, memberId) VALUES ('missing', 0, 'member')`);
  });
  await expect(insertion).rejects.toThrow(/FOREIGN KEY/);
  expect(await database.query('SELECT memberId FROM line_reads UNION SELECT id FROM families')).toEqual([]);
});

it('never shows a query half of a transaction', async () => {
  const { database } = await openTestDatabase();
  let overlappingQuery;
  await database.runTransaction(async (transaction) => {
    await transaction.run(INSERT_FAMILY, ['first']);
    overlappingQuery = database.query('SELECT id FROM families');
    await transaction.run(INSERT_FAMILY, ['second']);
  });
  expect(await overlappingQuery).toHaveLength(2);
});

it('emits topics for a commit and not for a rollback', async () => {
  const { database, events } = await openTestDatabase();
  const listener = vi.fn();
  events.subscribe(['family', 'session'], listener);
  const insertFamily = () =>
    database.runTransaction(async (transaction) => {
      transaction.emitOnCommit('family', 'session');
      await transaction.run(INSERT_FAMILY, ['family']);
    });
  await insertFamily();
  await expect(insertFamily()).rejects.toThrow(/UNIQUE/);
  expect(listener).toHaveBeenCalledTimes(1);
});

it('stays usable after SQLite reports a full disk', async () => {
  const { database } = await openTestDatabase();
  await database.query('PRAGMA max_page_count = 1');
  await expect(
    database.runTransaction((transaction) => transaction.run(INSERT_FAMILY, ['x'.repeat(100_000)])),
  ).rejects.toThrow(/full/);
  await database.runTransaction((transaction) => transaction.run(INSERT_FAMILY, ['small']));
  expect(await database.query('SELECT id FROM families')).toEqual([{ id: 'small' }]);
});

it('applies a later migration and keeps the rows', async () => {
  const { database, directory } = await openTestDatabase();
  await database.runTransaction((transaction) => transaction.run(INSERT_FAMILY, ['family']));
  await database.close();
  const migrated = await openTestDatabase({
    directory,
    migrations: [...MIGRATIONS, 'ALTER TABLE families ADD motto TEXT'],
  });
  expect(await migrated.database.query('SELECT id, motto FROM families')).toEqual([{ id: 'family', motto: null }]);
});

it('rolls back a migration that fails', async () => {
  const { database, directory } = await openTestDatabase();
  await database.close();
  const migrations = [...MIGRATIONS, 'DROP TABLE days_read; DROP TABLE missing'];
  await expect(openTestDatabase({ directory, migrations })).rejects.toMatchObject({ code: 'databaseUnavailable' });
  expect(await (await openTestDatabase({ directory })).database.query('SELECT * FROM days_read')).toEqual([]);
});

it('refuses a newer database and leaves its file unchanged', async () => {
  const { database, directory } = await openTestDatabase({ migrations: [...MIGRATIONS, 'CREATE TABLE later (id)'] });
  await database.close();
  const readFile = () => fs.readFileSync(path.join(directory, DATABASE_FILE_NAME), 'base64');
  const contentBefore = readFile();
  await expect(openTestDatabase({ directory })).rejects.toMatchObject({ code: 'databaseTooNew' });
  expect(readFile()).toBe(contentBefore);
});

it('refuses a damaged database without resetting it', async () => {
  const directory = createTemporaryDirectory();
  const filePath = path.join(directory, DATABASE_FILE_NAME);
  fs.writeFileSync(filePath, 'damaged'.repeat(1000));
  await expect(openTestDatabase({ directory })).rejects.toMatchObject({ code: 'databaseUnavailable' });
  expect(fs.readFileSync(filePath, 'utf8')).toBe('damaged'.repeat(1000));
});
