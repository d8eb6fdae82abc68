-- An account deletion would otherwise compare each of its fields with megabytes of pending entries.
alter index graphile_worker.jobs_field_ids_idx set (fastupdate = off);

-- An upload is kept for one day, which does not repay its compression.
alter table price_sheets alter column content set storage external;
