import { setTimeout as sleep } from 'node:timers/promises';

import type { Runner } from 'graphile-worker';
import type { Logger } from 'pino';

const RESTART_DELAY_MS = 1000;

/** Restarts a runner that stops by itself, as it does when it cannot store a job's outcome. */
export async function superviseRunner(log: Logger, startRunner: () => Promise<Runner>) {
  const stopRequest = new AbortController();
  const isStopRequested = () => stopRequest.signal.aborted;

  async function runUntilStopped(runner: Runner): Promise<void> {
    const stopRunner = () => void runner.stop().catch(logFailure);
    stopRequest.signal.addEventListener('abort', stopRunner);
    if (isStopRequested()) stopRunner();
    await runner.promise.catch(logFailure);
    stopRequest.signal.removeEventListener('abort', stopRunner);
  }

  async function keepRunning(firstRunner: Runner): Promise<void> {
    await runUntilStopped(firstRunner);
    while (!isStopRequested()) {
      await sleep(RESTART_DELAY_MS);
      await startRunner().then(runUntilStopped, logFailure);
    }
  }

  function logFailure(error: unknown): void {
    log.error({ err: error }, 'Job runner failed');
  }

  const finished = keepRunning(await startRunner());
  return {
    stop: () => {
      stopRequest.abort();
      return finished;
    },
  };
}
