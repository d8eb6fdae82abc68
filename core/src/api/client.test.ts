import { expect, test } from 'vitest';
import { z } from 'zod';

import { createApiClient } from './client';
import { ApiError, ConnectionError } from './client-errors';

const routes = {
  deleteItem: {
    method: 'DELETE',
    path: '/items/:id',
    access: 'producer',
    response: { kind: 'empty', status: 204 },
  },
  getImage: {
    method: 'GET',
    path: '/image',
    access: 'producer',
    response: { kind: 'file', contentType: 'image/png' },
  },
  listItems: {
    method: 'GET',
    path: '/items',
    access: 'producer',
    response: { kind: 'page', itemSchema: z.string() },
  },
};

function createClient(fetch) {
  return createApiClient(routes, { baseUrl: '', fetch, timeoutMs: 1 });
}

test('a path parameter is encoded', async () => {
  const urls = [];
  const client = createClient(async (url) => {
    urls.push(url);
    return new Response(null, { status: 204 });
  });
  await client.deleteItem({ params: { id: '../a?b' } });
  expect(urls).toEqual(['/items/..%2Fa%3Fb']);
});

test('a problem document is an ApiError', async () => {
  const problem = { title: 'Not Found', status: 404, code: 'notFound', detail: 'No item' };
  const client = createClient(async () => Response.json(problem, { status: 404 }));
  await expect(client.deleteItem()).rejects.toEqual(new ApiError(problem));
});

test("a captive portal's page is a ConnectionError", async () => {
  const client = createClient(async () => new Response('<html>Sign in</html>'));
  await expect(client.deleteItem()).rejects.toBeInstanceOf(ConnectionError);
});

test('a request with no response times out', async () => {
  const client = createClient(
    (_url, { signal }) =>
      new Promise((_resolve, reject) => signal.addEventListener('abort', reject)),
  );
  await expect(client.deleteItem()).rejects.toThrow('timed out');
});

test('a page carries the cursor of its Link header', async () => {
  const headers = { link: '</items?limit=1&cursor=abc>; rel="next"' };
  const client = createClient(async () => Response.json(['first'], { headers }));
  expect(await client.listItems()).toEqual({ items: ['first'], nextCursor: 'abc' });
});

test('a file shorter than its Content-Length is a ConnectionError', async () => {
  const headers = { 'content-type': 'image/png', 'content-length': '3' };
  const client = createClient(async () => new Response(Uint8Array.of(1, 2), { headers }));
  await expect(client.getImage()).rejects.toBeInstanceOf(ConnectionError);
});

test('a decompressed file may be shorter than its Content-Length', async () => {
  const headers = {
    'content-type': 'image/png',
    'content-length': '22',
    'content-encoding': 'gzip',
  };
  const client = createClient(async () => new Response(Uint8Array.of(1, 2), { headers }));
  expect(await client.getImage()).toEqual(Uint8Array.of(1, 2));
});
