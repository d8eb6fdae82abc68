import { startHttpStandIn } from '../../../dev/stand-ins/http-stand-in';

interface ObjectRequest {
  Params: { '*': string };
  Body: Buffer;
}

/** S3's PutObject and DeleteObject, in memory and with no check of the signature. */
export async function startS3StandIn() {
  /** By `<bucket>/<key>`. */
  const objects = new Map<string, Buffer>();
  const standIn = await startHttpStandIn((server) => {
    server.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, done) => {
      done(null, body);
    });
    server.put<ObjectRequest>('/*', ({ params, body }, reply) => {
      objects.set(params['*'], body);
      return reply.send();
    });
    server.delete<ObjectRequest>('/*', ({ params }, reply) => {
      objects.delete(params['*']);
      return reply.status(204).send();
    });
  });
  return { ...standIn, objects };
}
