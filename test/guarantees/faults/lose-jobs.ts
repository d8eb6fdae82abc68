import { sql } from 'kysely';

import type { Cluster } from '../../support/cluster/cluster';

/**
 * During `action`, the first jobs of each name never run, as if a dead worker held them for good.
 * `action` calls `restoreLostNames` to let later jobs of those names run. Returns the lost names.
 */
export async function loseJobs(
  { services: { db } }: Cluster,
  action: (restoreLostNames: () => Promise<unknown>) => Promise<void>,
) {
  await sql`
    create table lost_jobs (name text not null, is_restored boolean not null default false);
    create function lose_job() returns trigger language plpgsql as $$
    declare
      job_name text = (select identifier from graphile_worker._private_tasks where id = new.task_id);
    begin
      if exists (select from lost_jobs where name = job_name and is_restored) then return new; end if;
      insert into lost_jobs values (job_name);
      new.run_at = now() + interval '1 year';
      return new;
    end $$;
    create trigger lose_job before insert on graphile_worker._private_jobs
      for each row execute function lose_job()`.execute(db);
  try {
    await action(() => sql`update lost_jobs set is_restored = true`.execute(db));
    const { rows } = await sql<{ name: string }>`select distinct name from lost_jobs`.execute(db);
    return rows.map(({ name }) => name);
  } finally {
    await sql`drop function lose_job cascade; drop table lost_jobs`.execute(db);
  }
}
