import { readFileSync } from 'node:fs';
import type { Static, TSchema } from '@sinclair/typebox';
import { Value } from '@sinclair/typebox/value';
import { parseDocument } from 'yaml';
import { ContentError } from './contentError';

/** Reads a YAML file and throws a `ContentError` unless it matches `schema`. */
export function readYamlFile<Schema extends TSchema>(filePath: string, schema: Schema): Static<Schema> {
  const document = parseDocument(readFileSync(filePath, 'utf8'));
  if (document.errors.length > 0) throw new ContentError(filePath, document.errors[0].message);

  const value: unknown = document.toJS();
  const error = Value.Errors(schema, value).First();
  if (error) throw new ContentError(filePath, `${error.path}: ${error.message}, got ${JSON.stringify(error.value)}`);
  return value as Static<Schema>;
}
