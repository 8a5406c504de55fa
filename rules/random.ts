/** Returns a number in [0, 1), as `Math.random` does. */
export type Random = () => number;

const HASH_MULTIPLIER = 0x9e3779b1;

/** A 32-bit linear congruential generator. Released pictures depend on its exact sequence. */
export function createRandom(initialState: number): Random {
  let state = initialState;
  return () => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return state / 2 ** 32;
  };
}

/** A deal is seeded with its game's id, which makes it reproducible. */
export function createSeededRandom(seed: string): Random {
  return createRandom(
    [...seed].reduce((hash, character) => Math.imul(hash ^ character.charCodeAt(0), HASH_MULTIPLIER), 1),
  );
}

export function shuffleItems<Item>(items: readonly Item[], random: Random): Item[] {
  const shuffled = [...items];
  for (let index = shuffled.length - 1; index > 0; index--) {
    const otherIndex = Math.floor(random() * (index + 1));
    [shuffled[index], shuffled[otherIndex]] = [shuffled[otherIndex], shuffled[index]];
  }
  return shuffled;
}
