import fs from 'node:fs';
import path from 'node:path';
import type { SqlExecutor } from '../../types/adapters';
import type { PictureSource } from '../../types/library';

/** The sorted relative paths of all files under `rootDirectory`. */
export function listStoredFiles(rootDirectory: string): string[] {
  return fs
    .readdirSync(rootDirectory, { recursive: true, encoding: 'utf8' })
    .filter((file) => fs.statSync(path.join(rootDirectory, file)).isFile())
    .sort();
}

/** Throws unless `source` names an existing file. */
export function readPicture(source: PictureSource | null): string {
  if (source === null || typeof source === 'number') throw new Error(`Expected a file source, got ${source}`);
  return fs.readFileSync(new URL(source.uri), 'latin1');
}

/** Every row, by table name. */
export async function dumpTables(connection: SqlExecutor): Promise<Record<string, unknown[]>> {
  const tables = await connection.query<{ name: string }>(`SELECT name FROM sqlite_schema WHERE type = 'table'`);
  const entries = tables.map(async ({ name }) => [name, await connection.query(`SELECT * FROM ${name}`)]);
  return Object.fromEntries(await Promise.all(entries));
}
