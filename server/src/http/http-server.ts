import { randomUUID } from 'node:crypto';

import compress from '@fastify/compress';
import helmet from '@fastify/helmet';
import swagger from '@fastify/swagger';
import Fastify, { type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import {
  jsonSchemaTransform,
  serializerCompiler,
  validatorCompiler,
} from 'fastify-type-provider-zod';

import { allowEmptyBodies } from './empty-body';
import { ProblemError } from './problem-error';
import { sendProblem } from './send-problem';

const MAX_JSON_BYTES = 1024 * 1024;
const REQUEST_TIMEOUT_MS = 5 * 60_000;

const CONTENT_SECURITY_POLICY = {
  useDefaults: false,
  directives: {
    defaultSrc: ["'self'"],
    // The back office's components insert their styles at run time.
    styleSrc: ["'self'", "'unsafe-inline'"],
    // Vite inlines small assets.
    imgSrc: ["'self'", 'data:'],
    fontSrc: ["'self'", 'data:'],
    formAction: ["'self'"],
    baseUri: ["'none'"],
    objectSrc: ["'none'"],
    frameAncestors: ["'none'"],
  },
};

/** A Fastify server with validation, limits, headers and errors set up, and no routes yet. */
export async function createHttpServer(
  log: FastifyBaseLogger,
  trustedProxies: string[],
): Promise<FastifyInstance> {
  const server = Fastify({
    loggerInstance: log,
    trustProxy: trustedProxies.length > 0 && trustedProxies,
    bodyLimit: MAX_JSON_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    genReqId: () => randomUUID(),
    frameworkErrors: sendProblem,
  });
  server.decorateRequest('caller');
  server.setValidatorCompiler(validatorCompiler);
  server.setSerializerCompiler(serializerCompiler);
  server.setErrorHandler(sendProblem);
  allowEmptyBodies(server);
  server.setNotFoundHandler((request) => {
    throw new ProblemError('notFound', `No route for ${request.method} ${request.url}`);
  });
  server.addHook('onRequest', (_request, reply, done) => {
    reply.header('cache-control', 'no-store');
    done();
  });

  await server.register(helmet, { contentSecurityPolicy: CONTENT_SECURITY_POLICY });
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
