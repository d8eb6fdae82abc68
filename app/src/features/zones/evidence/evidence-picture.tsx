import { computeBounds } from '@farm/core/geometry/bounds';
import type { Polygon } from '@farm/core/geometry/polygon';
import type { FieldOverview } from '@farm/core/overview/schemas';
import type { ZoneEvidence } from '@farm/core/zones/schemas';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormats } from '../../../i18n/use-formats';
import { Button } from '../../../ui/button';
import { type MapSize, resolveCamera } from '../../../ui/map/map-projection';
import { Note } from '../../../ui/note';
import { Text } from '../../../ui/text';
import { spacing, useColors } from '../../../ui/theme';
import { FieldPicture } from '../../imagery/field-picture';
import { getHealthColor } from '../../imagery/health-color';
import { useRaster } from '../../imagery/use-raster';
import { useScenesAndZones } from '../use-scenes-and-zones';
import { createZoneShape } from '../zone-shapes';

/** In dp. A smaller zone would be hidden by its own outline. */
const MIN_ZONE_SIZE = 14;
const CLOSE_UP_ZONE_SIZE = 40;

interface EvidencePictureProps {
  field: FieldOverview;
  outline: Polygon;
  evidence: ZoneEvidence;
  side: 'before' | 'after';
}

/** The field's image on one side of a drop, with the zone outlined. */
export function EvidencePicture({ field, outline, evidence, side }: EvidencePictureProps) {
  const { t } = useTranslation();
  const { formatDate, formatNumber } = useFormats();
  const colors = useColors();
  const [width, setWidth] = useState(0);
  const { capturedAt, meanIndex } = evidence[side];
  const scene = useScenesAndZones(field).data?.scenes.find(
    (candidate) => candidate.capturedAt === capturedAt,
  );
  const raster = useRaster(field.id, scene);
  const size = { width, height: width };
  const title = t(`zones.evidence.${side}`, { date: formatDate(capturedAt, 'dayMonth') });
  // Without the image, an evenly green field would contradict the figures.
  const fillIndex = raster.data && scene ? scene.meanIndex : null;

  return (
    <View style={styles.column}>
      <View
        accessible
        role="img"
        aria-label={t('zones.evidence.picture', { title })}
        style={styles.picture}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        {width > 0 && (
          <FieldPicture
            boundary={field.polygon}
            size={size}
            camera={chooseViewport(field.polygon, outline, size)}
            image={raster.data}
            fillColor={fillIndex === null ? colors.surface : getHealthColor(fillIndex)}
            highlight={createZoneShape(outline)}
          />
        )}
      </View>
      <View accessible>
        <Text variant="label">{title}</Text>
        <Text variant="figure">{formatNumber(meanIndex, 2)}</Text>
        <Text variant="caption" color="mutedText">
          {t('zones.evidence.zoneIndex')}
        </Text>
      </View>
      {raster.isLoading && <Note icon="progress-download" text={t('ui.loading')} />}
      {!scene?.rasterUrl && <Note icon="image-off-outline" text={t('imagery.raster.purged')} />}
      {raster.isLoadingError && (
        <>
          <Note icon="image-off-outline" text={t('imagery.raster.failed')} />
          <Button label={t('ui.retry')} onPress={() => void raster.refetch()} />
        </>
      )}
    </View>
  );
}

/** The whole field, or a close-up when the zone would be under `MIN_ZONE_SIZE`. */
function chooseViewport(boundary: Polygon, outline: Polygon, size: MapSize) {
  const fieldViewport = resolveCamera(
    { bounds: computeBounds(boundary), padding: spacing.sm },
    size,
  );
  const zoneViewport = resolveCamera({ bounds: computeBounds(outline), padding: 0 }, size);
  const computeZoom = (zoneSize: number) => zoneViewport.zoom - Math.log2(size.width / zoneSize);
  return fieldViewport.zoom >= computeZoom(MIN_ZONE_SIZE)
    ? fieldViewport
    : { ...zoneViewport, zoom: computeZoom(CLOSE_UP_ZONE_SIZE) };
}

const styles = StyleSheet.create({
  column: { flex: 1, gap: spacing.sm },
  picture: { aspectRatio: 1 },
});
