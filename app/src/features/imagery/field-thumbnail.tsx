import { computeBounds } from '@farm/core/geometry/bounds';
import type { FieldOverview } from '@farm/core/overview/schemas';

import { spacing, useColors } from '../../ui/theme';
import { FieldPicture } from './field-picture';
import { getHealthColor } from './health-color';
import { useRaster } from './use-raster';

const SIZE = { width: 104, height: 104 };

/** The field's outline, filled with its latest health image. */
export function FieldThumbnail({ field }: { field: FieldOverview }) {
  const { polygon, latestScene } = field;
  const colors = useColors();
  const raster = useRaster(field.id, latestScene);

  return (
    <FieldPicture
      boundary={polygon}
      size={SIZE}
      camera={{ bounds: computeBounds(polygon), padding: spacing.sm }}
      image={raster.data}
      fillColor={latestScene ? getHealthColor(latestScene.meanIndex) : colors.surface}
    />
  );
}
