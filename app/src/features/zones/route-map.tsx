import { type Bounds, computeBounds, extendBounds } from '@farm/core/geometry/bounds';
import type { FieldOverview } from '@farm/core/overview/schemas';
import type { Zone } from '@farm/core/zones/schemas';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MapView } from '../../ui/map/map-view';
import { RecenterButton } from '../../ui/map/recenter-button';
import { MIN_TARGET_SIZE, spacing } from '../../ui/theme';
import { useRaster } from '../imagery/use-raster';
import type { LiveGuidance } from './use-guidance';
import { createBoundaryShape, createGuidanceShapes, createZoneShape } from './zone-shapes';

/** Keeps the user's position clear of the map's buttons. */
const CAMERA_PADDING = MIN_TARGET_SIZE + spacing.xl;

interface RouteMapProps {
  field: FieldOverview;
  zone: Zone;
  guidance: LiveGuidance | undefined;
}

/** The camera keeps the user and the zone in view until the user touches the map. */
export function RouteMap({ field, zone, guidance }: RouteMapProps) {
  const { t } = useTranslation();
  const raster = useRaster(field.id, field.latestScene);
  const [frozenBounds, setFrozenBounds] = useState<Bounds>();
  const [cameraRevision, setCameraRevision] = useState(0);
  const zoneBounds = computeBounds(zone.polygon);
  const liveBounds = guidance ? extendBounds(zoneBounds, guidance.fix.position) : zoneBounds;
  const bounds = frozenBounds ?? liveBounds;

  function resumeFollowing() {
    setFrozenBounds(undefined);
    setCameraRevision(cameraRevision + 1);
  }

  return (
    <View style={styles.container}>
      <View style={styles.fill} onTouchStart={() => setFrozenBounds(bounds)}>
        <MapView
          style={styles.fill}
          camera={{ bounds, padding: CAMERA_PADDING }}
          cameraRevision={cameraRevision}
          // The arrival toast covers the bottom of the map.
          zoomButtonsCorner="topLeft"
          image={raster.data}
          shapes={[
            createBoundaryShape(field.polygon),
            createZoneShape(zone.polygon),
            ...(guidance ? createGuidanceShapes(guidance) : []),
          ]}
        />
      </View>
      {frozenBounds && (
        <RecenterButton label={t('zones.route.recenter')} onPress={resumeFollowing} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, minHeight: 200 },
  fill: { flex: 1 },
});
