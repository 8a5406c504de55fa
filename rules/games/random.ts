/** Returns a number in [0, 1), as `Math.random` does. */
export type Random = () => number;

const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;

/** A Lehmer generator. A deal is seeded with its game's id, which makes it reproducible. */
export function createSeededRandom(seed: string): Random {
  let state = [...seed].reduce((hash, character) => (hash * MULTIPLIER + character.charCodeAt(0)) % MODULUS, 1) || 1;
  return () => {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  };
}

export function shuffleItems<Item>(items: readonly Item[], random: Random): Item[] {
  const shuffled = [...items];
  for (let index = shuffled.length - 1; index > 0; index--) {
    const otherIndex = Math.floor(random() * (index + 1));
    [shuffled[index], shuffled[otherIndex]] = [shuffled[otherIndex], shuffled[index]];
  }
  return shuffled;
}
