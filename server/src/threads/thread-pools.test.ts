import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';

import { afterAll, beforeAll, expect, test } from 'vitest';

import { createThreadPools } from './thread-pools';

const THREAD_SOURCE = `export default ({ input }) => {
  const arrays = [];
  while (input === 'allocate') arrays.push(new Array(1000).fill(0));
  while (input === 'loop');
  return { result: input };
};`;

let threadDirectory: string;

beforeAll(async () => {
  threadDirectory = await mkdtemp(join(tmpdir(), 'farm-thread-'));
  await writeFile(join(threadDirectory, 'thread.mjs'), THREAD_SOURCE);
});
afterAll(() => rm(threadDirectory, { recursive: true }));

function createTaskRunner(limits = {}) {
  const task = {
    maxHeapMb: 32,
    timeoutMs: 50_000,
    maxQueueLength: 10,
    limitCode: 'bodyTooLarge',
    ...limits,
  };
  return createThreadPools({ task }, pathToFileURL(join(threadDirectory, 'thread.mjs'))).task;
}

test("a run beyond the timeout fails with the task's problem", async () => {
  const runTask = createTaskRunner({ timeoutMs: 100 });
  await expect(runTask('loop')).rejects.toMatchObject({
    code: 'bodyTooLarge',
    message: expect.stringContaining('0.1 s'),
  });
});

test('a run beyond the heap limit fails alone', async () => {
  const runTask = createTaskRunner();
  const results = await Promise.allSettled(['allocate', 'allocate', 'next'].map(runTask));
  const failure = { reason: { code: 'bodyTooLarge', message: expect.stringContaining('32 MB') } };
  expect(results).toMatchObject([failure, failure, { value: 'next' }]);
});

test('a call beyond the queue length is refused', async () => {
  const runTask = createTaskRunner({ maxQueueLength: 1 });
  const results = await Promise.allSettled([1, 2, 3, 4].map(runTask));
  expect(results.slice(2)).toMatchObject([
    { value: 3 },
    { reason: { code: 'serviceUnavailable' } },
  ]);
});
