import { mkdir } from 'node:fs/promises';
import { dirname } from 'node:path';
import sharp from 'sharp';
import type { OverlayOptions } from 'sharp';
import { createSvgDocument } from './svg';

export interface ContactSheetCell {
  svg: string;
  caption: string;
}

/** The cell count of a full 4×3 sheet. More cells add rows; four or fewer are drawn larger. */
export const CELLS_PER_SHEET = 12;

const SHEET_WIDTH = 1600;
const GAP = 6;
const CAPTION_LINE_COUNT = 3;
const CAPTION_LINE_HEIGHT = 18;
const CAPTION_HEIGHT = CAPTION_LINE_COUNT * CAPTION_LINE_HEIGHT + GAP;
const CHARACTER_WIDTH = 7.8;

const escapeXml = (text: string): string => text.replace(/[<>&]/g, (character) => `&#${character.charCodeAt(0)};`);

export function wrapCaption(caption: string, maxLength: number): string[] {
  const linePattern = new RegExp(`\\S.{0,${maxLength - 1}}(?=\\s|$)|\\S{${maxLength}}`, 'gu');
  const lines: string[] = caption.match(linePattern) ?? [];
  if (lines.length <= CAPTION_LINE_COUNT) return lines;
  return [...lines.slice(0, CAPTION_LINE_COUNT - 1), `${lines[CAPTION_LINE_COUNT - 1]}…`];
}

function drawCaption(caption: string, width: number): string {
  const lines = wrapCaption(caption, Math.floor(width / CHARACTER_WIDTH)).map(
    (line, index) =>
      `<text x="2" y="${(index + 1) * CAPTION_LINE_HEIGHT - 2}" font-family="sans-serif" font-size="14" fill="#1e2a4a">${escapeXml(line)}</text>`,
  );
  return createSvgDocument(width, CAPTION_HEIGHT, lines.join(''));
}

/** Writes square pictures as a captioned grid, in the image format that the extension of `outputPath` names. */
export async function writeContactSheet(cells: readonly ContactSheetCell[], outputPath: string): Promise<void> {
  if (cells.length === 0) throw new Error(`No cells to write to ${outputPath}.`);
  const columnCount = cells.length <= 4 ? 2 : 4;
  const columnWidth = SHEET_WIDTH / columnCount;
  const pictureSize = columnWidth - GAP;
  const rowHeight = pictureSize + CAPTION_HEIGHT;
  const overlays = await Promise.all(
    cells.map(async ({ svg, caption }, index): Promise<OverlayOptions[]> => {
      const left = (index % columnCount) * columnWidth + GAP / 2;
      const top = Math.floor(index / columnCount) * rowHeight;
      const picture = await sharp(Buffer.from(svg)).resize(pictureSize, pictureSize).png().toBuffer();
      return [
        { input: picture, left, top },
        { input: Buffer.from(drawCaption(caption, pictureSize)), left, top: top + pictureSize },
      ];
    }),
  );
  const width = Math.min(cells.length, columnCount) * columnWidth;
  const height = Math.ceil(cells.length / columnCount) * rowHeight;
  await mkdir(dirname(outputPath), { recursive: true });
  await sharp({ create: { width, height, channels: 3, background: '#ffffff' } })
    .composite(overlays.flat())
    .toFile(outputPath);
}
