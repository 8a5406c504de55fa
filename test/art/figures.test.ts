import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { ANIMAL_PARTS } from '../../pipeline/art/animals';
import { ADULT_HEIGHT } from '../../pipeline/art/part';
import { PEOPLE_PARTS } from '../../pipeline/art/people';
import { LOOKS_BY_BOOK, NAMED_LOOKS } from '../../pipeline/art/people/looks';
import { POSES } from '../../pipeline/art/people/poses';
import { applyTransform, createSvgDocument } from '../../pipeline/art/svg';
import { createSeededRandom } from '../../pipeline/random';

const RENDER_SCALE = 0.4;
const INVALID_MARKUP = /NaN|undefined|Infinity|false|\[object|<filter/;

function resolveOptions(part, overrides = {}) {
  const defaults = Object.entries(part.options ?? {}).map(([name, values]) => [name, values[0]]);
  return { ...Object.fromEntries(defaults), ...overrides };
}

function drawPart(part, overrides = {}, context = {}) {
  return part.draw({ options: resolveOptions(part, overrides), getRandom: createSeededRandom('test'), ...context });
}

function drawEachOption(part, optionNames = Object.keys(part.options ?? {})) {
  const variants = optionNames.flatMap((name) => (part.options[name] ?? []).map((value) => ({ [name]: value })));
  return [{}, ...variants].map((overrides) => drawPart(part, overrides)).join('');
}

async function measureMarkup(markup) {
  const svg = createSvgDocument(200, 200, applyTransform({ x: 100, y: 180, scale: RENDER_SCALE }, markup));
  const { info } = await sharp(Buffer.from(svg)).trim().raw().toBuffer({ resolveWithObject: true });
  const left = -info.trimOffsetLeft - 100;
  const top = -info.trimOffsetTop - 180;
  return {
    reach: Math.max(-left, left + info.width) / RENDER_SCALE,
    height: -top / RENDER_SCALE,
    bottom: (top + info.height) / RENDER_SCALE,
  };
}

describe('markup', () => {
  it('is valid for every outfit and age of every person', () => {
    for (const [name, part] of Object.entries(PEOPLE_PARTS)) {
      expect(INVALID_MARKUP.test(drawEachOption(part, ['outfit', 'age'])), name).toBe(false);
    }
  });

  it('is valid for every option of a person, a crowd and each animal', () => {
    const { angel, crowd } = PEOPLE_PARTS;
    for (const [name, part] of Object.entries({ angel, crowd, ...ANIMAL_PARTS })) {
      expect(INVALID_MARKUP.test(drawEachOption(part)), name).toBe(false);
    }
  });
});

describe('keywords', () => {
  it('are unique within each part', () => {
    for (const [name, part] of Object.entries({ ...PEOPLE_PARTS, ...ANIMAL_PARTS })) {
      const keywords = Object.values(part.options ?? {}).flat();
      expect([...new Set(keywords)], name).toEqual(keywords);
    }
  });
});

describe('looks', () => {
  it('lists each person under one book only', () => {
    expect(LOOKS_BY_BOOK.flatMap(Object.keys)).toEqual(Object.keys(NAMED_LOOKS));
  });

  it('gives no two named people the same main colors, headwear and pattern', () => {
    const namesBySignature = new Map();
    for (const [name, look] of Object.entries(NAMED_LOOKS)) {
      const signature = [look.robeColor, look.accentColor, look.headwear, look.pattern].join();
      namesBySignature.set(signature, [...(namesBySignature.get(signature) ?? []), name]);
    }
    expect([...namesBySignature.values()].filter((names) => names.length > 1)).toEqual([]);
  });

  it('draws a named person the same under any seed', () => {
    const { ruth } = PEOPLE_PARTS;
    expect(drawPart(ruth, {}, { getRandom: createSeededRandom('other') })).toBe(drawPart(ruth));
  });

  it('varies an unnamed person by seed', () => {
    const { man } = PEOPLE_PARTS;
    expect(drawPart(man, {}, { getRandom: createSeededRandom('other') })).not.toBe(drawPart(man));
  });
});

describe('poses', () => {
  const { isaac } = PEOPLE_PARTS;

  it('draws a standing man at the scale of the kit', () => {
    expect(isaac.height / ADULT_HEIGHT).toBeCloseTo(1, 1);
  });

  it.each(Object.keys(POSES).filter((pose) => !POSES[pose].defaultProp))(
    'reports the rendered bounds of %s',
    async (pose) => {
      const actual = await measureMarkup(drawPart(isaac, { pose }));
      const expected = isaac.getSize(resolveOptions(isaac, { pose }));
      expect(Math.abs(actual.height - expected.height)).toBeLessThanOrEqual(20);
      expect(Math.abs(actual.reach - expected.width / 2)).toBeLessThanOrEqual(20);
      expect(Math.abs(actual.bottom)).toBeLessThanOrEqual(20);
    },
  );

  it('draws the held item in every pose', () => {
    const heldItem = { markup: '<g id="item"/>', width: 60, height: 60 };
    const posesWithoutItem = Object.keys(POSES).filter(
      (pose) => !drawPart(isaac, { pose }, { heldItem }).includes(heldItem.markup),
    );
    expect(posesWithoutItem).toEqual([]);
  });

  it('seats a gesturing person on a mount', () => {
    const getHeight = (pose) => isaac.getSize(resolveOptions(isaac, { pose }), ANIMAL_PARTS.donkey).height;
    expect(getHeight('pointing')).toBe(getHeight('riding'));
  });

  it('lowers the seat of a kneeling camel', () => {
    const { camel } = ANIMAL_PARTS;
    const [, kneelingY] = camel.getSeat(resolveOptions(camel, { posture: 'kneeling' }));
    expect(kneelingY - camel.seat[1]).toBeGreaterThan(100);
  });
});
