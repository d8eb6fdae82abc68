import type { Problem } from './problem';

/** The server answered with a problem document. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly problem: Problem;

  constructor(problem: Problem) {
    super(`${problem.status} ${problem.code}: ${problem.detail}`);
    this.problem = problem;
  }
}

/** No valid response arrived, so the server may or may not have applied the request. */
export class ConnectionError extends Error {
  override readonly name = 'ConnectionError';
}
