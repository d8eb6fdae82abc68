import type { FastifyInstance } from 'fastify';

const IDLE_CHECK_INTERVAL_MS = 100;

/** Refuses new connections, and resolves when the running requests have been answered. */
export async function drainServer(api: FastifyInstance): Promise<void> {
  // Node closes idle connections once. One that is busy then would stay until its keep-alive ends.
  const interval = setInterval(() => {
    api.server.closeIdleConnections();
  }, IDLE_CHECK_INTERVAL_MS);
  try {
    await api.close();
  } finally {
    clearInterval(interval);
  }
}
