import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { composePicture } from '../../pipeline/art/composePicture';

const RASTER_SIZE = 300;

/** Returns the rows of the red pixels, from top to bottom, with one entry for each pixel. */
async function listRedRows(source) {
  const { svg } = composePicture(source, 'seed');
  const pixels = await sharp(Buffer.from(svg)).resize(RASTER_SIZE).removeAlpha().raw().toBuffer();
  const rows = [];
  for (let index = 0; index < RASTER_SIZE * RASTER_SIZE; index++) {
    const [red, green] = pixels.subarray(index * 3);
    if (red - green > 90) rows.push(Math.floor(index / RASTER_SIZE));
  }
  return rows;
}

describe('a held shovel', () => {
  it.each(['standing', 'working'])('has its blade below its handle when %s', async (pose) => {
    // The color applies to the blade and the handle's ring; most of its pixels are in the blade.
    const rows = await listRedRows(`void\nisaac ${pose} holding:shovel+red`);
    const medianRow = rows[Math.floor(rows.length / 2)];
    const centerRow = (rows[0] + rows.at(-1)) / 2;
    expect(medianRow).toBeGreaterThan(centerRow);
  });
});
