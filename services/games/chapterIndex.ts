import type { ChapterIndexEntry } from '../../types/games';
import { createCachedLoader } from '../cachedLoader';
import type { ServiceContext } from '../serviceContext';

const SELECT_INDEX_ENTRIES = `
SELECT json_object(
  'bookId', bookId,
  'chapter', chapter,
  'story', gameContent ->> 'story',
  'questionValues', json((SELECT json_group_array(value ->> 'value') FROM json_each(gameContent, '$.questions'))),
  'speakerIds', json((SELECT json_group_array(value ->> 'roleId') FROM json_each(gameContent, '$.quotations'))),
  'words', json((SELECT json_group_array(value ->> 'word') FROM json_each(gameContent, '$.puzzleWords'))),
  'eventSceneIds', json((
    SELECT json_group_array(value ->> 'id') FROM json_each(gameContent, '$.scenes') WHERE value ->> 'event'
  ))
) AS entry FROM chapters`;

/** Returns a loader of the index of every installed chapter, which is cached until `content` is emitted. */
export function createChapterIndexLoader({ database, events }: ServiceContext): () => Promise<ChapterIndexEntry[]> {
  return createCachedLoader(events, ['content'], async () => {
    const rows = await database.query<{ entry: string }>(SELECT_INDEX_ENTRIES);
    return rows.map(({ entry }): ChapterIndexEntry => JSON.parse(entry));
  });
}
