import Fastify, { type FastifyInstance } from 'fastify';
import { Registry } from 'prom-client';

import { assertDatabaseReachable } from '../features/system/database-health';
import { ProblemError } from '../http/problem-error';
import { sendProblem } from '../http/send-problem';
import { collectDatabaseMetrics, type MetricServices } from './database-metrics';

/** Probes and metrics, not yet listening. It has no authentication, so its port must be private. */
export function createMonitoringServer(
  services: MetricServices,
  processRegistry: Registry,
  isAcceptingWork: () => boolean,
): FastifyInstance {
  const server = Fastify({ forceCloseConnections: true });
  server.setErrorHandler(sendProblem);

  // Independent of the database, since restarting this process does not end an outage.
  server.get('/live', () => ({ status: 'live' }));
  server.get('/ready', async () => {
    if (!isAcceptingWork()) {
      throw new ProblemError('serviceUnavailable', 'The process is starting or stopping');
    }
    await assertDatabaseReachable(services.db);
    return { status: 'ready' };
  });
  server.get('/metrics', async (_request, reply) => {
    const registry = Registry.merge([processRegistry, await collectDatabaseMetrics(services)]);
    return reply.type(registry.contentType).send(await registry.metrics());
  });
  return server;
}
