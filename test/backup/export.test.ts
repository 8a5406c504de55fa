import { Value } from '@sinclair/typebox/value';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { buildExportFileName } from '../../rules/backup/exportNames';
import { EXPORT_TABLES } from '../../services/backup/exportTables';
import { FamilyExportSchema } from '../../types/exportSchema';
import { createTestServices } from '../support/createTestServices';
import { createTestFamily, finishReading } from '../support/readingActions';
import { createFamilyWithHistory, exportText } from './backupActions';

const CONTENT_TABLES = ['books', 'chapters', 'index_entries'];
const DERIVED_COLUMNS = ['members.points', 'members.lineCount'];

describe('coverage', () => {
  it('exports every column of every family table', async () => {
    const { connection } = await createTestServices();
    const rows = await connection.query(
      `SELECT tables.name AS tableName, columns.name AS columnName
       FROM sqlite_schema AS tables, pragma_table_info(tables.name) AS columns WHERE tables.type = 'table'`,
    );
    const storedColumns = rows
      .filter(({ tableName, columnName }) => !CONTENT_TABLES.includes(tableName) && columnName !== 'familyId')
      .map(({ tableName, columnName }) => `${tableName}.${columnName}`);
    const exportedColumns = EXPORT_TABLES.flatMap(({ table, columns }) =>
      columns.map((column) => `${table}.${column}`),
    );
    expect([...exportedColumns, ...DERIVED_COLUMNS].sort()).toEqual(storedColumns.sort());
  });

  it('declares every exported field in the schema, also inside JSON columns', async () => {
    const services = await createTestServices();
    const { familyId, sessionId } = await createFamilyWithHistory(services);
    await finishReading(services, sessionId);
    const text = await exportText(services, familyId);
    expect(Value.Clean(FamilyExportSchema, JSON.parse(text))).toEqual(JSON.parse(text));
  });
});

describe('exportFamily', () => {
  it('holds nothing of another family', async () => {
    const services = await createTestServices();
    await createFamilyWithHistory(services);
    const { familyId, memberIds } = await createTestFamily(services, undefined, 'Class');
    const { members, ...otherFields } = JSON.parse(await exportText(services, familyId));
    expect(members.map(({ id }) => id)).toEqual(memberIds);
    expect(Object.values(otherFields).filter(Array.isArray).flat()).toEqual([]);
  });

  it('resolves to null when the host cancels saving', async () => {
    const services = await createTestServices();
    const { familyId } = await createTestFamily(services);
    services.adapters.documents.saveDocument = async () => false;
    expect(await services.backup.exportFamily(familyId)).toBeNull();
  });

  it('reports rising progress that ends at 1', async () => {
    const services = await createTestServices();
    const { familyId } = await createTestFamily(services);
    const fractions = [];
    await services.backup.exportFamily(familyId, (fraction) => fractions.push(fraction));
    expect(fractions).toEqual(fractions.toSorted());
    expect(fractions.at(-1)).toBe(1);
  });
});

describe('buildExportFileName', () => {
  const exportedAt = new Date(2026, 2, 8, 19, 5, 9);

  it.each([
    ['Tannous', 'Tentlight-Tannous-2026-03-08-190509.json'],
    ['../St. Mark: 3/4?', 'Tentlight-St-Mark-3-4-2026-03-08-190509.json'],
    ['عائلة طنوس', 'Tentlight-عائلة-طنوس-2026-03-08-190509.json'],
    ['❤️', 'Tentlight-2026-03-08-190509.json'],
  ])('names the export of %s', (familyName, expected) => {
    expect(buildExportFileName(familyName, exportedAt)).toBe(expected);
  });

  it('fits any file system for any name', () => {
    const property = fc.property(fc.string({ unit: 'binary', maxLength: 200, size: 'max' }), (familyName) => {
      const fileName = buildExportFileName(familyName, exportedAt);
      return !/[\p{C}\s/\\:*?"<>|%#]/u.test(fileName) && Buffer.byteLength(fileName) <= 255;
    });
    fc.assert(property, { seed: 9 });
  });
});
