import 'maplibre-gl/dist/maplibre-gl.css';

import { computeBounds } from '@farm/core/geometry/bounds';
import { Alert, Box, Stack, Typography } from '@mui/material';
import workerUrl from 'maplibre-gl/dist/maplibre-gl-worker.mjs?worker&url';
import { type ReactNode, useRef, useState } from 'react';
import {
  Map as MapLibreMap,
  type MapRef,
  NavigationControl,
  ScaleControl,
} from 'react-map-gl/maplibre';

import { useLanguage } from '../../i18n/use-language';
import { useText } from '../../i18n/use-text';
import { type ShapeGroup, ShapeLayers, ShapeSwatch } from './shape-layers';
import { useMapStyle } from './use-map-style';

const HEIGHT_PX = 360;
const FIT_OPTIONS = { padding: 40, maxZoom: 18 };

interface FieldMapProps {
  /** Later groups are drawn on top. The map opens on all of them. */
  shapeGroups: ShapeGroup[];
  children: ReactNode;
}

/** react-map-gl imports MapLibre when the first map mounts, so no other page downloads it. */
export function FieldMap({ shapeGroups, children }: FieldMapProps) {
  const t = useText();
  const language = useLanguage();
  const mapStyle = useMapStyle();
  const mapRef = useRef<MapRef>(null);
  const [hasFailedToStart, setHasFailedToStart] = useState(false);
  const coordinates = shapeGroups.flatMap(({ polygons }) =>
    polygons.flatMap((polygon) => polygon.coordinates),
  );
  const { west, south, east, north } = computeBounds({ type: 'Polygon', coordinates });

  if (hasFailedToStart) return <Alert severity="warning">{t('record.map.unavailable')}</Alert>;

  return (
    <Stack spacing={1}>
      <Box
        data-testid="map"
        sx={{ height: HEIGHT_PX, bgcolor: 'divider', borderRadius: 1, overflow: 'hidden' }}
      >
        <MapLibreMap
          // MapLibre reads `locale` only when it starts.
          key={language}
          ref={mapRef}
          workerUrl={workerUrl}
          mapStyle={mapStyle}
          initialViewState={{ bounds: [west, south, east, north], fitBoundsOptions: FIT_OPTIONS }}
          maxPitch={0}
          dragRotate={false}
          cooperativeGestures
          locale={{
            'Map.Title': t('record.map.title'),
            'NavigationControl.ZoomIn': t('record.map.zoomIn'),
            'NavigationControl.ZoomOut': t('record.map.zoomOut'),
            'AttributionControl.ToggleAttribution': t('record.map.credits'),
            'CooperativeGesturesHandler.WindowsHelpText': t('record.map.scrollHint', {
              key: 'Ctrl',
            }),
            'CooperativeGesturesHandler.MacHelpText': t('record.map.scrollHint', { key: '⌘' }),
            'CooperativeGesturesHandler.MobileHelpText': t('record.map.touchHint'),
          }}
          // A running map reports each failed tile here too, and still draws the shapes.
          onError={() => setHasFailedToStart(!mapRef.current)}
        >
          {shapeGroups.map((group) => (
            <ShapeLayers key={group.kind} {...group} />
          ))}
          {children}
          <NavigationControl showCompass={false} />
          <ScaleControl />
        </MapLibreMap>
      </Box>
      <MapLegend shapeGroups={shapeGroups.filter(({ polygons }) => polygons.length > 0)} />
    </Stack>
  );
}

function MapLegend({ shapeGroups }: Pick<FieldMapProps, 'shapeGroups'>) {
  const t = useText();
  return (
    <Stack direction="row" sx={{ flexWrap: 'wrap', columnGap: 2 }}>
      {shapeGroups.toReversed().map(({ kind }) => (
        <Stack key={kind} direction="row" spacing={0.75} sx={{ alignItems: 'center' }}>
          <ShapeSwatch kind={kind} />
          <Typography variant="caption">{t(`record.map.shapes.${kind}`)}</Typography>
        </Stack>
      ))}
    </Stack>
  );
}
