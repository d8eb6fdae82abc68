create type zone_state as enum ('open', 'visited', 'resolved');
create type zone_closer as enum ('owner', 'server');
create type zone_closure_reason as enum ('recovered', 'expired');
create type zone_finding as enum ('animals', 'irrigation', 'pestOrDisease', 'weather', 'nothing');
create type drop_explanation as enum ('harvest', 'atmosphere', 'edge');
create type drop_explanation_detail as enum (
  'outsideSeason', 'ripening', 'cutting', 'tillage', 'haze', 'shadow', 'cloudEdge', 'boundary'
);

-- Writers of the tables below first lock the rows of `fields`, in id order.
create table zones (
  id uuid primary key,
  field_id uuid not null references fields on delete cascade,
  owner_id uuid not null,
  polygon jsonb not null,
  area_ha double precision not null,
  centroid jsonb not null,
  -- The day of the scene that the first drop was measured against.
  baseline_date date not null,
  first_seen date not null,
  last_seen date not null,
  expires_on date not null,
  visited_at timestamptz,
  closed_by zone_closer,
  closed_on date,
  closed_reason zone_closure_reason,
  finding zone_finding,
  state zone_state not null generated always as (
    case
      when closed_by is not null then 'resolved'::zone_state
      when visited_at is not null then 'visited'::zone_state
      else 'open'::zone_state
    end
  ) stored,
  -- The owner visited or resolved it, so a recomputation may not delete or reopen it.
  is_protected boolean not null generated always as (
    visited_at is not null or closed_by is not distinct from 'owner'
  ) stored,
  -- The assessment for `first_seen`. Null until there is one.
  soil_moisture jsonb,
  -- Set while an assessment is due. A new request replaces it, which discards one in progress.
  moisture_request_id uuid,
  check ((closed_by is null) = (closed_on is null)),
  check ((closed_by is not distinct from 'server') = (closed_reason is not null)),
  check (finding is null or closed_by is not distinct from 'owner')
);
create index on zones (field_id, first_seen, id);
create index on zones (field_id) where state <> 'resolved';
create index on zones (expires_on) where state <> 'resolved';
create index on zones (field_id) where moisture_request_id is not null;

create table drops (
  scene_id uuid not null references scenes on delete cascade,
  -- The patch's index in its scene, in row-major order.
  patch_index integer not null,
  owner_id uuid not null,
  -- The day of the previous ready scene.
  baseline_date date not null,
  -- The patch's mean NDVI in that scene.
  baseline_ndvi double precision not null,
  -- The patch's mean NDVI in its own scene.
  ndvi double precision not null,
  -- The median fall of the field's other usable pixels. Null when there are none.
  rest_ndvi_fall double precision,
  polygon jsonb not null,
  area_ha double precision not null,
  -- A drop is either explained, or red and part of a zone.
  explanation drop_explanation,
  explanation_detail drop_explanation_detail,
  zone_id uuid references zones on delete cascade,
  primary key (scene_id, patch_index),
  check ((explanation is null) = (zone_id is not null)),
  check ((explanation is null) = (explanation_detail is null))
);
create index on drops (zone_id);

-- Fields that were edited since their zones were computed. Triggers write the rows, so that the
-- sweep finds the work even if the job that the edit queued is lost.
create table zone_rebuilds (
  field_id uuid primary key references fields on delete cascade
);

create function request_zone_rebuild_for_field() returns trigger language plpgsql as $$
begin
  insert into zone_rebuilds select field_id from zones where field_id = new.id limit 1
    on conflict do nothing;
  return null;
end $$;

create trigger request_zone_rebuild after update of boundary_version, irrigated on fields
  for each row when (new.boundary_version <> old.boundary_version or new.irrigated <> old.irrigated)
  execute function request_zone_rebuild_for_field();

-- Seasons decide which drops are explained, so a field with no zone can gain one from an edit.
create function has_zone_or_drop(target_field_id uuid) returns boolean language sql stable
  return exists (select from zones where field_id = target_field_id)
    or exists (select from scenes join drops on scene_id = id where field_id = target_field_id);

create function request_zone_rebuild_for_season() returns trigger language plpgsql as $$
begin
  insert into zone_rebuilds select new.field_id where has_zone_or_drop(new.field_id)
    on conflict do nothing;
  return null;
end $$;

create trigger request_zone_rebuild after insert or update on seasons
  for each row execute function request_zone_rebuild_for_season();
