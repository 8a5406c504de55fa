import path from 'node:path';
import { Type } from '@sinclair/typebox';
import { readYamlFile } from '../content/readYamlFile';
import { CONTENT_DIRECTORY } from '../paths';

const DIVINE_NAME_PATTERN = /\b(?:Yahweh|YAHWEH|Yah)\b/g;
const SENTENCE_START_PATTERN = /(?:^|[“‘]|[.!?:][”’)]*\s+\(?)$/;
const CONTEXT_LENGTH = 12;

const readingsByVerseRef = readYamlFile(
  path.join(CONTENT_DIRECTORY, 'divine-name.yaml'),
  Type.Record(Type.String(), Type.Array(Type.String())),
);

function getDefaultReading(name: string, precedingText: string): string {
  if (name === 'YAHWEH') return 'THE LORD';
  if (precedingText.endsWith('Lord ')) return 'GOD';
  return SENTENCE_START_PATTERN.test(precedingText.slice(-CONTEXT_LENGTH)) ? 'The LORD' : 'the LORD';
}

/** Replaces the divine name in `verseText`. `precedingText` is the chapter up to this verse. */
export function adaptDivineName(verseText: string, verseRef: string, precedingText: string): string {
  const listedReadings = [...(readingsByVerseRef[verseRef] ?? [])];
  return verseText.replace(
    DIVINE_NAME_PATTERN,
    (name: string, offset: number) =>
      listedReadings.shift() ?? getDefaultReading(name, precedingText + verseText.slice(0, offset)),
  );
}
