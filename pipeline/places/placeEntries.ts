import { readdirSync } from 'node:fs';
import path from 'node:path';
import { Type, type Static } from '@sinclair/typebox';
import { PLACE_FEATURES } from '../../types/map';
import { ContentError } from '../content/contentError';
import { readYamlFile } from '../content/readYamlFile';
import { CONTENT_DIRECTORY } from '../paths';

/** Space-separated `chapter:verse` lists in reading order, by book id. */
const VerseListsSchema = Type.Record(Type.String(), Type.String({ pattern: '^\\d+:\\d+( \\d+:\\d+)*$' }));

const PlaceFieldsSchema = Type.Object(
  {
    name: Type.String(),
    otherNames: Type.Optional(Type.Array(Type.String())),
    feature: Type.Union(PLACE_FEATURES.map((feature) => Type.Literal(feature))),
    rank: Type.Integer({ minimum: 1, maximum: 3 }),
    location: Type.Tuple([Type.Number(), Type.Number()]),
    uncertain: Type.Optional(Type.Boolean()),
    note: Type.String(),
    /** The words that name the place in the text. Defaults to `name`. */
    spellings: Type.Optional(Type.Array(Type.String({ pattern: '^[A-Za-z][A-Za-z ’-]*$' }))),
    mentions: VerseListsSchema,
    /** Verses in which a spelling means a person, a people or another place. */
    exclusions: Type.Optional(VerseListsSchema),
    /** For a verse that uses a spelling in both senses: the words that mean the place, by verse reference. */
    phrases: Type.Optional(Type.Record(Type.String(), Type.Array(Type.String()))),
  },
  { additionalProperties: false },
);

export interface PlaceEntry extends Omit<Static<typeof PlaceFieldsSchema>, 'spellings' | 'mentions' | 'exclusions'> {
  id: string;
  spellingPattern: RegExp;
  mentionRefs: string[];
  exclusionRefs: string[];
}

const listVerseRefs = (verseLists: Record<string, string>): string[] =>
  Object.entries(verseLists).flatMap(([bookId, verses]) => verses.split(' ').map((verse) => `${bookId} ${verse}`));

export function readPlaceEntries(contentDirectory: string = CONTENT_DIRECTORY): PlaceEntry[] {
  const placesDirectory = path.join(contentDirectory, 'places');
  const entriesById = new Map<string, PlaceEntry>();
  for (const fileName of readdirSync(placesDirectory)
    .filter((name) => name.endsWith('.yaml'))
    .sort()) {
    const filePath = path.join(placesDirectory, fileName);
    const fieldsById = readYamlFile(filePath, Type.Record(Type.String(), PlaceFieldsSchema));
    for (const [id, { spellings, mentions, exclusions = {}, ...fields }] of Object.entries(fieldsById)) {
      if (entriesById.has(id)) throw new ContentError(filePath, `duplicate place id "${id}"`);
      entriesById.set(id, {
        id,
        ...fields,
        spellingPattern: new RegExp(`\\b(?:${(spellings ?? [fields.name]).join('|')})\\b`),
        mentionRefs: listVerseRefs(mentions),
        exclusionRefs: listVerseRefs(exclusions),
      });
    }
  }
  return [...entriesById.values()];
}
