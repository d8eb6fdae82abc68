import type { FastifyInstance } from 'fastify';
import { Histogram, type Registry } from 'prom-client';

const DURATION_BUCKETS_SECONDS = [0.01, 0.025, 0.05, 0.1, 0.25, 0.5, 1, 2.5, 10, 30];

/** Call before `api` listens. */
export function recordRequestDurations(api: FastifyInstance, registry: Registry): void {
  const durations = new Histogram({
    name: 'farm_http_request_duration_seconds',
    help: 'Time from the start of a request to the end of its response',
    labelNames: ['method', 'route', 'status'],
    buckets: DURATION_BUCKETS_SECONDS,
    registers: [registry],
  });
  api.addHook('onResponse', ({ method, routeOptions }, reply, done) => {
    // The route's pattern, because a path holds ids and would make the label set unbounded.
    const route = routeOptions.url ?? 'unmatched';
    durations.observe({ method, route, status: reply.statusCode }, reply.elapsedTime / 1000);
    done();
  });
}
