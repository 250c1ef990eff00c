import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import sirv from 'sirv';

export const SITE_DIRECTORY = 'test/app/dist';

/** Serves an exported site on a free port, for a caller that must stop or change it. */
export async function startSiteServer(directory = SITE_DIRECTORY) {
  const server = createServer(sirv(directory, { single: true, dev: true }));
  await once(server.listen(0, 'localhost'), 'listening');
  return {
    url: `http://localhost:${(server.address() as AddressInfo).port}`,
    stop() {
      server.close();
      server.closeAllConnections();
    },
  };
}
