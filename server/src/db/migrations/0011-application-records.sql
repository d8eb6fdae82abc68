-- The record of each linked field, written once, at submission. It is not part of `submission`,
-- so that a list of applications never reads it.
alter table applications add column records jsonb not null default '[]';
