import { readFile } from 'node:fs/promises';

import { idParamsSchema } from '@farm/core/api/route';
import { statusMoveSchema } from '@farm/core/loans/staff-schemas';
import { dailySeriesSchema } from '@farm/core/weather/daily-weather';
import { searchApplications } from '@farm/server/features/loans/application-queue';
import { moveApplication } from '@farm/server/features/staff/application-handlers';
import { allowEmptyBodies } from '@farm/server/http/empty-body';
import { sendProblem } from '@farm/server/http/send-problem';
import Fastify from 'fastify';
import { validatorCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';
import { z } from 'zod';

import { runScheduledJob, waitForIdleQueue } from '../job-controls';
import type { Stack } from '../stack';
import { deleteStoredWeather } from '../stored-weather';

const CONTROL_PAGE = new URL('control-page.html', import.meta.url);
const DONE = { done: true };

const clockSchema = z.object({ now: z.union([z.iso.datetime({ offset: true }), z.iso.date()]) });

const weatherSchema = z.object({ daily: dailySeriesSchema });

// Without the back office's rule that some moves need a reason.
const moveSchema = z.object(statusMoveSchema.shape);

/** The stand-ins' controls, on loopback. docs/development.md lists the routes. */
export async function startControlServer(stack: Stack, port: number) {
  const { clock, messages, services, standIns } = stack;
  const server = Fastify({ forceCloseConnections: true }).withTypeProvider<ZodTypeProvider>();
  server.setValidatorCompiler(validatorCompiler);
  server.setErrorHandler(sendProblem);
  allowEmptyBodies(server);

  server.get('/', async (_request, reply) =>
    reply.type('text/html; charset=utf-8').send(await readFile(CONTROL_PAGE)),
  );
  server.get('/messages', () => messages);
  server.get('/clock', () => ({ now: clock.now() }));
  server.put('/clock', { schema: { body: clockSchema } }, async ({ body }) => {
    const skippedMs = Math.max(Date.parse(body.now) - clock.now().getTime(), 0);
    clock.set(body.now);
    // The rate limiter reads the system clock, so its windows are aged by the skipped time.
    await services.db
      .updateTable('rateLimits')
      .set((eb) => ({ expire: eb('expire', '-', skippedMs) }))
      .execute();
    return { now: clock.now() };
  });
  server.put('/weather', { schema: { body: weatherSchema } }, async ({ body }) => {
    standIns.weather.setDaily(body.daily);
    // A running job could otherwise store the previous weather after the deletion.
    await waitForIdleQueue(services.db);
    await deleteStoredWeather(services.db);
    // Fetching the same days again would otherwise use up an account's provider calls.
    await services.db.deleteFrom('rateLimits').where('key', 'like', 'weather%').execute();
    return DONE;
  });
  server.get('/applications', async () => {
    const { items } = await searchApplications(services, { order: 'desc' }, { limit: 20 });
    return items.map(({ id, referenceNumber, status }) => ({ id, referenceNumber, status }));
  });
  server.put(
    '/applications/:id/status',
    { schema: { params: idParamsSchema, body: moveSchema } },
    ({ params, body }) => moveApplication(services, null, params.id, body),
  );
  server.post('/run/imagery', async () => {
    await runScheduledJob(services.db, 'sweepImagery');
    await runScheduledJob(services.db, 'sweepZones');
    return DONE;
  });
  server.post('/run/alerts', async () => {
    // The check skips the locations that it has finished today, so its progress is reset.
    await services.db.deleteFrom('checkedDays').execute();
    await services.db.deleteFrom('checkedLocations').execute();
    await runScheduledJob(services.db, 'checkClimate');
    return DONE;
  });
  server.post('/run/campaigns', async () => {
    await runScheduledJob(services.db, 'announceCampaigns');
    return DONE;
  });
  server.post('/settle', () => waitForIdleQueue(services.db).then(() => DONE));

  return { url: await server.listen({ host: '127.0.0.1', port }), stop: () => server.close() };
}
