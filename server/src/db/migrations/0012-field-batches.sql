-- The fields of one waiting or running job.
create table field_batches (
  id uuid primary key default gen_random_uuid(),
  job_key text unique,
  field_ids uuid[] not null,
  queued_at timestamptz not null default now()
);
create index on field_batches (queued_at);
-- With a pending list, an account deletion would compare each of its fields with megabytes of entries.
create index on field_batches using gin (field_ids) with (fastupdate = off);

-- These may hold field ids in their payloads, which an account's deletion no longer reaches.
select graphile_worker.complete_jobs(array(
  select id from graphile_worker.jobs
  where task_identifier in ('updateZones', 'updateZoneCauses') and attempts >= max_attempts
));
