import { setImmediate as waitForEventLoop } from 'node:timers/promises';

import { expect, test } from 'vitest';

import { createWriteRunner } from './write-runner';

test("a write opens no transaction while the owner's last queued write is running", async () => {
  const commitCallbacks: (() => void)[] = [];
  const execute = () => new Promise<void>((commit) => commitCallbacks.push(commit));
  const runWrite = createWriteRunner({ db: { transaction: () => ({ execute }) } });
  const startWrite = () => runWrite('owner', () => Promise.resolve());
  const firstWrite = startWrite();
  void startWrite();
  await waitForEventLoop();
  commitCallbacks[0]();
  await firstWrite;

  void startWrite();
  await waitForEventLoop();

  expect(commitCallbacks).toHaveLength(2);
});
