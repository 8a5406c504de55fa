import { PACKS_DIRECTORY } from '../../pipeline/paths';
import { createPackHost } from '../../server/packHost';
import { getAppPort, getPackHostPort } from '../ports';

export function startPackHost(): void {
  const port = getPackHostPort(getAppPort());
  createPackHost(PACKS_DIRECTORY)
    .on('error', (error) => {
      console.error(`The pack host cannot listen on port ${port} (TENTLIGHT_PORT + 1): ${error.message}`);
      process.exit(1);
    })
    .listen(port, 'localhost');
}
