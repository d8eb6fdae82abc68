import { afterAll, beforeEach, expect, test } from 'vitest';

import { createLogger } from '../entry/create-logger';
import { createHttpServer } from './http-server';

const lines: object[] = [];
const log = createLogger('info', { write: (line) => lines.push(JSON.parse(line)) });
const server = await createHttpServer(log, { TRUSTED_PROXIES: [] });
server.get('/answered', () => ({}));
server.get('/disconnected', (request) => {
  request.socket.destroy();
});
const url = await server.listen({ host: '127.0.0.1', port: 0 });

beforeEach(() => {
  lines.length = 0;
});
afterAll(() => server.close());

test('a request is logged in one line with its path and status', async () => {
  await fetch(`${url}/answered`);

  await expect
    .poll(() => lines)
    .toMatchObject([{ req: { method: 'GET', path: '/answered' }, res: { statusCode: 200 } }]);
});

test('a request that loses its connection is logged as aborted', async () => {
  await expect(fetch(`${url}/disconnected`)).rejects.toThrow();

  await expect
    .poll(() => lines)
    .toMatchObject([{ req: { path: '/disconnected' }, msg: 'Request aborted' }]);
});
