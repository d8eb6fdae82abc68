import { afterAll, beforeAll, expect, test } from 'vitest';

import { startTestServer, type TestServer } from '../../test/support/test-server';

let server: TestServer;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

function sendControlRequest(method: string, path: string, body?: unknown) {
  const headers = { 'content-type': 'application/json' };
  return fetch(server.controlUrl + path, { method, headers, body: JSON.stringify(body) });
}

test('accepts a JSON content type without a body', async () => {
  expect((await sendControlRequest('POST', '/settle')).status).toBe(200);
});
