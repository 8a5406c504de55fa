import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import { validateFamilyExport } from '../../build/app/validators';
import { findExportProblem } from '../../rules/backup/exportIntegrity';
import { findExceededJsonLimit } from '../../rules/jsonLimits';
import { normalizeName } from '../../rules/names';
import type { FamilyExport } from '../../types/backup';
import { MAX_ACTIVE_MEMBERS } from '../family/memberStore';
import { ImportError } from '../serviceError';
import { EXPORT_HEADER } from './exportTables';

export const MAX_IMPORT_MEGABYTES = 150;

const APP_MARKER = new RegExp(`"app"\\s*:\\s*"${EXPORT_HEADER.app}"`);
const ZONED_TIMESTAMP = /^[\d-]{10}[T ][\d:.]{5,18}(?:Z|[+-][\d:]{4,5})$/;

/** Some JSON tools rewrite timestamps in the local zone. Stored timestamps are UTC, because they are sorted as text. */
function convertTimestampsToUtc(node: unknown): void {
  if (typeof node !== 'object' || node === null) return;
  if (Array.isArray(node)) return node.forEach(convertTimestampsToUtc);
  const record = node as Record<string, unknown>;
  for (const key of Object.keys(record)) {
    const value = record[key];
    if (key.endsWith('At') && typeof value === 'string' && ZONED_TIMESTAMP.test(value)) {
      const date = parseISO(value);
      if (isValid(date)) record[key] = date.toISOString();
    } else {
      convertTimestampsToUtc(value);
    }
  }
}

function parseJson(text: string): { app?: unknown; format?: unknown } {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new ImportError('incomplete', String(error));
  }
}

/** Checks the whole file. Throws `ImportError`. */
export function parseExport(fileText: string): FamilyExport {
  // `trim` also removes a byte order mark.
  const text = fileText.trim();
  if (text === '') throw new ImportError('emptyFile', 'The file holds no text');
  if (!APP_MARKER.test(text)) throw new ImportError('wrongFile', `The file does not match ${APP_MARKER}`);
  const exceededLimit = findExceededJsonLimit(text);
  if (exceededLimit) throw new ImportError('tooLarge', `The file ${exceededLimit}`);

  const data = parseJson(text);
  if (typeof data.format === 'number' && data.format > EXPORT_HEADER.format) {
    throw new ImportError('newerFormat', `format ${data.format} is above ${EXPORT_HEADER.format}`);
  }
  convertTimestampsToUtc(data);
  if (!validateFamilyExport(data)) {
    const [error] = validateFamilyExport.errors ?? [];
    const message = error.keyword === 'pattern' ? 'has the wrong format' : error.message;
    throw new ImportError('damaged', `${error.instancePath} ${message}`.trim());
  }
  const problem = findExportProblem(data, MAX_ACTIVE_MEMBERS);
  if (problem) throw new ImportError('damaged', problem);
  for (const record of [data.family, ...data.members]) record.name = normalizeName(record.name);
  return data;
}
