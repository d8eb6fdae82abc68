create type language_code as enum ('tr', 'en');

create table profiles (
  id uuid primary key default gen_random_uuid(),
  display_name text not null default '',
  phone text unique,
  email text unique,
  password_hash text,
  region text not null default '',
  is_bank_customer boolean not null default false,
  language language_code not null,
  created_at timestamptz not null,
  check ((phone is null) <> (email is null))
);

create table sessions (
  id uuid primary key default gen_random_uuid(),
  owner_id uuid not null references profiles on delete cascade,
  token_hash bytea not null unique,
  signed_in_at timestamptz not null,
  -- The last code or password that was given within the session. It does not extend the lifetime.
  reauthenticated_at timestamptz,
  last_used_at timestamptz not null
);
create index on sessions (owner_id);
create index on sessions (signed_in_at);
create index on sessions (last_used_at);

-- The contact is stored only as a keyed hash, because it may never become an account.
create table sign_in_codes (
  contact_hash text primary key,
  code_hash text not null,
  attempt_count integer not null default 0,
  expires_at timestamptz not null
);

-- The layout that rate-limiter-flexible expects. `expire` is in epoch milliseconds.
create table rate_limits (
  key varchar(255) primary key,
  points integer not null default 0,
  expire bigint
);
-- A key is `<limit name>:<subject hash>`. Account deletion finds a subject's counters by the hash.
create index on rate_limits (split_part(key, ':', 2));
