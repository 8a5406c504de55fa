import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import { validateFamilyExport } from '../../build/app/validators';
import { findExportProblem } from '../../rules/backup/exportIntegrity';
import { normalizeName } from '../../rules/names';
import type { FamilyExport } from '../../types/backup';
import { MAX_ACTIVE_MEMBERS } from '../family/memberStore';
import { ImportError } from '../serviceError';
import { EXPORT_HEADER } from './exportTables';

export const MAX_IMPORT_MEGABYTES = 150;

const APP_MARKER = new RegExp(`"app"\\s*:\\s*"${EXPORT_HEADER.app}"`);
const TIMESTAMP_FIELD = /(At"\s*:\s*")([\d-]{10}[T ][\d:.]{5,18}(?:Z|[+-][\d:]{4,5}))(?=")/g;

/** Some JSON tools rewrite timestamps in the local zone. Stored timestamps are UTC, because they are sorted as text. */
function convertTimestampsToUtc(text: string): string {
  return text.replace(TIMESTAMP_FIELD, (field: string, prefix: string, timestamp: string) => {
    const date = parseISO(timestamp);
    return isValid(date) ? prefix + date.toISOString() : field;
  });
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

  const data = parseJson(convertTimestampsToUtc(text));
  if (typeof data.format === 'number' && data.format > EXPORT_HEADER.format) {
    throw new ImportError('newerFormat', `format ${data.format} is above ${EXPORT_HEADER.format}`);
  }
  if (!validateFamilyExport(data)) {
    const [error] = validateFamilyExport.errors ?? [];
    const message = error.keyword === 'pattern' ? 'has the wrong format' : error.message;
    throw new ImportError('damaged', `${error.instancePath} ${message}`.trim());
  }
  for (const record of [data.family, ...data.members]) record.name = normalizeName(record.name);
  const problem = findExportProblem(data, MAX_ACTIVE_MEMBERS);
  if (problem) throw new ImportError('damaged', problem);
  return data;
}
