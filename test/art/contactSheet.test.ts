import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import sharp from 'sharp';
import { describe, expect, it, onTestFinished } from 'vitest';
import { wrapCaption, writeContactSheet } from '../../pipeline/art/contactSheet';
import { createSvgDocument, drawRect } from '../../pipeline/art/svg';

describe('contact sheet', () => {
  it('writes a 4×3 grid whose captions contain XML syntax', async () => {
    const directory = await mkdtemp(join(tmpdir(), 'sheet-'));
    onTestFinished(() => rm(directory, { recursive: true }));
    const outputPath = join(directory, 'sheet.png');
    const cell = { svg: createSvgDocument(10, 10, drawRect(0, 0, 10, 10, '#ff0000')), caption: 'Cain & <Abel>' };
    await writeContactSheet(Array(12).fill(cell), outputPath);
    expect(await sharp(outputPath).metadata()).toMatchObject({ width: 1600, height: 1362 });
  });

  it('wraps a caption between words', () => {
    expect(wrapCaption('Ruth gleans in the field', 12)).toEqual(['Ruth gleans', 'in the field']);
  });

  it('truncates a caption after three lines', () => {
    expect(wrapCaption('one two six ten', 4)).toEqual(['one', 'two', 'six…']);
  });
});
