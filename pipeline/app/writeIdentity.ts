import path from 'node:path';
import sharp from 'sharp';
import { applyClip, createSvgDocument } from '../art/svg';
import { APP_BUILD_DIRECTORY } from '../paths';
import { writeFileIfChanged } from '../writeOutput';
import { CANVAS_SIZE, drawMarkBackground, drawMonochromeMark, drawTentMark, drawWelcomeScene } from './drawTentScene';
import { drawLibraryTile } from './drawLibraryTile';

const OUTPUT_DIRECTORY = path.join(APP_BUILD_DIRECTORY, 'identity');
/** Android may mask an adaptive icon to a circle of 61% of its width. */
const ADAPTIVE_SCALE = 0.58;
const CANVAS_CIRCLE = 'M0 512 A512 512 0 1 0 1024 512 A512 512 0 1 0 0 512Z';

/** Writes the icons, the splash image and the welcome picture to `build/app/identity/`. */
export async function writeIdentity(): Promise<void> {
  const icon = drawMarkBackground(1) + drawTentMark(1);
  const roundIcon = applyClip(CANVAS_CIRCLE, drawMarkBackground(0.88) + drawTentMark(0.88));
  const images = [
    { fileName: 'icon.png', body: icon, size: 1024 },
    { fileName: 'adaptive-foreground.png', body: drawTentMark(ADAPTIVE_SCALE), size: 1024 },
    { fileName: 'adaptive-background.png', body: drawMarkBackground(ADAPTIVE_SCALE), size: 1024 },
    { fileName: 'adaptive-monochrome.png', body: drawMonochromeMark(ADAPTIVE_SCALE), size: 1024 },
    { fileName: 'splash.png', body: roundIcon, size: 1024 },
    { fileName: 'favicon.png', body: roundIcon, size: 96 },
    { fileName: 'welcome.webp', body: drawWelcomeScene(), size: 1600 },
    { fileName: 'library-tile.webp', body: drawLibraryTile(), size: 640 },
  ];
  for (const { fileName, body, size } of images) {
    const svg = Buffer.from(createSvgDocument(CANVAS_SIZE, CANVAS_SIZE, body));
    const format = fileName.endsWith('.webp') ? 'webp' : 'png';
    const bytes = await sharp(svg).resize(size).toFormat(format).toBuffer();
    writeFileIfChanged(path.join(OUTPUT_DIRECTORY, fileName), bytes);
  }
}
