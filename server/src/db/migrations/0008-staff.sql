create type staff_role as enum ('admin', 'creditOfficer', 'editor');
create type staff_status as enum ('invited', 'active', 'deactivated');

-- A member is deactivated and never deleted, because the audit log names them.
create table staff_members (
  id uuid primary key default gen_random_uuid(),
  email text not null unique,
  role staff_role not null,
  status staff_status not null,
  password_hash text,
  -- Encrypted under a key derived from HASH_KEY, in base64.
  totp_seed text not null,
  -- The time step of the last accepted code.
  last_totp_step integer not null default 0,
  invitation_token_hash bytea unique,
  invitation_expires_at timestamptz not null,
  check ((status = 'active') = (password_hash is not null)),
  check ((status = 'invited') = (invitation_token_hash is not null))
);

create table staff_sessions (
  id uuid primary key default gen_random_uuid(),
  staff_id uuid not null references staff_members,
  token_hash bytea not null unique,
  signed_in_at timestamptz not null,
  last_used_at timestamptz not null
);
create index on staff_sessions (staff_id);

-- `target_id` is no foreign key, because an entry outlives its record.
create table audit_entries (
  id bigint primary key generated always as identity,
  at timestamptz not null,
  staff_id uuid references staff_members,
  action text not null,
  target_id text not null,
  details jsonb not null
);
create index on audit_entries (at, id);
create index on audit_entries (staff_id, at, id);
create index on audit_entries (action, at, id);
create index on audit_entries (staff_id, action, at, id);
create index on audit_entries (target_id, at, id);

create function reject_audit_change() returns trigger language plpgsql as $$
begin
  raise exception 'audit_entries is append-only';
end
$$;

create trigger append_only before update or delete or truncate on audit_entries
for each statement execute function reject_audit_change();
