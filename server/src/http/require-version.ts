import { ProblemError } from './problem-error';

/** Refuses an edit that started from an older version. The caller holds the lock on `stored`. */
export function requireVersion(stored: { version: number }, version: number): void {
  if (stored.version === version) return;
  throw new ProblemError(
    'editConflict',
    `The edit is based on version ${version}, but the record is at version ${stored.version}`,
  );
}
