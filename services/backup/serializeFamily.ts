import { sumBy } from '../../rules/collections';
import type { ProgressListener } from '../../types/backup';
import type { SqlReader } from '../database/database';
import {
  BOOLEAN_COLUMNS,
  EXPORT_HEADER,
  EXPORT_TABLES,
  JSON_COLUMNS,
  splitIntoBatches,
  type ExportTable,
  type OwnerColumn,
} from './exportTables';

const OWNERS_PER_QUERY = 200;

function buildValueSql(table: string, column: string): string {
  if (BOOLEAN_COLUMNS.includes(column)) return `json(iif(${column}, 'true', 'false'))`;
  return JSON_COLUMNS.includes(`${table}.${column}`) ? `json(${column})` : column;
}

/** SQLite writes the JSON, one row a line, so that a batch crosses into JavaScript as one string. */
function buildSelectSql({ table, ownerColumn, columns, orderBy, isTuple }: ExportTable): string {
  const rowSql = isTuple
    ? `json_array(${columns.map((column) => buildValueSql(table, column))})`
    : `json_object(${columns.map((column) => `'${column}', ${buildValueSql(table, column)}`)})`;
  return `SELECT group_concat(${rowSql}, ',' || char(10)) AS json
    FROM (SELECT * FROM ${table} WHERE ${ownerColumn} IN (SELECT value FROM json_each(?)) ORDER BY ${orderBy})`;
}

async function selectOwnerBatches(reader: SqlReader, familyId: string): Promise<Record<OwnerColumn, string[][]>> {
  async function selectIdBatches(table: string): Promise<string[][]> {
    const rows = await reader.query<{ id: string }>(`SELECT id FROM ${table} WHERE familyId = ? ORDER BY id`, [
      familyId,
    ]);
    return splitIntoBatches(
      rows.map(({ id }) => id),
      OWNERS_PER_QUERY,
    );
  }

  return {
    id: [[familyId]],
    familyId: [[familyId]],
    memberId: await selectIdBatches('members'),
    sessionId: await selectIdBatches('sessions'),
    gameResultId: await selectIdBatches('game_results'),
  };
}

/** The text of the export file. `reader` must be a transaction, so that all tables are read at one moment. */
export async function serializeFamily(
  reader: SqlReader,
  familyId: string,
  exportedAt: Date,
  onProgress?: ProgressListener,
): Promise<string> {
  const ownerBatches = await selectOwnerBatches(reader, familyId);
  const queryCount = sumBy(EXPORT_TABLES, ({ ownerColumn }) => ownerBatches[ownerColumn].length);
  let finishedCount = 0;

  const properties = Object.entries({ ...EXPORT_HEADER, exportedAt }).map(
    ([key, value]) => `"${key}": ${JSON.stringify(value)}`,
  );
  for (const table of EXPORT_TABLES) {
    const chunks: string[] = [];
    for (const ownerIds of ownerBatches[table.ownerColumn]) {
      const [{ json }] = await reader.query<{ json: string | null }>(buildSelectSql(table), [JSON.stringify(ownerIds)]);
      if (json !== null) chunks.push(json);
      onProgress?.(++finishedCount / queryCount);
    }
    const rowsJson = chunks.join(',\n');
    properties.push(`"${table.field}": ${table.field === 'family' ? rowsJson : `[\n${rowsJson}]`}`);
  }
  return `{\n${properties.join(',\n')}\n}\n`;
}
