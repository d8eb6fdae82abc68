import { BACK_OFFICE_PATH } from '@farm/core/staff/back-office-url';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';

/** The pages route by the URL's fragment, so no path needs a fallback to index.html. */
export async function serveBackOffice(
  server: FastifyInstance,
  buildDirectory: string,
): Promise<void> {
  await server.register(fastifyStatic, {
    root: buildDirectory,
    prefix: BACK_OFFICE_PATH,
    redirect: true,
  });
}
