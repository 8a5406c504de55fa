import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { composePicture, findPictureProblems } from '../../pipeline/art/composePicture';
import { HOURS, SHOTS, WEATHERS } from '../../pipeline/art/composer/vocabulary';
import { describeKit } from '../../pipeline/art/describeKit';
import { mergePartTables, PARTS } from '../../pipeline/art/partRegistry';
import { SETTINGS } from '../../pipeline/art/settings';

const INVALID_VALUE_PATTERN = /NaN|undefined|Infinity/;

const rasterizePicture = (source) => sharp(Buffer.from(composePicture(source, 'seed').svg)).resize(100);

const readPixel = async (source, left, top) => [
  ...(await rasterizePicture(source).extract({ left, top, width: 1, height: 1 }).raw().toBuffer()),
];

describe('composePicture', () => {
  it('returns the same SVG whatever was composed before', () => {
    const expected = composePicture('camp dusk\nmoses 30', 'a');
    composePicture('nile storm\nboat', 'b');
    expect(composePicture('camp dusk\nmoses 30', 'a')).toEqual(expected);
  });

  it('varies the scenery with the seed', () => {
    expect(composePicture('camp', 'a').svg).not.toBe(composePicture('camp', 'b').svg);
  });

  it('ignores case, spacing, line ends and keyword order', () => {
    const expected = composePicture('camp dusk close\nmoses 30 left happy', 'a');
    expect(composePicture(' Camp  close DUSK\r\n\tMoses happy left 30 \r\n', 'a')).toEqual(expected);
  });

  it.each([...SETTINGS.keys()])('covers the whole canvas in the %s setting', async (setting) => {
    const alpha = await rasterizePicture(`${setting} wide`).extractChannel('alpha').raw().toBuffer();
    expect(Math.min(...alpha)).toBe(255);
  });

  it('writes only valid numbers for any first line', () => {
    const words = [[...SETTINGS.keys()], HOURS, WEATHERS, SHOTS].map((values) => fc.constantFrom(...values));
    const property = fc.property(fc.tuple(...words), (header) => {
      expect(composePicture(`${header.join(' ')}\nsheep count:3`, 'a').svg).not.toMatch(INVALID_VALUE_PATTERN);
    });
    fc.assert(property, { seed: 1, numRuns: 150 });
  });

  it('writes only valid numbers for every part', () => {
    const invalidNames = [...PARTS.keys()].filter((name) =>
      INVALID_VALUE_PATTERN.test(composePicture(`void\n${name}`, 'a').svg),
    );
    expect(invalidNames).toEqual([]);
  });

  it('darkens an ordinary part at night', async () => {
    const [noonRed] = await readPixel('desert noon close\nrock', 45, 88);
    const [nightRed] = await readPixel('desert night close\nrock', 45, 88);
    expect(nightRed).toBeLessThan(noonRed);
  });

  it('keeps the color of a luminous part at night', async () => {
    expect(await readPixel('desert night close\nfire', 50, 88)).toEqual(
      await readPixel('desert noon close\nfire', 50, 88),
    );
  });

  it('aims the focus at the upper body of the marked part', () => {
    const [x, y] = composePicture('field\nsheaf 30\nboaz 70 focus', 'a').focus;
    expect(x).toBe(0.7);
    expect(y).toBeCloseTo(0.52, 1);
  });

  it('shifts the focus a limited distance towards another face', () => {
    const [x] = composePicture('field\nruth 30\nboaz 70 focus', 'a').focus;
    expect(x).toBe(0.59);
  });

  it.each([
    ['', /source is empty/],
    ['dessert', /line 1 "dessert": unknown setting "dessert"; nearest: desert/],
    ['desert nigth', /nearest: night/],
    ['desert\nmosses 30', /line 2 "mosses 30": unknown part "mosses"; nearest: moses/],
    ['desert\nmoses kneelling', /nearest: kneeling/],
    ['desert\nmoses on:camel', /unknown earlier part "camel"/],
    ['desert\nrock\nmoses in:rock', /"rock" is not a bubble/],
    ['desert\nsheep count:5000', /count must be a number from 1 to 80/],
    ['desert\nsheep size:big', /size must be a number/],
    ['desert\nsheep constructor:x', /unknown property "constructor"/],
  ])('rejects %j', (source, expected) => {
    expect(() => composePicture(source, 'a')).toThrow(expected);
  });
});

describe('findPictureProblems', () => {
  it.each([
    ['desert\nmoses 0', /moses \(line 2\) is cut off/],
    ['desert\nmoses 50\naaron 51', /moses \(line 2\) is mostly hidden by aaron/],
    ['sea\nmoses front', /stands on water/],
    ['desert\nmoses water', /setting without water/],
    ['desert wide\nmoses far', /too small/],
  ])('reports %j', (source, expected) => {
    expect(findPictureProblems(source, 'a')).toEqual([expect.stringMatching(expected)]);
  });

  it('accepts the bottom crop of a portrait', () => {
    expect(findPictureProblems('camp portrait\nmoses', 'a')).toEqual([]);
  });

  const manual = readFileSync('docs/pictures.md', 'utf8');
  it.each(Array.from(manual.matchAll(/```picture\n([^`]+)```/g), (match) => match[1]))(
    'accepts example %# of the manual',
    (source) => {
      expect(findPictureProblems(source, 'a')).toEqual([]);
    },
  );
});

describe('part registry', () => {
  it('rejects a duplicate part name', () => {
    const table = { rock: PARTS.get('rock') };
    expect(() => mergePartTables({ first: table, second: table })).toThrow('Duplicate part name "rock"');
  });

  it('lists every part and setting in the kit description', () => {
    const words = new Set(describeKit().split(/[\s[~]/));
    expect([...PARTS.keys(), ...SETTINGS.keys()].filter((name) => !words.has(name))).toEqual([]);
  });
});
