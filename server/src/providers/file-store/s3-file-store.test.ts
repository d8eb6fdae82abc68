import { afterAll, beforeEach, expect, test } from 'vitest';

import { startHttpStandIn } from '../../../../dev/stand-ins/http-stand-in';
import { createS3FileStore } from './s3-file-store';

const BYTES = Buffer.from('photo');
const BYTES_MD5 = 'WuDByKUmC8e2ZI9vvRFcNQ==';
const uploads: unknown[] = [];

const standIn = await startHttpStandIn((server) => {
  server.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, done) => {
    done(null, body);
  });
  server.put('/*', ({ url, headers, body }, reply) => {
    uploads.push({ url, authorization: headers.authorization, body });
    return reply.send();
  });
  server.put('/locked/*', ({ headers }, reply) =>
    reply.status(headers['content-md5'] === BYTES_MD5 ? 200 : 400).send(),
  );
  server.get('/photos/stalled.jpg', (_request, reply) => {
    reply.hijack().raw.writeHead(200, { 'content-length': 100 }).write(BYTES);
  });
});
const settings = {
  S3_ENDPOINT: standIn.url,
  S3_REGION: 'local',
  S3_ACCESS_KEY_ID: 'test-key-id',
  S3_SECRET_ACCESS_KEY: 'test-secret',
  S3_TIMEOUT_MS: 30_000,
};
const store = createS3FileStore(settings, 'photos');
const shortTimeoutStore = createS3FileStore({ ...settings, S3_TIMEOUT_MS: 200 }, 'photos');

beforeEach(() => standIn.setFault(undefined));
afterAll(() => standIn.stop());

function setNotFoundFault(code: string) {
  standIn.setFault({ kind: 'status', status: 404, body: `<Error><Code>${code}</Code></Error>` });
}

test('an upload goes to the configured endpoint, signed with the configured key', async () => {
  await store.putFile('owner/a.jpg', BYTES);

  expect(uploads).toEqual([
    {
      url: expect.stringMatching(/^\/photos\/owner\/a\.jpg/),
      authorization: expect.stringContaining('Credential=test-key-id/'),
      body: BYTES,
    },
  ]);
});

test('an upload has the Content-MD5 that a bucket with Object Lock requires', async () => {
  const lockedStore = createS3FileStore(settings, 'locked');

  await expect(lockedStore.putFile('a.zip', BYTES)).resolves.toBeUndefined();
});

test.each(['S3_ENDPOINT', 'S3_ACCESS_KEY_ID', 'S3_SECRET_ACCESS_KEY'])(
  'no store is created without %s',
  (name) => {
    expect(() => createS3FileStore({ ...settings, [name]: undefined }, 'photos')).toThrow(name);
  },
);

test('a missing file reads as null', async () => {
  setNotFoundFault('NoSuchKey');

  expect(await store.getFile('a.jpg')).toBeNull();
});

test('a missing bucket is an error', async () => {
  setNotFoundFault('NoSuchBucket');

  await expect(store.getFile('a.jpg')).rejects.toMatchObject({ name: 'NoSuchBucket' });
});

test.each(['putFile', 'getFile', 'deleteFile'] as const)(
  '%s times out when the server hangs',
  async (method) => {
    standIn.setFault({ kind: 'hang' });

    await expect(shortTimeoutStore[method]('a.jpg', BYTES)).rejects.toThrow(/abort/i);
  },
);

test('a download times out when its body stalls', async () => {
  await expect(shortTimeoutStore.getFile('stalled.jpg')).rejects.toThrow(/abort/i);
});
