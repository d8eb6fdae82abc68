import { ApiError, ConnectionError } from '@farm/core/api/client-errors';
import type { ProblemCode } from '@farm/core/api/problem';
import type { StaffProblemCode } from '@farm/core/staff/problems';

/**
 * A failed request in the shape that react-admin reads: it translates `message`, which is the
 * problem code, and shows `body.errors` beside the form's inputs.
 */
export class RequestError extends Error {
  override readonly name = 'RequestError';
  readonly body?: { errors: Record<string, string> };

  constructor(cause: unknown) {
    super(getErrorCode(cause), { cause });
    const inputErrors = cause instanceof ApiError ? cause.problem.errors : undefined;
    this.body = inputErrors && {
      errors: Object.fromEntries(inputErrors.map(({ path, message }) => [path, message])),
    };
  }
}

export function hasProblemCode(
  error: unknown,
  code: ProblemCode | StaffProblemCode,
): error is RequestError {
  return error instanceof RequestError && error.message === code;
}

function getErrorCode(error: unknown): string {
  if (error instanceof ApiError) return error.problem.code;
  return error instanceof ConnectionError ? 'serverUnreachable' : 'unexpected';
}
