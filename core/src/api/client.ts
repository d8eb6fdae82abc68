import { ApiError, ConnectionError } from './client-errors';
import { encodeMultipartBody, type NamedFile } from './multipart';
import { problemSchema } from './problem';
import {
  BINARY_CONTENT_TYPE,
  getSuccessStatus,
  type Route,
  type RouteInput,
  type RouteResult,
  type RouteTable,
} from './route';

const DEFAULT_TIMEOUT_MS = 10_000;
const UPLOAD_TIMEOUT_MS = 120_000;

export interface ApiClientOptions {
  baseUrl: string;
  fetch: (url: string, init: RequestInit) => Promise<Response>;
  /** Sent as the bearer token of every route that is not public. */
  token?: string;
  /** Replaces the default of every route, which is longer for an upload. */
  timeoutMs?: number;
}

type RouteCall<R extends Route> = keyof RouteInput<R> extends never
  ? () => Promise<RouteResult<R>>
  : (input: RouteInput<R>) => Promise<RouteResult<R>>;

/** One function for each route. Each rejects only with an `ApiError` or a `ConnectionError`. */
export type ApiClient<Table extends RouteTable> = { [Name in keyof Table]: RouteCall<Table[Name]> };

interface RequestInput {
  params?: Record<string, string>;
  query?: Record<string, string | number | boolean | undefined>;
  body?: unknown;
}

export function createApiClient<Table extends RouteTable>(
  routes: Table,
  options: ApiClientOptions,
): ApiClient<Table> {
  const calls = Object.entries(routes).map(([name, route]) => [
    name,
    (input: RequestInput = {}) => sendRequest(route, input, options),
  ]);
  return Object.fromEntries(calls) as ApiClient<Table>;
}

async function sendRequest(route: Route, input: RequestInput, options: ApiClientOptions) {
  const defaultTimeoutMs =
    route.timeoutMs ?? (route.upload ? UPLOAD_TIMEOUT_MS : DEFAULT_TIMEOUT_MS);
  const { baseUrl, fetch, token, timeoutMs = defaultTimeoutMs } = options;
  const body = encodeBody(route, input);
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), timeoutMs);
  try {
    const response = await fetch(baseUrl + buildPath(route, input), {
      method: route.method,
      headers: {
        ...(token && route.access !== 'public' && { authorization: `Bearer ${token}` }),
        ...(body && { 'content-type': body.contentType }),
      },
      body: body?.content,
      signal: controller.signal,
    });
    return await readResponse(route, response);
  } catch (error) {
    if (error instanceof ApiError) throw error;
    const reason = controller.signal.aborted ? `timed out after ${timeoutMs} ms` : 'failed';
    throw new ConnectionError(`${route.method} ${route.path} ${reason}`, { cause: error });
  } finally {
    clearTimeout(timer);
  }
}

function encodeBody(route: Route, { body }: RequestInput) {
  if (!route.body) return undefined;
  if (route.upload?.isMultipart) return encodeMultipartBody((body as { file: NamedFile }).file);
  return route.upload
    ? { contentType: BINARY_CONTENT_TYPE, content: body as Uint8Array<ArrayBuffer> }
    : { contentType: 'application/json', content: JSON.stringify(body) };
}

function buildPath(route: Route, { params = {}, query = {} }: RequestInput): string {
  const path = route.path.replace(/:(\w+)/g, (_segment, name: string) =>
    encodeURIComponent(params[name] ?? ''),
  );
  const pairs = Object.entries(query).flatMap(([name, value]) =>
    value === undefined ? [] : [`${name}=${encodeURIComponent(value)}`],
  );
  return pairs.length > 0 ? `${path}?${pairs.join('&')}` : path;
}

async function readResponse(route: Route, response: Response): Promise<unknown> {
  // Only the route's exact status is a success: a captive portal answers 200 to any request.
  if (response.status !== getSuccessStatus(route)) {
    throw new ApiError(problemSchema.parse(await response.json()));
  }
  switch (route.response.kind) {
    case 'empty':
      return undefined;
    case 'json':
      return response.json();
    case 'page':
      return { items: (await response.json()) as unknown, nextCursor: readNextCursor(response) };
    case 'file':
      return readFile(response, route.response.contentType);
  }
}

function readNextCursor(response: Response): string | null {
  const cursor = /[?&]cursor=([^&>]+)/.exec(response.headers.get('link') ?? '')?.[1];
  return cursor === undefined ? null : decodeURIComponent(cursor);
}

async function readFile(response: Response, expectedType: string): Promise<Uint8Array> {
  const contentType = response.headers.get('content-type') ?? '';
  if (!contentType.startsWith(expectedType)) {
    throw new Error(`Expected content type ${expectedType}, received "${contentType}"`);
  }
  const bytes = new Uint8Array(await response.arrayBuffer());
  // On Android, Expo's fetch resolves with the partial body after a disconnect or an abort.
  const contentLength = Number(response.headers.get('content-length'));
  if (!response.headers.has('content-encoding') && bytes.length < contentLength) {
    throw new Error(`Expected ${contentLength} bytes, received ${bytes.length}`);
  }
  return bytes;
}
