import { noop } from 'es-toolkit';

/**
 * Yields the results of `reads` in order. Taking an element from `reads` must start that read, and
 * `aheadCount` of them keep running while the caller handles a result.
 */
export async function* readAhead<Result>(
  reads: Iterable<Promise<Result>>,
  aheadCount: number,
): AsyncGenerator<Result> {
  const running: Promise<Result>[] = [];
  for (const read of reads) {
    // A failure is thrown in its turn. Until then it must not count as an unhandled rejection.
    read.catch(noop);
    running.push(read);
    const oldest = running.length > aheadCount ? running.shift() : undefined;
    if (oldest) yield await oldest;
  }
  for (const read of running) yield await read;
}
