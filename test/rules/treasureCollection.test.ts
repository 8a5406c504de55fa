import { expect, it } from 'vitest';
import { buildTreasureRows, countTreasures, createTreasureEntries } from '../../rules/treasureCollection';

const treasures = Object.entries({ sun: 'GEN', moon: 'GEN', ark: 'GEN', coat: 'GEN', veil: 'RUT', sandal: 'RUT' }).map(
  ([id, bookId]) => ({ id, bookIds: [bookId] }),
);
const formerMember = { id: 'mira', archived: true };
const unlocks = [{ itemId: 'moon', memberId: 'mira' }, { itemId: 'bethel' }, { itemId: 'sandal', memberId: null }];
const entries = createTreasureEntries(treasures, unlocks, [formerMember]);

it('lists the newest find first, and the hidden treasures last', () => {
  expect(entries.map(({ id }) => id)).toEqual(['sandal', 'moon', 'sun', 'ark', 'coat', 'veil']);
});

it('counts only the unlocks that name a treasure', () => {
  expect(countTreasures(entries)).toEqual({ found: 2, total: 6 });
});

it('credits an archived member', () => {
  expect(entries.find(({ id }) => id === 'moon').finder).toBe(formerMember);
});

it('starts a row at each heading and after columnCount tiles', () => {
  const rows = buildTreasureRows(entries, 2).map((row) => row.entries?.map(({ id }) => id) ?? row.bookId);
  expect(rows).toEqual([null, ['sandal', 'moon'], 'GEN', ['sun', 'ark'], ['coat'], 'RUT', ['veil']]);
});
