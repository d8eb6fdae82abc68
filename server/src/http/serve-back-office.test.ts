import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import type { FastifyInstance } from 'fastify';
import { pino } from 'pino';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { createHttpServer } from './http-server';
import { serveBackOffice } from './serve-back-office';

const INDEX_HTML = '<!doctype html><title>Back office</title>';

let directory: string;
let server: FastifyInstance;

beforeAll(async () => {
  directory = await mkdtemp(join(tmpdir(), 'farm-back-office-'));
  await mkdir(join(directory, 'dist'));
  await writeFile(join(directory, 'dist/index.html'), INDEX_HTML);
  await writeFile(join(directory, 'package.json'), '{}');
  server = await createHttpServer(pino({ level: 'silent' }), { TRUSTED_PROXIES: [] });
  await serveBackOffice(server, join(directory, 'dist'), {
    MAP_STYLE_URL: 'https://maps.bank.example/style.json?key=abc',
    MAP_TILE_ORIGINS: ['https://tiles.bank.example'],
  });
});
afterAll(async () => {
  await server.close();
  await rm(directory, { recursive: true });
});

test('/staff redirects to /staff/', async () => {
  expect((await server.inject('/staff')).headers.location).toBe('/staff/');
});

test("/staff/ answers with the build's page", async () => {
  expect((await server.inject('/staff/')).body).toBe(INDEX_HTML);
});

test('the page may run scripts only from its own origin, and not in a frame', async () => {
  const { headers } = await server.inject('/staff/');
  expect(headers['content-security-policy']).toMatch(/default-src 'self';.*frame-ancestors 'none'/);
});

test("the page may connect only to its own origin and the base map's", async () => {
  const { headers } = await server.inject('/staff/');
  expect(headers['content-security-policy']).toContain(
    "connect-src 'self' https://maps.bank.example https://tiles.bank.example;",
  );
});

test("a response outside the back office carries the API's policy, not the page's", async () => {
  const { headers } = await server.inject('/unknown');
  expect(headers['content-security-policy']).toBe("default-src 'none';frame-ancestors 'none'");
});

test.each(['/staff/api/unknown', '/staff/package.json'])('%s is not found', async (path) => {
  expect((await server.inject(path)).json()).toMatchObject({ code: 'notFound' });
});
