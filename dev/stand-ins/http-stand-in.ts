import type { Socket } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

import Fastify, { type FastifyInstance } from 'fastify';

/** How a stand-in misbehaves, for tests of a provider's error handling. */
export type Fault = {
  /** Limits the fault to requests whose URL matches. */
  urlPattern?: RegExp;
} & (
  | { kind: 'status'; status: number; body?: string }
  /** Accepts the request and never answers. */
  | { kind: 'hang' }
  /** Sends the usual status and the first half of the body. */
  | { kind: 'truncate' }
  | { kind: 'delay'; delayMs: number }
);

export interface HttpStandIn {
  url: string;
  /** The path and query of every request so far, oldest first. */
  requestUrls: string[];
  /** Applies to every later request, until it is called with undefined. */
  setFault: (fault: Fault | undefined) => void;
  /** Fails the requests that hang, without the wait for their timeouts. */
  dropHangingRequests: () => void;
  stop: () => Promise<void>;
}

/** Serves the routes that `addRoutes` registers, on a free loopback port. */
export async function startHttpStandIn(
  addRoutes: (server: FastifyInstance) => void,
): Promise<HttpStandIn> {
  const server = Fastify({ forceCloseConnections: true });
  const requestUrls: string[] = [];
  const hangingSockets: Socket[] = [];
  let currentFault: Fault | undefined;
  const findFault = (url: string) =>
    currentFault?.urlPattern?.test(url) === false ? undefined : currentFault;

  server.addHook('onRequest', async (request, reply) => {
    requestUrls.push(request.url);
    const fault = findFault(request.url);
    if (fault?.kind === 'delay') await sleep(fault.delayMs);
    if (fault?.kind === 'hang') {
      reply.hijack();
      hangingSockets.push(request.socket);
    }
    if (fault?.kind === 'status') await reply.status(fault.status).send(fault.body);
  });
  server.addHook('onSend', (request, reply, payload: string | Buffer | undefined) => {
    if (findFault(request.url)?.kind !== 'truncate' || !payload) return Promise.resolve(payload);
    const bytes = Buffer.from(payload);
    reply.removeHeader('content-length');
    return Promise.resolve(bytes.subarray(0, Math.floor(bytes.length / 2)));
  });
  addRoutes(server);

  return {
    url: await server.listen({ host: '127.0.0.1', port: 0 }),
    requestUrls,
    setFault: (fault) => {
      currentFault = fault;
    },
    dropHangingRequests: () => {
      for (const socket of hangingSockets.splice(0)) socket.destroy();
    },
    stop: () => server.close(),
  };
}
