import { sql } from 'kysely';
import { Gauge, Registry } from 'prom-client';

import type { Database } from '../db/database';
import type { Services } from '../services';

export type MetricServices = Pick<Services, 'db' | 'clock' | 'settings' | 'log'>;

/** A new registry for each scrape, so that no value outlasts its rows or a database outage. */
export async function collectDatabaseMetrics(services: MetricServices): Promise<Registry> {
  const registry = new Registry();
  const databaseUp = new Gauge({
    name: 'farm_database_up',
    help: '1 if the queries of this scrape succeeded, otherwise 0',
    registers: [registry],
  });
  try {
    await collectDataAges(services, registry);
    await collectQueueMetrics(services.db, registry);
    databaseUp.set(1);
  } catch (error) {
    services.log.warn({ err: error }, 'Database metrics are unavailable');
  }
  return registry;
}

async function collectDataAges({ db, clock, settings }: MetricServices, registry: Registry) {
  const dataAge = new Gauge({
    name: 'farm_data_age_seconds',
    help: 'Time since the start of the day of the last alert run, clear scene or price',
    labelNames: ['kind'],
    registers: [registry],
  });
  // Each maximum reads one index entry. The condition on `scenes` selects its partial index.
  const { rows } = await sql<{ kind: string; dayStart: Date | null }>`
    select kind, day::timestamp at time zone ${settings.TIME_ZONE} as day_start
    from (values
      ('alert_run', (select max(day) from checked_days)),
      ('scene', (select max(captured_at) from scenes where grid is not null)),
      ('price', (select max(date) from prices))
    ) as newest (kind, day)`.execute(db);
  for (const { kind, dayStart } of rows) {
    const ageMs = dayStart ? clock.now().getTime() - dayStart.getTime() : Infinity;
    dataAge.set({ kind }, ageMs / 1000);
  }
}

async function collectQueueMetrics(db: Database, registry: Registry) {
  // The label is `task`, because Prometheus reserves `job` for the scrape target.
  const jobs = new Gauge({
    name: 'farm_jobs',
    help: 'Jobs in the queue',
    labelNames: ['task', 'state'],
    registers: [registry],
  });
  const longestWait = new Gauge({
    name: 'farm_job_wait_seconds',
    help: 'Time for which the oldest due job has waited for a worker',
    labelNames: ['task'],
    registers: [registry],
  });
  const { rows } = await sql<{
    task: string;
    state: string;
    jobCount: number;
    waitSeconds: number;
  }>`
    select
      task_identifier as task,
      case
        when locked_at is not null then 'running'
        when attempts >= max_attempts then 'failed'
        when last_error is not null then 'retrying'
        when run_at > now() then 'scheduled'
        else 'due'
      end as state,
      count(*) as job_count,
      date_part('epoch', now() - min(run_at)) as wait_seconds
    from graphile_worker.jobs
    group by task, state`.execute(db);
  for (const { task, state, jobCount, waitSeconds } of rows) {
    jobs.set({ task, state }, jobCount);
    if (state === 'due') longestWait.set({ task }, waitSeconds);
  }
}
