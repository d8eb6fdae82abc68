-- The field's pixels on its grid, so that a pass need not parse and rasterize every boundary again.
-- Null until the next catalogue item covers the field.
alter table field_imagery add footprint bytea;
