import { EventEmitter, once } from 'node:events';

import { onTestFinished, vi } from 'vitest';

import type { TestServer } from './test-server';

/** Pauses the next reading of `pass` after its pixels are fetched and before they are stored. */
export function pauseNextRead({ services: { imagery } }: TestServer, pass: { id: string }) {
  const { readItem } = imagery;
  const events = new EventEmitter();
  const resumed = once(events, 'resume');
  const resumeRead = () => events.emit('resume');

  const spy = vi.spyOn(imagery, 'readItem').mockImplementation(async function* (item, targets) {
    if (item.id !== pass.id) return yield* readItem(item, targets);
    spy.mockRestore();
    for await (const batch of readItem(item, targets)) {
      events.emit('pause');
      await resumed;
      yield batch;
    }
  });
  onTestFinished(() => {
    spy.mockRestore();
    resumeRead();
  });
  return { paused: once(events, 'pause'), resumeRead };
}
