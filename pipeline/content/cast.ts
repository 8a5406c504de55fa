import { existsSync } from 'node:fs';
import path from 'node:path';
import { Type } from '@sinclair/typebox';
import type { Role } from '../../types/pack';
import type { Book } from './books';
import { ContentError } from './contentError';
import { readYamlFile } from './readYamlFile';
import { parseCells } from './rows';

export const NARRATOR_ROLE_ID = 'narrator';

const CastFileSchema = Type.Record(
  Type.String({ pattern: '^[a-z0-9-]+$' }),
  Type.String({ pattern: '^[^|]{1,29}\\|[^|]{1,60}(\\| together)?$' }),
  { additionalProperties: false },
);

function parseRole(id: string, row: string): Role {
  const [name, about, together] = parseCells(row);
  const kind = id === NARRATOR_ROLE_ID || id === 'god' ? id : 'character';
  return { id, name, kind, about, together: together ? true : undefined };
}

/** Loads every book's `cast.yaml` into one table: a role is defined once and may speak in any book. */
export function loadRoles(books: Book[]): Map<string, Role> {
  const rolesById = new Map<string, Role>();
  for (const filePath of books.map((book) => path.join(book.directory, 'cast.yaml')).filter(existsSync)) {
    for (const [id, row] of Object.entries(readYamlFile(filePath, CastFileSchema))) {
      if (rolesById.has(id)) throw new ContentError(filePath, `role "${id}" is already defined in an earlier book`);
      rolesById.set(id, parseRole(id, row));
    }
  }
  return rolesById;
}
