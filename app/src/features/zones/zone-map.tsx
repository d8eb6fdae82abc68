import { computeBounds } from '@farm/core/geometry/bounds';
import type { FieldOverview } from '@farm/core/overview/schemas';
import type { Zone } from '@farm/core/zones/schemas';
import { StyleSheet } from 'react-native';

import { MapView } from '../../ui/map/map-view';
import { useRaster } from '../imagery/use-raster';
import { createBoundaryShape, createZoneShape } from './zone-shapes';

/** One zone on its field's latest image. */
export function ZoneMap({ field, zone }: { field: FieldOverview; zone: Zone }) {
  return (
    <MapView
      style={styles.map}
      camera={{ bounds: computeBounds(field.polygon) }}
      image={useRaster(field.id, field.latestScene).data}
      shapes={[createBoundaryShape(field.polygon), createZoneShape(zone.polygon)]}
    />
  );
}

const styles = StyleSheet.create({
  map: { flexGrow: 1, minHeight: 220 },
});
