import pLimit from 'p-limit';
import { Piscina } from 'piscina';

import { ProblemError } from '../http/problem-error';
import type { TaskReply, TaskRequest, ThreadTask, ThreadTaskTable } from './thread-task';

/** With a second thread, one large input does not hold up the small ones. */
const THREADS_PER_TASK = 2;
const THREAD_IDLE_TIMEOUT_MS = 60_000;

type TaskFunction<Task extends ThreadTask> = Awaited<ReturnType<Task['load']>>;

/** One function for each task. Its input and result are copied by the structured clone algorithm. */
export type ThreadPools<Tasks extends ThreadTaskTable> = {
  [Name in keyof Tasks]: (
    input: Parameters<TaskFunction<Tasks[Name]>>[0],
  ) => Promise<Awaited<ReturnType<TaskFunction<Tasks[Name]>>>>;
};

/** Each task has threads of its own, which start on demand, so no task waits for another kind. */
export function createThreadPools<Tasks extends ThreadTaskTable>(
  tasks: Tasks,
  threadUrl: URL,
): ThreadPools<Tasks> {
  const pools = Object.entries(tasks).map(([name, task]) => [
    name,
    createThreadPool(name, task, threadUrl),
  ]);
  return Object.fromEntries(pools) as ThreadPools<Tasks>;
}

function createThreadPool(name: string, task: ThreadTask, threadUrl: URL) {
  const { maxHeapMb, timeoutMs, maxQueueLength, limitCode } = task;
  // In Piscina's own queue, a waiting call would use up its timeout.
  const queue = pLimit(THREADS_PER_TASK);
  const pool = new Piscina<TaskRequest, TaskReply>({
    filename: threadUrl.href,
    minThreads: 0,
    maxThreads: THREADS_PER_TASK,
    idleTimeout: THREAD_IDLE_TIMEOUT_MS,
    resourceLimits: { maxOldGenerationSizeMb: maxHeapMb },
  });

  async function runWithinLimits(input: unknown): Promise<TaskReply> {
    const signal = AbortSignal.timeout(timeoutMs);
    try {
      return await pool.run({ name, input }, { signal });
    } catch (cause) {
      if (!signal.aborted && !isOutOfMemoryError(cause)) throw cause;
      const limit = signal.aborted ? `${timeoutMs / 1000} s` : `${maxHeapMb} MB of memory`;
      throw new ProblemError(limitCode, `Processing exceeds the limit of ${limit}`, { cause });
    }
  }

  return async (input: unknown): Promise<unknown> => {
    if (queue.pendingCount >= maxQueueLength) {
      throw new ProblemError('serviceUnavailable', `The queue of ${name} is full; retry later`);
    }
    const reply = await queue(runWithinLimits, input);
    if ('result' in reply) return reply.result;
    const { code, message, inputErrors } = reply.problem;
    throw new ProblemError(code, message, { inputErrors });
  };
}

function isOutOfMemoryError(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_WORKER_OUT_OF_MEMORY';
}
