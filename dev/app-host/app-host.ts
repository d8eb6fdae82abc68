import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';

import httpProxy from '@fastify/http-proxy';
import staticFiles from '@fastify/static';
import Fastify from 'fastify';

const require = createRequire(import.meta.url);
const MAPLIBRE_DIRECTORY = join(dirname(require.resolve('maplibre-gl/package.json')), 'dist');

export interface BackendUrls {
  apiUrl: string;
  controlUrl: string;
}

interface AppHostOptions extends BackendUrls {
  app: { exportDirectory: string } | { metroUrl: string };
  /** 0 lets the system choose. */
  port: number;
}

/** Serves the browser app with the API on the same origin, so that the server needs no CORS. */
export async function startAppHost({ apiUrl, controlUrl, app, port }: AppHostOptions) {
  const host = Fastify({ forceCloseConnections: true });
  // By default the proxy repeats a GET that is answered with 503, which would hide it from the app.
  await host.register(httpProxy, { prefix: '/api', upstream: apiUrl, retryMethods: [] });
  await host.register(httpProxy, { prefix: '/control', upstream: controlUrl });
  // Metro does not emit maplibre-gl's worker.
  await host.register(staticFiles, { prefix: '/maplibre/', root: MAPLIBRE_DIRECTORY });

  if ('metroUrl' in app) {
    await host.register(httpProxy, { upstream: app.metroUrl, websocket: true });
  } else {
    await host.register(staticFiles, { root: app.exportDirectory, decorateReply: false });
  }

  const url = await host.listen({ host: '127.0.0.1', port });
  return { url, stop: () => host.close() };
}
