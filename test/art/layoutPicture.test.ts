import { describe, expect, it } from 'vitest';
import { getBounds, getCoveredRatio } from '../../pipeline/art/composer/bounds';
import { layoutPicture } from '../../pipeline/art/composer/layoutPicture';
import { parsePicture } from '../../pipeline/art/composer/parsePicture';

const getPlacements = (source) => layoutPicture(parsePicture(source), 'seed');
const getDrawingOrder = (source) => getPlacements(source).map(({ line }) => line.name);
const getAllBounds = (source) => getPlacements(source).map(getBounds);

describe('layoutPicture', () => {
  it.each([
    ['close', 0.68],
    ['medium', 0.52],
    ['wide', 0.32],
  ])('scales an adult in a %s shot to %f of the height', (shot, expected) => {
    const [{ top, bottom }] = getAllBounds(`desert ${shot}\nmoses`);
    expect((bottom - top) / 1200).toBeCloseTo(expected, 1);
  });

  it('draws rows from far to front', () => {
    expect(getDrawingOrder('desert\nmoses\naaron far\nmiriam middle')).toEqual(['aaron', 'miriam', 'moses']);
  });

  it('draws light, large parts, swarms, then people within a row', () => {
    expect(getDrawingOrder('desert\nmoses\nfrog count:20\noak\nglow')).toEqual(['glow', 'oak', 'frog', 'moses']);
  });

  it('turns a rider with the mount', () => {
    const [, rider] = getPlacements('road\ndonkey left\nbalaam on:donkey riding');
    expect(rider.isFlipped).toBe(true);
  });

  it('rests a part on the seat of its support', () => {
    const [rock, jar] = getPlacements('desert\nrock 30\njar on:rock');
    expect([jar.x, jar.y]).toEqual([360, rock.y - 122 * rock.scale]);
  });

  it('keeps the contents of a bubble inside it', () => {
    const [bubble, ...contents] = getAllBounds('desert\ndream 60\noak in:dream\ncow in:dream count:7');
    expect(contents.map((bounds) => getCoveredRatio(bounds, bubble))).toEqual([1, 1]);
  });

  it('fits an oversized part to the canvas', () => {
    const [bounds] = getAllBounds('desert close\nmountain');
    expect(getCoveredRatio(bounds, { left: 0, top: 0, right: 1200, bottom: 1200 })).toBe(1);
  });

  it('fills the frame with the object of a still life', () => {
    const [{ left, top, right, bottom }] = getAllBounds('desert still-life\nring');
    expect(Math.max(right - left, bottom - top)).toBeGreaterThan(750);
  });

  it('floats a boat and submerges a person in the water row', () => {
    expect(getPlacements('river\nboat 30\nman 80 water').map(({ contact }) => contact)).toEqual(['floating', 'wading']);
  });

  it('puts a part in the water where the setting has no land', () => {
    expect(getPlacements('flood\nnoahs-ark')[0].row).toBe('water');
  });

  it('lifts any part that is flying', () => {
    expect(getPlacements('desert\nangel flying')[0].contact).toBe('air');
  });

  it.each(['sheep', 'bread', 'locust'])('arranges count: copies of %s', (name) => {
    expect(getPlacements(`desert\n${name} count:7`)[0].copies).toHaveLength(7);
  });
});
