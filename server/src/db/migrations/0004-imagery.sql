-- One row a field, always for its current boundary: the trigger below creates and resets it.
-- Writers of this table and of `scenes` first lock the rows of `fields`, in id order.
create table field_imagery (
  field_id uuid primary key references fields on delete cascade,
  owner_id uuid not null,
  boundary_version integer not null,
  -- The field's one UTM grid, and its pixels there. Null until a catalogue item covers the field.
  epsg integer,
  pixel_count integer,
  raster_corners jsonb,
  -- The history is read backwards, and has reached this day. Null before its first step.
  history_read_from date,
  -- When the next step may start, in real time. Null when the history is complete.
  history_due_at timestamptz default now(),
  history_failure_count integer not null default 0,
  -- The earliest day whose scene was added or replaced since the zones feature set this to null.
  scenes_changed_from date
);
create index on field_imagery (history_read_from desc nulls first, history_due_at)
  where history_due_at is not null;
create index on field_imagery (field_id) where history_failure_count > 0;
create index on field_imagery (field_id) where scenes_changed_from is not null;

-- Every pass raises the revision of every field. With room in the page, that writes to no index.
alter table fields set (fillfactor = 70);

create type scene_status as enum ('ready', 'cloudy');

-- `history`: read because a field was drawn. `pass`: found by the sweep for new passes.
create type scene_origin as enum ('history', 'pass');

create table scenes (
  id uuid primary key default gen_random_uuid(),
  field_id uuid not null references field_imagery on delete cascade,
  owner_id uuid not null,
  captured_at date not null,
  -- Goes up when a better item of the same day replaces the scene's pixels.
  version integer not null default 1,
  origin scene_origin not null,
  item_id text collate "C" not null,
  item_generated_at timestamptz not null,
  usable_pixel_count integer not null,
  status scene_status not null,
  cloud_pct double precision not null,
  mean_index double precision,
  -- Null for a cloudy scene, and after the retention period.
  grid bytea,
  unique (field_id, captured_at),
  check ((status = 'ready') = (mean_index is not null))
);
create index on scenes (captured_at) where grid is not null;
-- The grid is compressed already.
alter table scenes alter grid set storage external;

-- Cells of the latitude and longitude grid that hold, or once held, a field.
create table imagery_areas (
  west integer not null,
  south integer not null,
  searched_at timestamptz not null,
  primary key (west, south)
);

-- Catalogue items that are waiting to be read for their fields, or were read lately.
create table imagery_items (
  id text primary key,
  generated_at timestamptz not null,
  captured_at timestamptz not null,
  bounds box not null,
  item jsonb not null,
  origin scene_origin not null,
  is_read boolean not null default false,
  -- Goes up when the item is requested again, so that a read in progress cannot mark it as read.
  request_count integer not null default 1
);
create index on imagery_items using gist (bounds);

-- Bytes fetched for older history, which a daily budget bounds.
create table history_downloads (
  day date primary key,
  byte_count bigint not null
);

-- A trigger, because the old boundary's scenes must go in the transaction that redraws it, and
-- because finding the waiting fields must not take a scan of all fields.
create function reset_field_imagery() returns trigger language plpgsql as $$
begin
  delete from field_imagery where field_id = new.id;
  insert into field_imagery (field_id, owner_id, boundary_version)
    values (new.id, new.owner_id, new.boundary_version);
  return null;
end $$;

create trigger create_field_imagery after insert on fields
  for each row execute function reset_field_imagery();
create trigger reset_field_imagery after update of boundary_version on fields
  for each row when (new.boundary_version <> old.boundary_version)
  execute function reset_field_imagery();

-- A history reaches back to the sowing date, so an earlier one makes a complete history due again.
create function extend_field_history() returns trigger language plpgsql as $$
begin
  update field_imagery set history_due_at = now()
    where field_id = new.field_id and history_due_at is null and history_read_from > new.sowing_date;
  return null;
end $$;

create trigger extend_field_history after insert or update of sowing_date on seasons
  for each row execute function extend_field_history();
