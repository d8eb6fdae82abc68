import type { Field } from '@farm/core/fields/schemas';
import { computeBounds } from '@farm/core/geometry/bounds';
import type { ExplainedDrop, SceneWithDrops } from '@farm/core/zones/schemas';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { MapShape } from '../../services/map';
import { Badge } from '../../ui/badge';
import { Banner } from '../../ui/banner';
import { IconButton } from '../../ui/icon-button';
import { MapView } from '../../ui/map/map-view';
import { RecenterButton } from '../../ui/map/recenter-button';
import { MIN_TARGET_SIZE, spacing } from '../../ui/theme';
import { useRaster } from '../imagery/use-raster';
import { ExplainedDropDialog } from '../zones/explained/explained-drop-dialog';
import type { VisibleZone } from '../zones/visible-zones';
import {
  createBoundaryShape,
  createExplainedDropShape,
  createPressableZoneShapes,
} from '../zones/zone-shapes';

/** Of the window's height. The rest shows the dates, the legend and the number of zones. */
const MAP_HEIGHT_FRACTION = 0.48;
const CLOUD_FILL_OPACITY = 0.75;

interface SatelliteMapProps {
  field: Field;
  scene?: SceneWithDrops;
  zones?: VisibleZone[];
  onOpenZone?: (zoneId: string) => void;
}

export function SatelliteMap({ field, scene, zones = [], onOpenZone }: SatelliteMapProps) {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const [cameraRevision, setCameraRevision] = useState(0);
  const [pressedDrop, setPressedDrop] = useState<ExplainedDrop>();
  const raster = useRaster(field.id, scene);
  const isCloudy = scene?.status === 'cloudy';
  const isPurged = scene?.status === 'ready' && scene.rasterUrl === null;
  const boundary: MapShape = {
    ...createBoundaryShape(field.polygon),
    fillOpacity: isCloudy ? CLOUD_FILL_OPACITY : 0,
  };
  const dropsByShapeId = new Map(
    scene?.explained.map((drop, index) => [`explained-${index}`, drop]),
  );
  const dropShapes = [...dropsByShapeId].map(([id, drop]) =>
    createExplainedDropShape(id, drop, field.areaHa),
  );

  function handleShapePress(shapeId: string) {
    const drop = dropsByShapeId.get(shapeId);
    if (drop) setPressedDrop(drop);
    else onOpenZone?.(shapeId);
  }

  return (
    <View>
      <MapView
        style={{ height: Math.round(height * MAP_HEIGHT_FRACTION) }}
        camera={{ bounds: computeBounds(field.polygon) }}
        cameraRevision={cameraRevision}
        image={raster.data}
        shapes={[boundary, ...dropShapes, ...createPressableZoneShapes(zones)]}
        onShapePress={handleShapePress}
      />
      <View style={styles.badges}>
        {raster.isLoading && (
          <Badge tone="onMap" icon="progress-download" label={t('ui.loading')} />
        )}
        {isCloudy && <Badge tone="onMap" icon="cloud" label={t('imagery.cloudy.noImage')} />}
        {isPurged && (
          <Badge tone="onMap" icon="image-off-outline" label={t('imagery.raster.purged')} />
        )}
      </View>
      <RecenterButton
        label={t('overview.showWholeField')}
        onPress={() => setCameraRevision(cameraRevision + 1)}
      />
      {raster.isLoadingError && (
        <Banner
          message={t('imagery.raster.failed')}
          action={
            <IconButton
              icon="refresh"
              label={t('ui.retry')}
              onPress={() => void raster.refetch()}
            />
          }
        />
      )}
      {pressedDrop && (
        <ExplainedDropDialog drop={pressedDrop} onClose={() => setPressedDrop(undefined)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badges: {
    position: 'absolute',
    top: spacing.sm,
    left: spacing.sm,
    right: MIN_TARGET_SIZE + spacing.lg,
    alignItems: 'flex-start',
    gap: spacing.xs,
    pointerEvents: 'none',
  },
});
