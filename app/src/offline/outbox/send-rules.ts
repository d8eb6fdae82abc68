import { ApiError } from '@farm/core/api/client-errors';

import type { Write } from './write';

/** Unauthorized, Request Timeout and Too Many Requests: none is about the write's content. */
const TEMPORARY_CLIENT_STATUSES = [401, 408, 429];

/** The oldest write of each record, unless it was refused or its parent has an unsent write. */
export function listSendableWrites(writes: Write[]): Write[] {
  const oldestByRecordKey = new Map<string, Write>();
  for (const write of writes) {
    if (!oldestByRecordKey.has(write.recordKey)) oldestByRecordKey.set(write.recordKey, write);
  }
  return [...oldestByRecordKey.values()].filter(
    ({ refusalCode, parentKey }) =>
      !refusalCode && !(parentKey && oldestByRecordKey.has(parentKey)),
  );
}

/** The problem code if `error` would recur on every attempt, or else null. */
export function findRefusalCode(error: unknown): string | null {
  if (!(error instanceof ApiError)) return null;
  const { status, code } = error.problem;
  return status < 500 && !TEMPORARY_CLIENT_STATUSES.includes(status) ? code : null;
}
