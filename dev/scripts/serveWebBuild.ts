import { createServer } from 'node:http';
import path from 'node:path';
import sirv from 'sirv';
import { getAppPort } from '../ports';
import { startPackHost } from './startPackHost';

// `dev` makes sirv read the directory on each request, so a new export is served without a restart.
const serveFile = sirv(path.resolve(__dirname, '../dist'), { single: true, dev: true, etag: true });
const port = getAppPort();

startPackHost();
createServer(serveFile).listen(port, 'localhost', () =>
  console.log(`Serving the web build at http://localhost:${port}`),
);
