import { ProblemError } from '../http/problem-error';

export interface ThreadTask {
  /** Imports the task's function, so that a thread loads only the code that it runs. */
  load: () => Promise<(input: never) => unknown>;
  maxHeapMb: number;
  /** Counted from the start of the run, without the time in the queue. */
  timeoutMs: number;
  /** Bounds the memory that waiting inputs hold. A further call is a `serviceUnavailable`. */
  maxQueueLength: number;
  /** The problem of a run that exceeds `maxHeapMb` or `timeoutMs`. */
  limitCode: ProblemError['code'];
}

export type ThreadTaskTable = Record<string, ThreadTask>;

export interface TaskRequest {
  name: string;
  input: unknown;
}

/** A thrown error loses its class and properties between threads, so a problem is returned. */
export type TaskReply =
  { result: unknown } | { problem: Pick<ProblemError, 'code' | 'message' | 'inputErrors'> };

/** The worker thread's side of a call. */
export async function executeTask(
  tasks: ThreadTaskTable,
  { name, input }: TaskRequest,
): Promise<TaskReply> {
  const runTask = await tasks[name]?.load();
  if (!runTask) throw new RangeError(`No thread task is named "${name}"`);
  try {
    return { result: await runTask(input as never) };
  } catch (error) {
    if (!(error instanceof ProblemError)) throw error;
    const { code, message, inputErrors } = error;
    return { problem: { code, message, inputErrors } };
  }
}
