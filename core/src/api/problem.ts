import { z } from 'zod';

import { activityProblems } from '../activities/problems';
import { analysisProblems } from '../analysis/problems';
import { authProblems } from '../auth/problems';
import { boundaryFileProblems } from '../boundaries/problems';
import { fieldProblems } from '../fields/problems';
import { loanProblems } from '../loans/problems';
import { weatherProblems } from '../weather/problems';

/** HTTP status of each error that any route can answer with. */
export const generalProblems = {
  invalidInput: 400,
  unauthenticated: 401,
  recentSignInRequired: 403,
  notFound: 404,
  bodyTooLarge: 413,
  unsupportedMediaType: 415,
  rateLimited: 429,
  internalError: 500,
  serviceUnavailable: 503,
} as const;

export const problemStatuses = {
  ...generalProblems,
  ...authProblems,
  ...fieldProblems,
  ...boundaryFileProblems,
  ...activityProblems,
  ...weatherProblems,
  ...analysisProblems,
  ...loanProblems,
} as const;

export type ProblemCode = keyof typeof problemStatuses;

const inputErrorSchema = z.object({
  /** Dotted path of the invalid value, such as `polygon` or `fieldIds.0`. */
  path: z.string(),
  /** The schema's message: a code that the app translates for every rule a form can break. */
  message: z.string(),
});

export type InputError = z.infer<typeof inputErrorSchema>;

/** An RFC 9457 error body. */
export const problemSchema = z.object({
  title: z.string(),
  status: z.number(),
  code: z.string(),
  detail: z.string(),
  errors: z.array(inputErrorSchema).optional(),
});

export type Problem = z.infer<typeof problemSchema>;
