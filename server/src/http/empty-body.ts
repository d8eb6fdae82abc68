import type { FastifyInstance } from 'fastify';

/** Many clients send a content type with every request, which Fastify refuses without a body. */
export function allowEmptyBodies(server: FastifyInstance): void {
  server.addHook('onRequest', ({ raw: { headers } }, _reply, done) => {
    const hasBody = 'transfer-encoding' in headers || Number(headers['content-length']) > 0;
    if (!hasBody) delete headers['content-type'];
    done();
  });
}
