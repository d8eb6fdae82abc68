import { randomUUID } from 'node:crypto';

import { MAX_JSON_BYTES } from '@farm/core/api/route';
import { MINUTE_MS } from '@farm/core/calendar/durations';
import compress from '@fastify/compress';
import swagger from '@fastify/swagger';
import Fastify, { type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import { jsonSchemaTransform, validatorCompiler } from 'fastify-type-provider-zod';

import type { Settings } from '../settings';
import { API_HEADERS } from './api-headers';
import { compileSerializer } from './compile-serializer';
import { allowEmptyBodies } from './empty-body';
import { ProblemError } from './problem-error';
import { RequestLogController } from './request-log';
import { sendProblem } from './send-problem';

const REQUEST_TIMEOUT_MS = 5 * MINUTE_MS;

/** A Fastify server with validation, limits, headers and errors set up, and no routes yet. */
export async function createHttpServer(
  log: FastifyBaseLogger,
  settings: Pick<Settings, 'TRUSTED_PROXIES'>,
): Promise<FastifyInstance> {
  const server = Fastify({
    loggerInstance: log,
    logController: new RequestLogController(),
    trustProxy: settings.TRUSTED_PROXIES.length > 0 && settings.TRUSTED_PROXIES,
    bodyLimit: MAX_JSON_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    genReqId: () => randomUUID(),
    frameworkErrors: sendProblem,
  });
  server.decorateRequest('caller');
  server.setValidatorCompiler(validatorCompiler);
  server.setSerializerCompiler(compileSerializer);
  server.setErrorHandler(sendProblem);
  allowEmptyBodies(server);
  server.setNotFoundHandler((request) => {
    throw new ProblemError('notFound', `No route for ${request.method} ${request.url}`);
  });
  server.addHook('onRequest', (_request, reply, done) => {
    reply.headers(API_HEADERS);
    done();
  });

  await server.register(compress, { encodings: ['gzip'], globalDecompression: false });
  await server.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Farm Monitoring Loan API', version: '1' },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
  });
  return server;
}
