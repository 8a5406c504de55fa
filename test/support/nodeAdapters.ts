import { createHash, randomBytes } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import sqlite from 'node-sqlite3-wasm';
import type { WritableFiles } from '../../dev/standIns/writableFiles';
import type {
  ClockAdapter,
  CryptoAdapter,
  DatabaseAdapter,
  SettingsStoreAdapter,
  SqlValue,
} from '../../types/adapters';

// Every adapter here is synchronous inside, so that fake timers alone decide the order of events in a test.

export const DATABASE_FILE_NAME = 'tentlight.db';

export function createNodeDatabase(rootDirectory: string): DatabaseAdapter {
  return {
    async openConnection() {
      const connection = new sqlite.Database(path.join(rootDirectory, DATABASE_FILE_NAME));
      // Tests interrupt the process, never the power supply, so they need no fsync.
      connection.exec('PRAGMA synchronous = OFF');
      // The library locks by creating and deleting a directory, which takes longer than most statements.
      // An exclusive lock keeps the journal file, so the limit empties it at each commit.
      connection.exec('PRAGMA locking_mode = EXCLUSIVE; PRAGMA journal_size_limit = 0');
      return {
        execute: async (sql) => connection.exec(sql),
        run: async (sql, parameters) => connection.run(sql, parameters).changes,
        query: async <Row>(sql: string, parameters?: SqlValue[]) => connection.all(sql, parameters) as Row[],
        close: async () => void (connection.isOpen && connection.close()),
      };
    },
  };
}

export function createNodeFiles(rootDirectory: string): WritableFiles {
  const resolvePath = (relativePath: string): string => path.join(rootDirectory, relativePath);
  return {
    getUri: (filePath) => pathToFileURL(resolvePath(filePath)).href,
    readBytes: async (filePath) => new Uint8Array(fs.readFileSync(resolvePath(filePath))),
    readText: async (filePath) => fs.readFileSync(resolvePath(filePath), 'utf8'),
    createDirectory: async (directory) => void fs.mkdirSync(resolvePath(directory), { recursive: true }),
    listDirectory: async (directory) =>
      fs.existsSync(resolvePath(directory)) ? fs.readdirSync(resolvePath(directory)) : [],
    deleteDirectory: async (directory) => fs.rmSync(resolvePath(directory), { recursive: true, force: true }),
    getFreeBytes: async () => Number.MAX_SAFE_INTEGER,
    async writeFiles(contents) {
      for (const [filePath, bytes] of Object.entries(contents)) {
        fs.mkdirSync(path.dirname(resolvePath(filePath)), { recursive: true });
        fs.writeFileSync(resolvePath(filePath), bytes);
      }
    },
  };
}

export function createNodeSettingsStore(rootDirectory: string): SettingsStoreAdapter {
  const resolvePath = (key: string): string => path.join(rootDirectory, `${key}.json`);
  return {
    getItem: async (key) => (fs.existsSync(resolvePath(key)) ? fs.readFileSync(resolvePath(key), 'utf8') : null),
    setItem: async (key, value) => fs.writeFileSync(resolvePath(key), value),
  };
}

export function computeSha256(bytes: Uint8Array): string {
  return createHash('sha256').update(bytes).digest('hex');
}

export const nodeCrypto: CryptoAdapter = {
  createId: () => randomBytes(8).toString('hex'),
  computeSha256: async (bytes) => computeSha256(bytes),
};

export interface TestClock extends ClockAdapter {
  /** `timestamp` is an ISO string with an offset. The zone stays as it was unless `timeZone` is given. */
  setTime(timestamp: string, timeZone?: string): void;
}

/** The Swedish short date format is yyyy-MM-dd. */
function createDateFormat(timeZone: string): Intl.DateTimeFormat {
  return new Intl.DateTimeFormat('sv-SE', { timeZone });
}

/** Advances one millisecond per `getNow` call, so that timestamps are ordered. */
export function createTestClock(): TestClock {
  let epochMs = Date.parse('2026-03-02T19:00:00Z');
  let dateFormat = createDateFormat('UTC');
  const getTimeZone = (): string => dateFormat.resolvedOptions().timeZone;
  return {
    getNow: () => new Date(epochMs++),
    getLocalDate: () => dateFormat.format(epochMs),
    getTimeZone,
    setTime(timestamp, timeZone = getTimeZone()) {
      epochMs = Date.parse(timestamp);
      dateFormat = createDateFormat(timeZone);
    },
  };
}
