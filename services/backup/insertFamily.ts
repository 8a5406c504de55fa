import { listGameIds } from '../../rules/backup/exportIntegrity';
import type { FamilyExport, ProgressListener } from '../../types/backup';
import type { SqlReader, Transaction } from '../database/database';
import { ImportError } from '../serviceError';
import { EXPORT_TABLES, splitIntoBatches, type ExportTable } from './exportTables';

const ROWS_PER_INSERT = 10_000;

/** Parameter 1 is the family's id, and parameter 2 a JSON array of rows. */
function buildInsertSql({ table, ownerColumn, columns, isTuple }: ExportTable): string {
  const values = columns.map((column, index) => (isTuple ? `value ->> ${index}` : `value ->> '${column}'`));
  return ownerColumn === 'familyId'
    ? `INSERT INTO ${table} (familyId, ${columns}) SELECT ?1, ${values} FROM json_each(?2)`
    : `INSERT INTO ${table} (${columns}) SELECT ${values} FROM json_each(?2)`;
}

/** Throws when another family holds one of the file's ids, as after `family.id` was edited. */
export async function assertNoIdConflict(reader: SqlReader, data: FamilyExport): Promise<void> {
  const idsByTable = {
    members: data.members.map(({ id }) => id),
    sessions: data.sessions.map(({ id }) => id),
    game_results: listGameIds(data),
  };
  for (const [table, ids] of Object.entries(idsByTable)) {
    const [row] = await reader.query<{ id: string }>(
      `SELECT id FROM ${table} WHERE familyId != ? AND id IN (SELECT value FROM json_each(?)) LIMIT 1`,
      [data.family.id, JSON.stringify(ids)],
    );
    if (row) throw new ImportError('conflict', `Row ${row.id} of ${table} belongs to another family`);
  }
}

export async function insertFamily(
  transaction: Transaction,
  data: FamilyExport,
  onProgress?: ProgressListener,
): Promise<void> {
  const batches = EXPORT_TABLES.flatMap((table) => {
    const rows: unknown[] = table.field === 'family' ? [data.family] : data[table.field];
    return splitIntoBatches(rows, ROWS_PER_INSERT).map((batchRows) => ({ table, batchRows }));
  });
  for (const [index, { table, batchRows }] of batches.entries()) {
    await transaction.run(buildInsertSql(table), [data.family.id, JSON.stringify(batchRows)]);
    onProgress?.((index + 1) / batches.length);
  }
}
