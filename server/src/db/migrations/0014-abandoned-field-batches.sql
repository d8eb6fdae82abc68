alter table field_batches add column queued_at timestamptz not null default now();
create index on field_batches (queued_at);

-- These may hold field ids in their payloads, which an account's deletion no longer reaches.
select graphile_worker.complete_jobs(array(
  select id from graphile_worker.jobs
  where task_identifier in ('updateZones', 'updateZoneCauses') and attempts >= max_attempts
));
