import { pino } from 'pino';
import { expect, test } from 'vitest';
import { z } from 'zod';

import { createHttpServer } from './http-server';

const responseSchema = z.array(z.object({ owner: z.object({ name: z.string() }) }));

async function sendResponse(response: unknown) {
  const server = await createHttpServer(pino({ level: 'silent' }), { TRUSTED_PROXIES: [] });
  server.get('/', { schema: { response: { 200: responseSchema } } }, () => response);
  return (await server.inject('/')).json();
}

test('a response loses every property that its schema lacks', async () => {
  expect(await sendResponse([{ id: 1, owner: { name: 'A', passwordHash: 'hash' } }])).toEqual([
    { owner: { name: 'A' } },
  ]);
});

test('a response that violates its schema becomes an internal error', async () => {
  expect(await sendResponse([{ owner: { name: 1 } }])).toMatchObject({ code: 'internalError' });
});
