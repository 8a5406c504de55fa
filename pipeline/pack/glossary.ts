import path from 'node:path';
import { Type } from '@sinclair/typebox';
import type { GlossaryEntry } from '../../types/pack';
import { readYamlFile } from '../content/readYamlFile';
import { CONTENT_DIRECTORY } from '../paths';

export interface Glossary {
  /** Lists the entries that occur in `text`, each once, in order of occurrence. */
  findEntries: (text: string) => GlossaryEntry[];
}

const readWordTable = (fileName: string): Record<string, string> =>
  readYamlFile(path.join(CONTENT_DIRECTORY, 'words', fileName), Type.Record(Type.String(), Type.String()));

export function loadGlossary(): Glossary {
  const pronunciations = readWordTable('pronunciations.yaml');
  const entriesByForm = new Map<string, GlossaryEntry>(
    Object.entries(pronunciations).map(([word, say]) => [word, { word, say }]),
  );

  // A key of meanings.yaml lists the word and then its other forms: `cubit, cubits`.
  for (const [key, meaning] of Object.entries(readWordTable('meanings.yaml'))) {
    const forms = key.split(', ');
    const entry = { word: forms[0], say: pronunciations[forms[0]], meaning };
    for (const form of forms) {
      entriesByForm.set(form, entry);
      // A name that is spelled like a hard word (Ephah, Ephod) keeps its own entry.
      const capitalized = form[0].toUpperCase() + form.slice(1);
      if (!entriesByForm.has(capitalized)) entriesByForm.set(capitalized, entry);
    }
  }

  const formsLongestFirst = [...entriesByForm.keys()].sort((first, second) => second.length - first.length);
  const pattern = new RegExp(`\\b(?:${formsLongestFirst.join('|')})\\b`, 'g');
  return {
    findEntries: (text) => [...new Set((text.match(pattern) ?? []).flatMap((form) => entriesByForm.get(form) ?? []))],
  };
}
