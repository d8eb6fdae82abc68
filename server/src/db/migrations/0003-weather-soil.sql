-- A row says that some process is fetching `key` from a provider. It is worthless after a crash.
create unlogged table fetch_leases (
  key text primary key,
  expires_at timestamptz not null
);

-- A 0.1° cell and a 100 m elevation band, each given by its center.
create table weather_locations (
  id integer generated always as identity primary key,
  latitude double precision not null,
  longitude double precision not null,
  elevation_m integer not null,
  unique (latitude, longitude, elevation_m)
);

-- No square starts at longitude 180, which is the same meridian as -180.
create function to_weather_square_index(degrees double precision) returns integer
  language sql immutable parallel safe
  return case degrees when 180 then -18000 else floor(degrees * 100)::integer end;

create function to_weather_square_center(degrees double precision) returns double precision
  language sql immutable parallel safe
  return (to_weather_square_index(degrees) + 0.5) / 100;

-- The location of each 0.01° square whose elevation has been looked up. A position joins on
-- to_weather_square_index of its latitude and of its longitude.
create table weather_squares (
  latitude_index integer not null,
  longitude_index integer not null,
  location_id integer not null references weather_locations,
  primary key (latitude_index, longitude_index)
);

create table weather_days (
  location_id integer not null references weather_locations,
  date date not null,
  source text not null check (source in ('archive', 'forecast')),
  max_temperature_c double precision,
  min_temperature_c double precision,
  precipitation_mm double precision,
  et0_mm double precision,
  fetched_at timestamptz not null,
  primary key (location_id, date, source)
);

-- A 0.1° tile of 0-30 cm means. Each array holds the cells row by row from the south-west corner,
-- with null where the provider has no value.
create table soil_tiles (
  latitude_index integer not null,
  longitude_index integer not null,
  sand_pct real[] not null,
  silt_pct real[] not null,
  clay_pct real[] not null,
  ph real[] not null,
  field_capacity_pct real[] not null,
  wilting_point_pct real[] not null,
  primary key (latitude_index, longitude_index)
);
