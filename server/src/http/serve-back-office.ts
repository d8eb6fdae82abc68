import { BACK_OFFICE_PATH } from '@farm/core/staff/back-office-url';
import helmet from '@fastify/helmet';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';

import { type BaseMapSettings, createContentSecurityPolicy } from './content-security-policy';

/** The pages route by the URL's fragment, so no path needs a fallback to index.html. */
export async function serveBackOffice(
  server: FastifyInstance,
  buildDirectory: string,
  settings: BaseMapSettings,
): Promise<void> {
  await server.register(async (pages) => {
    pages.addHook('onRequest', (_request, reply, done) => {
      // The API's policy would otherwise replace Helmet's, which is set on the raw response.
      reply.removeHeader('content-security-policy');
      done();
    });
    await pages.register(helmet, { contentSecurityPolicy: createContentSecurityPolicy(settings) });
    await pages.register(fastifyStatic, {
      root: buildDirectory,
      prefix: BACK_OFFICE_PATH,
      redirect: true,
    });
  });
}
