import { validateFamilyExport } from '../../build/app/validators';
import { findExportProblem } from '../../rules/backup/exportIntegrity';
import { normalizeName } from '../../rules/names';
import type { FamilyExport } from '../../types/backup';
import { MAX_ACTIVE_MEMBERS } from '../family/memberStore';
import { ImportError } from '../serviceError';
import { EXPORT_HEADER } from './exportTables';

export const MAX_IMPORT_MEGABYTES = 150;

const APP_MARKER = new RegExp(`"app"\\s*:\\s*"${EXPORT_HEADER.app}"`);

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

  const data = parseJson(text);
  if (typeof data.format === 'number' && data.format > EXPORT_HEADER.format) {
    throw new ImportError('newerFormat', `format ${data.format} is above ${EXPORT_HEADER.format}`);
  }
  if (!validateFamilyExport(data)) {
    const [error] = validateFamilyExport.errors ?? [];
    throw new ImportError('damaged', `${error.instancePath} ${error.message}`.trim());
  }
  for (const record of [data.family, ...data.members]) record.name = normalizeName(record.name);
  const problem = findExportProblem(data, MAX_ACTIVE_MEMBERS);
  if (problem) throw new ImportError('damaged', problem);
  return data;
}
