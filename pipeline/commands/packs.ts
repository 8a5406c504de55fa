// npm run packs [-- --release]
import { parseArgs } from 'node:util';
import { computeInputHash, readCurrentStamp, removeBuildStamp, writeBuildStamp } from '../pack/buildStamp';
import { runCommand } from './runCommand';

/** Resolves to a notice for each book that the build lacks. */
async function updateBuild(isRelease: boolean): Promise<string[]> {
  const inputHash = computeInputHash();
  const stamp = isRelease ? null : readCurrentStamp(inputHash);
  if (stamp) {
    console.log('The packs are up to date.');
    return stamp.notices;
  }

  removeBuildStamp();
  // Imported late: loading the drawing kit takes longer than the check above.
  const { buildAll } = await import('../buildAll');
  const notices = await buildAll(isRelease);
  writeBuildStamp(inputHash, notices);
  return notices;
}

void runCommand(async (args) => {
  const { release } = parseArgs({ args, options: { release: { type: 'boolean', default: false } } }).values;
  for (const notice of await updateBuild(release)) console.warn(notice);
});
