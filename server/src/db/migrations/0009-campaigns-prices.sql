create type tier as enum ('bronze', 'silver', 'gold');
create type campaign_kind as enum ('loan', 'inputCard');

create table campaigns (
  id uuid primary key default gen_random_uuid(),
  sequence_number bigint generated always as identity unique,
  -- Incremented by each edit. An edit names the version that it started from.
  version integer not null default 1,
  kind campaign_kind not null,
  -- The title, summary and terms for each language.
  texts jsonb not null,
  valid_from date not null,
  valid_to date not null,
  app_only boolean not null,
  monthly_rate_pct numeric(4, 2),
  discount_pct_by_tier jsonb not null,
  min_tier tier not null,
  -- A null limit is the global one.
  min_amount_kurus bigint,
  max_amount_kurus bigint,
  min_term_months integer,
  max_term_months integer,
  -- Null for a draft. Compared with the business clock.
  publish_at timestamptz,
  -- Set by an edit of a published campaign, so it outlasts a return to draft.
  was_published boolean not null default false,
  check (valid_from <= valid_to)
);
create index on campaigns (valid_to);

-- A campaign has a row from its creation until its notice has reached every profile.
create table pending_announcements (
  campaign_id uuid primary key references campaigns on delete cascade,
  -- Profiles are notified in id order. Null starts from the first, which repeats no notice.
  last_notified_id uuid references profiles on delete set null
);
create index on pending_announcements (last_notified_id);

create table tier_benefits (
  id uuid primary key default gen_random_uuid(),
  sequence_number bigint generated always as identity unique,
  version integer not null default 1,
  tier tier not null,
  -- One text for each language.
  text jsonb not null
);

create table price_series (
  id integer generated always as identity primary key,
  crop crop not null,
  market text not null,
  -- Empty where the market names no grade.
  grade text not null,
  -- Folded, so that another spelling of the same name does not start a second series.
  market_key text not null,
  grade_key text not null,
  unique (crop, market_key, grade_key)
);

create table prices (
  id uuid primary key default gen_random_uuid(),
  sequence_number bigint generated always as identity,
  version integer not null default 1,
  series_id integer not null references price_series,
  date date not null,
  -- Five decimals hold any price that is quoted in kuruş a tonne.
  price_per_kg numeric(11, 5) not null check (price_per_kg > 0),
  unique (series_id, date)
);
create index on prices (date, sequence_number);

-- How each market's price sheets are read.
create table price_markets (
  market_key text primary key,
  market text not null,
  mapping jsonb not null,
  imported_at timestamptz not null
);

-- An uploaded file, kept while its editor maps and previews it.
create table price_sheets (
  id uuid primary key default gen_random_uuid(),
  staff_id uuid not null references staff_members,
  content bytea not null,
  expires_at timestamptz not null default now() + interval '1 day'
);

create index on score_events (owner_id, sequence_number);
