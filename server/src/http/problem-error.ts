import type { InputError, ProblemCode } from '@farm/core/api/problem';
import type { StaffProblemCode } from '@farm/core/staff/problems';

/** Thrown by a handler to answer with a problem document. `detail` is sent to the caller. */
export class ProblemError extends Error {
  override readonly name = 'ProblemError';
  readonly code: ProblemCode | StaffProblemCode;
  readonly inputErrors: InputError[] | undefined;

  constructor(code: ProblemCode | StaffProblemCode, detail: string, options: ProblemOptions = {}) {
    super(detail, { cause: options.cause });
    this.code = code;
    this.inputErrors = options.inputErrors;
  }
}

interface ProblemOptions {
  inputErrors?: InputError[];
  /** Logged for a 5xx problem, and never sent. */
  cause?: unknown;
}

/** Also the answer for another person's record, so that its existence stays hidden. */
export function createNotFoundError(recordType: string, id: string): ProblemError {
  return new ProblemError('notFound', `No ${recordType} with id ${id}`);
}

/** The answer to input that breaks a rule, whether the schema or the handler found it. */
export function createInvalidInputError(inputErrors: InputError[]): ProblemError {
  const detail = inputErrors.map(({ path, message }) => `${path || 'body'}: ${message}`).join('; ');
  return new ProblemError('invalidInput', detail, { inputErrors });
}
