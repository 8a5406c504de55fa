// Usage: npm run picture -- FILE OUT.png
import { readFile } from 'node:fs/promises';
import { composePicture, findPictureProblems } from '../art/composePicture';
import { writeContactSheet } from '../art/contactSheet';

async function renderPictures([inputPath, outputPath]: string[]): Promise<void> {
  if (!inputPath || !outputPath) throw new Error('Usage: npm run picture -- FILE OUT.png');
  const sources = (await readFile(inputPath, 'utf8')).trim().split(/\n\s*\n/);
  const cells = sources.map((source, index) => {
    const label = String(index + 1);
    for (const problem of findPictureProblems(source, label)) console.warn(`Picture ${label}: ${problem}`);
    return { svg: composePicture(source, label).svg, caption: `${label}. ${source.split(/\r?\n/).join(' / ')}` };
  });
  await writeContactSheet(cells, outputPath);
}

renderPictures(process.argv.slice(2)).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
