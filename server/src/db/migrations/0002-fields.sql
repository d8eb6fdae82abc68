create type crop as enum (
  'wheat', 'barley', 'maize', 'sunflower', 'cotton', 'sugarBeet', 'rice', 'chickpea', 'lentil',
  'potato', 'tomato', 'onion', 'rapeseed', 'alfalfa', 'grape', 'olive', 'apple', 'cherry',
  'apricot', 'citrus', 'pistachio', 'tea', 'hazelnut', 'fallow', 'other'
);

create table fields (
  id uuid primary key default gen_random_uuid(),
  owner_id uuid not null references profiles on delete cascade,
  -- The order of creation. Unlike `id`, which the client chooses, it is never reused.
  sequence_number bigint generated always as identity,
  name text not null,
  irrigated boolean not null,
  polygon jsonb not null,
  area_ha double precision not null,
  -- x is longitude and y is latitude. Across the antimeridian, the east edge is above 180.
  bounds box not null,
  center_latitude double precision not null,
  center_longitude double precision not null,
  -- Incremented by a redraw.
  boundary_version integer not null default 1,
  -- Incremented by every change to the field or to the data derived from it.
  revision integer not null default 1,
  created_at timestamptz not null,
  updated_at timestamptz not null
);
create index on fields (owner_id, sequence_number);
create index on fields using gist (bounds);

-- The row with the latest `start_date` is the field's current season.
create table seasons (
  id uuid primary key default gen_random_uuid(),
  owner_id uuid not null references profiles on delete cascade,
  field_id uuid not null references fields on delete cascade,
  crop crop not null,
  sowing_date date,
  -- The sowing date, or else the crop's latest usual start when the row was written.
  start_date date not null,
  -- Set only when the owner ends the season. Otherwise the end follows from the crop.
  end_date date,
  unique (field_id, start_date),
  check (sowing_date = start_date),
  check (end_date >= start_date)
);
create index on seasons (owner_id);

create type score_reason as enum (
  'fieldAdded', 'activityLogged', 'dailyOpen', 'zoneResolved', 'applicationSubmitted'
);

-- Append-only. An award has positive points, and its reversal is a second row with their negative.
create table score_events (
  id uuid primary key default gen_random_uuid(),
  owner_id uuid not null references profiles on delete cascade,
  sequence_number bigint generated always as identity,
  reason score_reason not null,
  source_key text not null,
  -- No foreign key, because the rows outlive the field.
  field_id uuid,
  points integer not null check (points <> 0),
  at timestamptz not null
);
-- One award and one reversal for each source record.
create unique index on score_events (owner_id, reason, source_key, (points > 0));
create index on score_events (field_id);
