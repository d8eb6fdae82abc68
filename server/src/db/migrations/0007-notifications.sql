-- In order of urgency, which is the order in which waiting pushes are sent.
create type notification_kind as enum ('climate', 'zone', 'application', 'campaign');

create table notifications (
  id uuid primary key default gen_random_uuid(),
  owner_id uuid not null references profiles on delete cascade,
  field_id uuid references fields on delete cascade,
  kind notification_kind not null,
  -- An event notifies once for each field, or once for each owner when it has no field.
  event_key text collate "C" not null,
  -- The text is composed from this on reading, so it follows the profile's language.
  content jsonb not null,
  at timestamptz not null,
  is_read boolean not null default false
);
create unique index on notifications (field_id, kind, event_key) where field_id is not null;
create unique index on notifications (owner_id, kind, event_key) where field_id is null;
create index on notifications (owner_id, at, id);
create index on notifications (owner_id) where not is_read;
create index on notifications (at);

-- A kind without a row is off.
create table push_toggles (
  owner_id uuid not null references profiles on delete cascade,
  kind notification_kind not null,
  is_enabled boolean not null,
  primary key (owner_id, kind)
);

create table push_tokens (
  token text primary key,
  session_id uuid not null unique references sessions on delete cascade,
  owner_id uuid not null
);
create index on push_tokens (owner_id);

-- Pushes that the push service has not accepted yet.
create table pushes (
  id bigint generated always as identity primary key,
  token text not null references push_tokens on delete cascade,
  owner_id uuid not null,
  kind notification_kind not null,
  notification_ids uuid[] not null,
  attempt_count integer not null default 0,
  -- Set when an attempt starts, so it also keeps other workers from taking the row.
  retry_at timestamptz
);
create index on pushes (kind, id);
create index on pushes (token);

-- Accepted pushes whose receipt has not been read yet.
create table push_tickets (
  id text primary key,
  token text not null references push_tokens on delete cascade,
  sent_at timestamptz not null
);
create index on push_tickets (token);
create index on push_tickets (sent_at, id);

-- The last day on which the location's whole forecast was known and its alerts were stored.
create table checked_locations (
  location_id integer primary key references weather_locations,
  day date not null
);

-- The days on which the climate check reached every field.
create table checked_days (
  day date primary key
);

-- The day of the newest ready scene that zones were computed from. Only a later one can notify.
alter table field_imagery add column compared_through date;
