import { existsSync } from 'node:fs';
import path from 'node:path';
import { createPackHost } from './packHost';

const packsDirectory = path.resolve(__dirname, '../build/packs');
const port = Number(process.env.PORT ?? 8082);
const host = process.env.HOST ?? '127.0.0.1';

if (!existsSync(path.join(packsDirectory, 'index.json'))) {
  console.error('build/packs/index.json does not exist: run `npm run packs` first.');
  process.exit(1);
}

createPackHost(packsDirectory).listen(port, host, () =>
  console.log(`Pack host: http://${host}:${port}/packs/index.json`),
);
