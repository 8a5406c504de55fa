import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';
import { pickFile } from '../backup/backupActions';
import { WORST_IMPORTS } from './worstImports';
import { WORST_INDEXES, WORST_PACKS } from './worstPacks';

async function installTobit(library) {
  return { code: await library.installBook('TOB'), message: library.listBooks()[0].errorDetail };
}

/** The caps are those of docs/data.md. `readInput` resolves to the refusal's code and message. */
export const READERS = {
  index: {
    maxHeapMegabytes: 96,
    maxMilliseconds: 2000,
    inputBuilders: WORST_INDEXES,
    readInput({ adapters, library }, bytes) {
      adapters.packService.responses['index.json'] = { kind: 'body', text: bytes.toString() };
      return installTobit(library);
    },
  },
  pack: {
    maxHeapMegabytes: 256,
    maxMilliseconds: 5000,
    inputBuilders: WORST_PACKS,
    readInput({ adapters, library }, archive) {
      adapters.packService.archives = [archive];
      return installTobit(library);
    },
  },
  import: {
    maxHeapMegabytes: 1024,
    maxMilliseconds: 15_000,
    inputBuilders: WORST_IMPORTS,
    readInput: (services, bytes) =>
      pickFile(services, bytes).then(
        () => ({ code: null }),
        ({ reason, message }) => ({ code: reason, message }),
      ),
  },
};

/** Reads each input in a child process whose heap is capped, and rejects if that process runs out of memory. */
export async function readWithinHeapCap(readerName, inputNames = Object.keys(READERS[readerName].inputBuilders)) {
  const { stdout } = await promisify(execFile)(process.execPath, [
    `--max-old-space-size=${READERS[readerName].maxHeapMegabytes}`,
    '--import=tsx',
    path.join(__dirname, 'readInputs.ts'),
    readerName,
    ...inputNames,
  ]);
  return stdout
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
}
