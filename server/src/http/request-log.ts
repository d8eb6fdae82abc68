import { type FastifyReply, type FastifyRequest, LogController } from 'fastify';

/** Writes one log line for each request, where Fastify's default writes two. */
export class RequestLogController extends LogController {
  override incomingRequest(request: FastifyRequest, { raw: response }: FastifyReply): void {
    // Fastify does not call `requestCompleted` when the client disconnects first.
    response.on('close', () => {
      if (!response.writableFinished) request.log.info({ req: request }, 'Request aborted');
    });
  }

  override requestCompleted(
    error: Error | null | undefined,
    request: FastifyRequest,
    reply: FastifyReply,
  ): void {
    const properties = { req: request, res: reply, responseTime: reply.elapsedTime };
    if (error) request.log.error({ ...properties, err: error }, 'Response failed');
    else request.log.info(properties, 'Request completed');
  }
}
