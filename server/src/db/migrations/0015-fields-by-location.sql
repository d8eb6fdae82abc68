-- The climate check goes from a weather location to its squares, and from those to their fields.
create index on weather_squares (location_id);
create index fields_weather_square_idx on fields (
  to_weather_square_index(center_latitude), to_weather_square_index(center_longitude)
);

-- Each center that a field was given, until the climate check has found its weather location.
create table new_field_centers (
  field_id uuid not null references fields on delete cascade,
  center_latitude double precision not null,
  center_longitude double precision not null
);
create index on new_field_centers (field_id);

create function record_field_center() returns trigger language plpgsql as $$
begin
  insert into new_field_centers values (new.id, new.center_latitude, new.center_longitude);
  return null;
end
$$;

create trigger record_field_center after insert or update of center_latitude, center_longitude
  on fields for each row execute function record_field_center();

insert into new_field_centers
select id, center_latitude, center_longitude from fields
where not exists (
  select from weather_squares
  where latitude_index = to_weather_square_index(center_latitude)
    and longitude_index = to_weather_square_index(center_longitude)
);
