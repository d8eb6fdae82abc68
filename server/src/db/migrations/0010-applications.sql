create type application_status as enum (
  'draft', 'submitted', 'underReview', 'approved', 'rejected', 'withdrawn'
);
create type repayment_plan as enum ('monthly', 'halfYearly', 'yearly');

-- Writers of an application and of its history first lock the owner's profile.
create table applications (
  id uuid primary key,
  owner_id uuid not null references profiles on delete cascade,
  -- The order of creation, and the number that the applicant quotes to the bank.
  reference_number bigint generated always as identity (start with 100001),
  campaign_id uuid references campaigns,
  status application_status not null,
  amount_kurus bigint not null,
  purpose text not null,
  term_months integer not null,
  repayment_plan repayment_plan,
  -- No foreign key, because an application outlives its fields.
  field_ids uuid[] not null,
  encrypted_national_id bytea not null,
  masked_national_id text not null,
  -- The text that was agreed to at `consent_at`, in each language.
  consent_text jsonb not null,
  consent_at timestamptz not null,
  updated_at timestamptz not null,
  -- The columns below are written once, at submission. Staff see only the rows that have them.
  submitted_at timestamptz,
  submission jsonb,
  search_terms text[] collate "C",
  check (num_nulls(submitted_at, submission, search_terms) in (0, 3)),
  check (status = 'withdrawn' or (status = 'draft') = (submitted_at is null))
);
create unique index one_open_application on applications (owner_id, campaign_id) nulls not distinct
  where status in ('draft', 'submitted', 'underReview');
create index on applications (owner_id, reference_number);

-- The queue's order, alone and under each combination of its filters.
create index on applications (submitted_at, id);
create index on applications (status, submitted_at, id);
create index on applications (campaign_id, submitted_at, id);
create index on applications (campaign_id, status, submitted_at, id);
create index on applications using gin (search_terms);

-- A status moves only forward, so an application reaches each one at most once.
create table application_events (
  application_id uuid not null references applications on delete cascade,
  owner_id uuid not null,
  status application_status not null,
  reason text,
  at timestamptz not null,
  -- True until the application's export for this event is in the bank's archive store.
  is_export_pending boolean not null default false,
  primary key (application_id, status)
);
create index on application_events (owner_id) where is_export_pending;
