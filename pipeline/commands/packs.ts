// npm run packs [-- --release]
import { parseArgs } from 'node:util';
import { computeInputHash, isBuildUpToDate, removeBuildStamp, writeBuildStamp } from '../pack/buildStamp';
import { runCommand } from './runCommand';

void runCommand(async (args) => {
  const { release } = parseArgs({ args, options: { release: { type: 'boolean', default: false } } }).values;
  const inputHash = computeInputHash();
  if (!release && isBuildUpToDate(inputHash)) return console.log('The packs are up to date.');

  removeBuildStamp();
  // Imported late: loading the drawing kit takes longer than the check above.
  const { buildAll } = await import('../buildAll');
  const { isComplete } = await buildAll(release);
  // Without a stamp, the next run looks again for the text of a book that was left out.
  if (isComplete) writeBuildStamp(inputHash);
});
