import { EventEmitter, once } from 'node:events';

import Fastify from 'fastify';
import { expect, test, vi } from 'vitest';

import { drainServer } from './drain-server';

test('draining answers a running request and then closes its keep-alive connection', async () => {
  const events = new EventEmitter();
  const api = Fastify({ keepAliveTimeout: 600_000 });
  api.get('/', async () => {
    events.emit('received');
    await vi.waitUntil(() => !api.server.listening, { timeout: 30_000 });
    return 'answered';
  });
  const response = fetch(await api.listen({ host: '127.0.0.1', port: 0 }));
  await once(events, 'received');

  await drainServer(api);

  expect(await (await response).text()).toBe('answered');
});
