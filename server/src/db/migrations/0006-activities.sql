create type activity_type as enum (
  'sowing', 'irrigation', 'fertilising', 'spraying', 'harvest', 'other'
);

-- Writers of `activities`, `activity_writes` and the tombstones first lock the owner's profile.
create table activities (
  id uuid primary key,
  owner_id uuid not null,
  field_id uuid not null references fields on delete cascade,
  type activity_type not null,
  date date not null,
  qty numeric check (qty >= 0),
  unit text,
  cost_kurus bigint check (cost_kurus >= 0),
  note text,
  is_final_harvest boolean not null,
  -- The client's id of the photo, and the photo's key in the file store.
  photo_id uuid,
  photo_key text,
  entered_at timestamptz not null,
  -- The day whose cap this activity's award counts towards. Null if it earned no points.
  scored_on date,
  check (type = 'harvest' or not is_final_harvest),
  check ((photo_id is null) = (photo_key is null))
);
create index on activities (field_id, date, entered_at, id);
create index on activities (field_id, date) where type = 'irrigation';
create index on activities (field_id, date) where is_final_harvest;
create index on activities (owner_id, scored_on) where scored_on is not null;

-- The write ids and photo ids that were applied, so that a retry changes nothing.
create table activity_writes (
  activity_id uuid not null references activities on delete cascade,
  write_id uuid not null,
  owner_id uuid not null,
  primary key (activity_id, write_id)
);

-- The area that a field had until a redraw, for the figures per dekar of earlier seasons.
create table past_field_areas (
  field_id uuid not null references fields on delete cascade,
  owner_id uuid not null,
  replaced_on date not null,
  area_ha double precision not null,
  primary key (field_id, replaced_on)
);

-- Tombstones. They never expire, because a phone may stay offline for any length of time.
create table deleted_activities (
  owner_id uuid not null references profiles on delete cascade,
  id uuid not null,
  is_deleted_with_field boolean not null default false,
  primary key (owner_id, id)
);

create table deleted_fields (
  owner_id uuid not null references profiles on delete cascade,
  id uuid not null,
  primary key (owner_id, id)
);

-- Keys in the file store that no record refers to. A job deletes each file after `delete_after`.
create table orphan_files (
  key text primary key,
  delete_after timestamptz not null default now()
);
create index on orphan_files (delete_after);

-- A trigger, so that a cascade from a field or an account is covered too.
create function mark_photo_as_orphan() returns trigger language plpgsql as $$
begin
  if new.photo_key is distinct from old.photo_key then
    insert into orphan_files (key) values (old.photo_key);
  end if;
  return null;
end $$;

create trigger mark_photo_as_orphan after delete or update of photo_key on activities
  for each row when (old.photo_key is not null) execute function mark_photo_as_orphan();

-- A final harvest moves a season's end. The join leaves out a field that is being deleted.
create function request_zone_rebuild_for_harvest() returns trigger language plpgsql as $$
begin
  insert into zone_rebuilds
    select id from fields where id = coalesce(new.field_id, old.field_id) and has_zone_or_drop(id)
    on conflict do nothing;
  return null;
end $$;

create trigger request_zone_rebuild_for_new_row after insert or update of date, is_final_harvest
  on activities for each row when (new.is_final_harvest)
  execute function request_zone_rebuild_for_harvest();

create trigger request_zone_rebuild_for_old_row after delete or update of is_final_harvest
  on activities for each row when (old.is_final_harvest)
  execute function request_zone_rebuild_for_harvest();

-- A logged irrigation changes the water balance. A trigger, so that the sweep finds the zones even
-- if the job that the write queued is lost.
create function request_zone_causes() returns trigger language plpgsql as $$
begin
  update zones set moisture_request_id = gen_random_uuid()
    from fields
    where fields.id = coalesce(new.field_id, old.field_id) and irrigated and field_id = fields.id;
  return null;
end $$;

create trigger request_zone_causes_for_new_row after insert or update of type, date, qty, unit
  on activities for each row when (new.type = 'irrigation')
  execute function request_zone_causes();

create trigger request_zone_causes_for_old_row after delete or update of type
  on activities for each row when (old.type = 'irrigation')
  execute function request_zone_causes();
