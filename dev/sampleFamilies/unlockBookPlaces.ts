import type { Adapters } from '../../types/adapters';

/** Credits every place of `bookIds` to the first session and member, without the minutes that reading them would take. */
export async function unlockBookPlaces({ database, bundledAssets }: Adapters, bookIds: string[]): Promise<void> {
  const placeIds = bundledAssets.content.catalog
    .filter((book) => bookIds.includes(book.bookId))
    .flatMap((book) => book.places.map((place) => place.id))
    .sort();
  const connection = await database.openConnection();
  try {
    await connection.run(
      `INSERT OR IGNORE INTO unlocks (familyId, itemId, itemType, unlockedAt, sessionId, memberId)
       SELECT session.familyId, place.value, 'place', session.startedAt, session.id, (SELECT id FROM members ORDER BY rowid)
       FROM (SELECT * FROM sessions LIMIT 1) AS session, json_each(?) AS place`,
      [JSON.stringify(placeIds)],
    );
  } finally {
    await connection.close();
  }
}
