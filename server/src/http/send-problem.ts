import { STATUS_CODES } from 'node:http';

import { type Problem, problemStatuses } from '@farm/core/api/problem';
import { staffProblems } from '@farm/core/staff/problems';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { hasZodFastifySchemaValidationErrors } from 'fastify-type-provider-zod';

import { createInvalidInputError, ProblemError } from './problem-error';

const STATUS_BY_CODE = { ...problemStatuses, ...staffProblems };
const MAX_REPORTED_INPUT_ERRORS = 20;
const BYTES_PER_MB = 1024 * 1024;

/** Fastify's error handler: answers any error as RFC 9457 `application/problem+json`. */
export function sendProblem(error: Error, request: FastifyRequest, reply: FastifyReply): void {
  const { code, message, inputErrors } = toProblemError(error, request);
  const status = STATUS_BY_CODE[code];
  if (status >= 500) request.log.error({ err: error }, 'Request failed');

  const problem: Problem = {
    title: STATUS_CODES[status] ?? code,
    status,
    code,
    detail: message,
    errors: inputErrors,
  };
  if (status === 401) reply.header('www-authenticate', 'Bearer');
  reply.status(status).type('application/problem+json').send(JSON.stringify(problem));
}

function toProblemError(error: Error, request: FastifyRequest): ProblemError {
  if (error instanceof ProblemError) return error;
  if (hasZodFastifySchemaValidationErrors(error)) {
    return createInvalidInputError(
      error.validation.slice(0, MAX_REPORTED_INPUT_ERRORS).map((issue) => ({
        path: issue.instancePath.slice(1).replaceAll('/', '.'),
        message: issue.message ?? issue.keyword,
      })),
    );
  }
  const { statusCode = 500 } = error as Partial<FastifyError>;
  if (statusCode === 413) {
    const { bodyLimit, config } = request.routeOptions;
    const limitMb = bodyLimit / BYTES_PER_MB;
    return new ProblemError(
      config.tooLargeCode ?? 'bodyTooLarge',
      `The request body exceeds the limit of ${limitMb} MB`,
    );
  }
  if (statusCode === 415) return new ProblemError('unsupportedMediaType', error.message);
  if (statusCode < 500) return new ProblemError('invalidInput', error.message);
  return new ProblemError('internalError', `Unexpected error in request ${request.id}`);
}
