import { producerRoutes } from '@farm/core/api/route-table';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { startTestServer, type TestServer } from '../../../test/support/test-server';

let server: TestServer;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

test('an error is a problem document', async () => {
  const response = await server.sendRequest('GET', '/missing');
  expect(response.headers.get('content-type')).toContain('application/problem+json');
  expect(await response.json()).toMatchObject({ status: 404, code: 'notFound' });
});

test('invalid input names the value and the rule', async () => {
  const response = await server.sendRequest('POST', '/auth/otp', { body: { contact: '12' } });
  expect(await response.json()).toMatchObject({
    code: 'invalidInput',
    errors: [{ path: 'contact', message: 'invalidContact' }],
  });
});

test('malformed JSON is invalid input', async () => {
  const response = await fetch(`${server.apiUrl}/auth/otp`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: '{"contact":',
  });
  expect(await response.json()).toMatchObject({ status: 400, code: 'invalidInput' });
});

test('a JSON body over 1 MB is refused with the limit', async () => {
  const body = { contact: 'x'.repeat(1024 * 1024) };
  const response = await server.sendRequest('POST', '/auth/otp', { body });
  expect(await response.json()).toMatchObject({
    status: 413,
    detail: expect.stringContaining('1 MB'),
  });
});

test('the OpenAPI document describes every route of the table', async () => {
  const { paths } = await server.createClient().getOpenApiDocument();
  const operations = Object.values(paths).flatMap((path) => Object.values(path));
  expect(operations.map(({ operationId }) => operationId)).toEqual(
    expect.arrayContaining(Object.keys(producerRoutes)),
  );
});

test('a large JSON reply is compressed', async () => {
  const response = await server.sendRequest('GET', '/openapi.json');
  expect(response.headers.get('content-encoding')).toBe('gzip');
  expect(await response.json()).toHaveProperty('paths');
});
