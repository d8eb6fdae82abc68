-- A history step could skip months and still count them as read. A field gets a scene, clear or
-- cloudy, at least every five days, so each history resumes from its newest gap of over 30 days.
create temporary table gaps on commit drop as
select field_id, boundary_version, max(captured_at) as end_day
from (
  select
    field_id,
    boundary_version,
    captured_at,
    lag(captured_at, 1, history_read_from) over (partition by field_id order by captured_at)
      as previous_day
  from scenes join field_imagery using (field_id)
  where captured_at >= history_read_from
) as read_scenes
where captured_at - previous_day > 30
group by field_id, boundary_version;

-- After the long scan, and before any weaker lock: the next migrations share this transaction, and
-- a lock upgrade would deadlock with the writes of the running release.
lock table fields, field_imagery;

update field_imagery set history_read_from = end_day, history_due_at = now()
from gaps
where (field_imagery.field_id, field_imagery.boundary_version) = (gaps.field_id, gaps.boundary_version);
