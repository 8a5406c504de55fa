import { createServer, type Server, type ServerResponse } from 'node:http';
import sirv from 'sirv';

const ROUTE_PATTERN = /^\/packs(\/(?:index\.json|[A-Z0-9]{3}-\d+\.zip))(?:\?.*)?$/;

function setResponseHeaders(response: ServerResponse, pathname: string): void {
  // A zip's name holds its version, so its bytes never change; the index changes with every release.
  response.setHeader('Cache-Control', pathname.endsWith('.zip') ? 'public, max-age=31536000, immutable' : 'no-cache');
}

/** Serves the index and the zips in `packsDirectory` under `/packs/`. It sets no cookie and logs no request. */
export function createPackHost(packsDirectory: string): Server {
  // `dev` makes sirv read the directory on each request, so new packs are served without a restart.
  const serveFile = sirv(packsDirectory, { dev: true, etag: true, extensions: [], setHeaders: setResponseHeaders });

  return createServer((request, response) => {
    // The packs are public, and the browser build runs on another origin.
    response.setHeader('Access-Control-Allow-Origin', '*');
    const filePath = ROUTE_PATTERN.exec(request.url ?? '')?.[1];
    if (!filePath) {
      response.writeHead(404).end();
    } else if (request.method !== 'GET' && request.method !== 'HEAD') {
      response.writeHead(405, { Allow: 'GET, HEAD' }).end();
    } else {
      request.url = filePath;
      serveFile(request, response);
    }
  });
}
