import { MULTIPART_CONTENT_TYPE } from '@farm/core/api/multipart';
import { problemSchema } from '@farm/core/api/problem';
import {
  BINARY_CONTENT_TYPE,
  getSuccessStatus,
  type Page,
  type Route,
  type RouteTable,
} from '@farm/core/api/route';
import { BACK_OFFICE_PATH } from '@farm/core/staff/back-office-url';
import type {
  FastifyInstance,
  FastifyReply,
  FastifyRequest,
  FastifySchema,
  RouteOptions,
} from 'fastify';
import { z } from 'zod';

import type { AccessGuards, Handlers } from './handlers';
import { ProblemError } from './problem-error';
import { registerUploadRoute } from './upload-routes';

declare module 'fastify' {
  interface FastifyRequest {
    caller: unknown;
  }
}

// `Handlers<Table>` has already tied each handler's types to its route.
type UntypedHandler = (request: unknown) => Promise<unknown>;

export function registerRoutes<Table extends RouteTable>(
  server: FastifyInstance,
  routes: Table,
  handlers: Handlers<Table>,
  guards: AccessGuards,
): void {
  for (const [name, route] of Object.entries(routes)) {
    const handle = handlers[name] as UntypedHandler;
    const authenticate = async (request: FastifyRequest) => {
      if (route.access === 'public') return;
      request.caller = await guards[route.access](readBearerToken(request));
    };
    const options: RouteOptions = {
      method: route.method,
      url: route.path,
      schema: buildSchema(name, route),
      // Runs before the body is read, so that an unknown caller cannot make the server parse one.
      onRequest: authenticate,
      handler: async (request, reply) => {
        const { params, query, body, caller, ip: clientAddress } = request;
        const result = await handle({ params, query, body, caller, clientAddress }).catch(
          async (error: unknown) => {
            // A request that fails because its account was deleted meanwhile is a 401, not a 500.
            if (!(error instanceof ProblemError)) await authenticate(request);
            throw error;
          },
        );
        return sendResult(route, result, reply.status(getSuccessStatus(route)));
      },
    };
    if (route.upload) registerUploadRoute(server, options, route.upload);
    else server.route(options);
  }
}

function readBearerToken(request: FastifyRequest): string {
  const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  if (!token) {
    throw new ProblemError('unauthenticated', 'The Authorization header has no bearer token');
  }
  return token;
}

function sendResult({ response }: Route, result: unknown, reply: FastifyReply): FastifyReply {
  switch (response.kind) {
    case 'empty':
      return reply.send();
    case 'json':
      return reply.type('application/json; charset=utf-8').send(result);
    case 'file':
      return reply.type(response.contentType).send(result);
    case 'page':
      return sendPage(result as Page<unknown>, reply);
  }
}

function sendPage({ items, nextCursor }: Page<unknown>, reply: FastifyReply): FastifyReply {
  if (nextCursor !== null) {
    const [path = ''] = reply.request.url.split('?');
    const query = new URLSearchParams(reply.request.url.slice(path.length));
    query.set('cursor', nextCursor);
    reply.header('link', `<${path}?${query.toString()}>; rel="next"`);
  }
  return reply.send(items);
}

function buildSchema(name: string, route: Route): FastifySchema {
  return {
    operationId: name,
    summary: route.summary,
    // The OpenAPI document is public, so it leaves the staff routes out.
    hide: route.path.startsWith(BACK_OFFICE_PATH),
    security: route.access === 'public' ? [] : [{ bearer: [] }],
    ...(route.params && { params: route.params }),
    ...(route.query && { querystring: route.query }),
    ...(route.body && { body: route.body }),
    ...(route.upload && {
      consumes: [route.upload.isMultipart ? MULTIPART_CONTENT_TYPE : BINARY_CONTENT_TYPE],
    }),
    response: {
      [getSuccessStatus(route)]: buildResponseSchema(route),
      default: { content: { 'application/problem+json': { schema: problemSchema } } },
    },
  };
}

function buildResponseSchema({ response }: Route) {
  switch (response.kind) {
    case 'empty':
      return z.undefined();
    case 'json':
      return response.schema;
    case 'page':
      return z.array(response.itemSchema);
    case 'file':
      return {
        content: { [response.contentType]: { schema: z.string().meta({ format: 'binary' }) } },
      };
  }
}
