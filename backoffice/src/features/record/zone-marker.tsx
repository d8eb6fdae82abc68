import { computeBounds } from '@farm/core/geometry/bounds';
import type { Polygon } from '@farm/core/geometry/polygon';
import { Chip } from '@mui/material';
import { Marker } from 'react-map-gl/maplibre';

/** A zone's number, at its corner so that it does not hide a small zone. */
export function ZoneMarker({ polygon, number }: { polygon: Polygon; number: number }) {
  const { east, north } = computeBounds(polygon);
  return (
    <Marker longitude={east} latitude={north} anchor="bottom-left">
      <Chip size="small" color="secondary" label={number} />
    </Marker>
  );
}
