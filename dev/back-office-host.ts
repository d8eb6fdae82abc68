import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { fileURLToPath } from 'node:url';

import { BACK_OFFICE_PATH } from '@farm/core/staff/back-office-url';
import { createServer as createViteServer } from 'vite';

const BACK_OFFICE_ROOT = fileURLToPath(new URL('../backoffice', import.meta.url));

/** Serves the back office from its source on a free port, and forwards its API calls to `apiUrl`. */
export async function startBackOfficeHost({ apiUrl }: { apiUrl: string }) {
  const server = createServer();
  const vite = await createViteServer({
    root: BACK_OFFICE_ROOT,
    logLevel: 'warn',
    clearScreen: false,
    server: {
      // On its own server, Vite would exit the process at SIGTERM, before the stack has stopped.
      middlewareMode: true,
      ws: { server },
      proxy: { [`${BACK_OFFICE_PATH}/api/`]: apiUrl },
    },
  });
  await once(server.on('request', vite.middlewares).listen(0, '127.0.0.1'), 'listening');
  const { address, port } = server.address() as AddressInfo;

  return {
    url: `http://${address}:${port}${BACK_OFFICE_PATH}/`,
    stop: async () => {
      await vite.close();
      server.close().closeAllConnections();
    },
  };
}
