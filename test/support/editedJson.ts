import fc from 'fast-check';

/** Every nested value of `value`, as its parent and key. */
function listSlots(value) {
  if (typeof value !== 'object' || value === null) return [];
  return Object.keys(value).flatMap((key) => [{ parent: value, key }, ...listSlots(value[key])]);
}

/** Replaces one value with an arbitrary one, or with one of its type from elsewhere in `json`, which often validates. */
export function createEditedJsonArbitrary(json: string): fc.Arbitrary<string> {
  const values = listSlots(JSON.parse(json)).map(({ parent, key }) => parent[key]);
  return fc.noBias(fc.nat(values.length - 1)).chain((slotIndex) => {
    const similarValues = values.filter((value) => typeof value === typeof values[slotIndex]);
    return fc
      .oneof(
        { weight: 4, arbitrary: fc.constantFrom(...similarValues) },
        fc.jsonValue(),
        fc.constantFrom(undefined, [], {}, -1, 1e6),
      )
      .map((value) => {
        const data = JSON.parse(json);
        const { parent, key } = listSlots(data)[slotIndex];
        parent[key] = value;
        return JSON.stringify(data);
      });
  });
}
