-- No square starts at latitude 90, the pole, or at longitude 180, which is the same meridian as -180.
-- Longitude 90 is the edge of two squares, so it may belong to either.
create or replace function to_weather_square_index(degrees double precision) returns integer
  language sql immutable parallel safe
  return case degrees when 90 then 8999 when 180 then -18000 else floor(degrees * 100)::integer end;

-- A field whose center is at longitude 90 changes its square.
reindex index fields_weather_square_idx;
insert into new_field_centers
select id, center_latitude, center_longitude from fields where center_longitude = 90;
