// tsx test/limits/readInputs.ts READER INPUT...: prints one JSON line for each input.
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { createServices } from '../../services/createServices';
import { buildPackArchive, buildTestPack } from '../support/packBuilder';
import { createTestAdapters } from '../support/testAdapters';
import { READERS } from './readers';

async function measureRead({ inputBuilders, readInput }, inputName) {
  const rootDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'tentlight-'));
  const services = await createServices(
    createTestAdapters(rootDirectory, { catalogArchives: [buildPackArchive(buildTestPack({ bookId: 'TOB' }))] }),
  );
  try {
    const input = inputBuilders[inputName]();
    const startTime = performance.now();
    const refusal = await readInput(services, input);
    return { inputName, ...refusal, milliseconds: performance.now() - startTime };
  } finally {
    await services.close();
    fs.rmSync(rootDirectory, { recursive: true });
  }
}

async function printResults([readerName, ...inputNames]) {
  for (const inputName of inputNames) console.log(JSON.stringify(await measureRead(READERS[readerName], inputName)));
}

void printResults(process.argv.slice(2));
