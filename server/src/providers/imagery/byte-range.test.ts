import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';

import { Agent } from 'undici';
import { expect, onTestFinished, test } from 'vitest';

import { createRangeFetcher } from './byte-range';

/** Requests bytes 2 to 5 of a file of 10 bytes, from a host that answers with `sendResponse`. */
async function fetchRangeFrom(sendResponse: (response: ServerResponse) => void) {
  const server = createServer((_request, response) => sendResponse(response));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const dispatcher = new Agent();
  onTestFinished(async () => {
    await dispatcher.destroy();
    server.close();
  });
  const url = `http://127.0.0.1:${String(server.address().port)}/band.tif`;
  return String(await createRangeFetcher(dispatcher)(url, 2, Buffer.alloc(4)));
}

function writePartialHead(response: ServerResponse, contentRange = 'bytes 2-5/10') {
  return response.writeHead(206, { 'content-range': contentRange });
}

test('an informational response before the range is ignored', async () => {
  const bytes = await fetchRangeFrom((response) => {
    response.writeProcessing();
    writePartialHead(response).end('2345');
  });

  expect(bytes).toBe('2345');
});

test('a redirect is refused', async () => {
  const bytes = fetchRangeFrom((response) => response.writeHead(307, { location: '/' }).end());

  await expect(bytes).rejects.toThrow('got HTTP 307');
});

test('a range at another offset is refused', async () => {
  const bytes = fetchRangeFrom((response) =>
    writePartialHead(response, 'bytes 0-3/10').end('0123'),
  );

  await expect(bytes).rejects.toThrow('Unexpected Content-Range bytes 0-3/10');
});

test('a body longer than the range is refused before it ends', async () => {
  const bytes = fetchRangeFrom((response) =>
    writePartialHead(response, 'bytes 2-9/10').write('23456'),
  );

  await expect(bytes).rejects.toThrow('more than the 4 requested bytes');
});

test('a connection that closes within the body fails the read', async () => {
  const bytes = fetchRangeFrom((response) =>
    writePartialHead(response).write('23', () => response.destroy()),
  );

  await expect(bytes).rejects.toThrow('Reading bytes=2-5');
});
