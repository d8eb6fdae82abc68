import { z } from 'zod';

import type { StaffProblemCode } from '../staff/problems';
import type { StaffRole } from '../staff/roles';
import type { ProblemCode } from './problem';

/**
 * Who may call a route. `recentProducer` also requires a sign-in within the last 10 minutes.
 * `staff` admits every role, and a role also admits an admin.
 */
export type Access = 'public' | 'producer' | 'recentProducer' | 'staff' | StaffRole;

export type RouteResponse =
  | { kind: 'empty'; status: 202 | 204 }
  | { kind: 'json'; schema: z.ZodType; status?: 201 }
  /** A JSON array whose next page is named in the `Link` header. Its query extends `pageQuerySchema`. */
  | { kind: 'page'; itemSchema: z.ZodType }
  | { kind: 'file'; contentType: string };

export interface Upload {
  maxBytes: number;
  tooLargeCode: ProblemCode | StaffProblemCode;
  /** When set, the route's `body` is `multipartBodySchema`, and otherwise `binaryBodySchema`. */
  isMultipart?: boolean;
}

export interface Route {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Path with `:name` segments, one for each key of `params`. */
  path: string;
  summary: string;
  access: Access;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /** Set when the body is a file instead of JSON. */
  upload?: Upload;
  /** Replaces the client's default timeout, for a response that is slow to build or download. */
  timeoutMs?: number;
  response: RouteResponse;
}

export type RouteTable = Record<string, Route>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

type InputPart = 'params' | 'query' | 'body';

/** What a client sends to the route. */
export type RouteInput<R extends Route> = { [Part in InputPart & keyof R]: z.input<R[Part]> };

/** What the route's handler receives after validation. */
export type ParsedRouteInput<R extends Route> = {
  [Part in InputPart & keyof R]: z.output<R[Part]>;
};

export type RouteResult<R extends Route> = R['response'] extends { schema: infer Schema }
  ? z.output<Schema>
  : R['response'] extends { itemSchema: infer ItemSchema }
    ? Page<z.output<ItemSchema>>
    : R['response'] extends { kind: 'file' }
      ? Uint8Array
      : // eslint-disable-next-line @typescript-eslint/no-invalid-void-type -- used only as a promise's result
        void;

export const MAX_JSON_BYTES = 1024 * 1024;

export const MAX_PAGE_SIZE = 1000;

export const pageQuerySchema = z.object({
  limit: z.coerce.number<number>().int().min(1).max(MAX_PAGE_SIZE).default(MAX_PAGE_SIZE),
  cursor: z.string().max(200).optional(),
});

export type PageQuery = z.infer<typeof pageQuerySchema>;

export const idSchema = z.guid().toLowerCase();

export const idParamsSchema = z.object({ id: idSchema });

export const binaryBodySchema = z
  .custom<Uint8Array>((body) => body instanceof Uint8Array, 'required')
  .meta({ type: 'string', format: 'binary' });

export const BINARY_CONTENT_TYPE = 'application/octet-stream';

export function getSuccessStatus({ response }: Route): number {
  return ('status' in response ? response.status : undefined) ?? 200;
}
