import type { TestServer } from './test-server';

/** A request to the stand-ins' controls. */
export function sendControlRequest(
  { controlUrl }: TestServer,
  method: string,
  path: string,
  body?: unknown,
) {
  const headers = { 'content-type': 'application/json' };
  return fetch(controlUrl + path, { method, headers, body: JSON.stringify(body) });
}
