import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';

import { type BackendUrls, startAppHost } from './app-host';
import { startMetro } from './expo-cli';

// The browser keeps the session by origin, so a constant port keeps a developer signed in.
const PREFERRED_PORT = 8081;
const ANY_PORT = 0;

/** Serves the app to a browser from Metro, which reloads it when a file changes. */
export async function startBrowserApp(backendUrls: BackendUrls) {
  const metro = await startMetro(await probePort(ANY_PORT));
  const port = await probePort(PREFERRED_PORT).catch(() => ANY_PORT);
  const host = await startAppHost({ ...backendUrls, app: { metroUrl: metro.url }, port });

  return {
    url: host.url,
    stop: async () => {
      await Promise.all([host.stop(), metro.stop()]);
    },
  };
}

/** Binds `port` and releases it. Resolves to the bound port, and rejects when it is in use. */
async function probePort(port: number): Promise<number> {
  const server = createServer().listen(port, '127.0.0.1');
  await once(server, 'listening');
  const address = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return address.port;
}
