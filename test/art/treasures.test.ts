import { readFileSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { parse } from 'yaml';
import { drawTreasure, TREASURE_IDS } from '../../pipeline/art/treasures';
import { listBooks } from '../../pipeline/content/books';

const listedIds = listBooks().flatMap(({ directory }) =>
  parse(readFileSync(path.join(directory, 'treasures.yaml'), 'utf8')).map((treasure) => treasure.id),
);

describe('drawTreasure', () => {
  it('has exactly one drawing for each treasure that the books list', () => {
    expect([...TREASURE_IDS].sort()).toEqual([...listedIds].sort());
  });

  it('throws for an unknown id', () => {
    expect(() => drawTreasure('golden-goose')).toThrow('No drawing for treasure id "golden-goose".');
  });

  it.each(TREASURE_IDS)('fills the frame with %s and leaves a transparent margin', async (id) => {
    const { info } = await sharp(Buffer.from(drawTreasure(id)), { density: 18 })
      .trim({ background: '#00000000' })
      .raw()
      .toBuffer({ resolveWithObject: true });
    const fillRatio = Math.max(info.width, info.height) / 128;
    expect(fillRatio).toBeGreaterThan(0.85);
    expect(fillRatio).toBeLessThan(0.97);
  });
});
