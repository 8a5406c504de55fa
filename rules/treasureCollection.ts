import type { CatalogItem } from '../types/library';
import type { Treasure } from '../types/pack';
import type { Member, Unlock } from '../types/records';

export interface TreasureEntry extends CatalogItem<Treasure> {
  /** Set once the family has found it. */
  unlock?: Unlock;
  /** The credited member, who may be archived. */
  finder?: Member;
}

export type TreasureRow =
  /** `bookId` is null above the found treasures. */
  { kind: 'heading'; key: string; bookId: string | null } | { kind: 'tiles'; key: string; entries: TreasureEntry[] };

/** The found treasures, newest first, then the others in the order of `treasures`. `unlocks` is oldest first. */
export function createTreasureEntries(
  treasures: CatalogItem<Treasure>[],
  unlocks: Unlock[],
  members: Member[],
): TreasureEntry[] {
  const hiddenTreasures = new Map(treasures.map((treasure) => [treasure.id, treasure]));
  const foundEntries: TreasureEntry[] = [];
  for (const unlock of unlocks) {
    const treasure = hiddenTreasures.get(unlock.itemId);
    if (!treasure) continue;
    hiddenTreasures.delete(treasure.id);
    foundEntries.unshift({ ...treasure, unlock, finder: members.find(({ id }) => id === unlock.memberId) });
  }
  return [...foundEntries, ...hiddenTreasures.values()];
}

export function countTreasures(entries: TreasureEntry[]): { found: number; total: number } {
  return { found: entries.filter(({ unlock }) => unlock).length, total: entries.length };
}

/** Splits `entries` into grid rows, under one heading for the found and one for each book's hidden treasures. */
export function buildTreasureRows(entries: TreasureEntry[], columnCount: number): TreasureRow[] {
  const rows: TreasureRow[] = [];
  let sectionBookId: string | null | undefined;
  for (const entry of entries) {
    const bookId = entry.unlock ? null : entry.bookIds[0];
    if (bookId !== sectionBookId) rows.push({ kind: 'heading', key: `heading-${bookId}`, bookId });
    sectionBookId = bookId;
    const lastRow = rows[rows.length - 1];
    if (lastRow.kind === 'tiles' && lastRow.entries.length < columnCount) lastRow.entries.push(entry);
    else rows.push({ kind: 'tiles', key: entry.id, entries: [entry] });
  }
  return rows;
}
