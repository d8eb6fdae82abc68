import 'maplibre-gl/dist/maplibre-gl.css';

import type { MapRendererProps } from '@farm/app/src/services/map';
import {
  findShapeId,
  IMAGE_SOURCE_ID,
  imageLayer,
  LOWEST_SHAPE_LAYER_ID,
  PRESS_TOLERANCE,
  SHAPE_SOURCE_ID,
  shapeLayers,
  toFeatureCollection,
} from '@farm/app/src/ui/map/map-layers';
import { MAX_ZOOM, MIN_ZOOM } from '@farm/app/src/ui/map/map-projection';
import * as maplibre from 'maplibre-gl';
import { useEffect, useState } from 'react';
import {
  AttributionControl,
  Layer,
  Map as BrowserMap,
  type MapLayerMouseEvent,
  type MapRef,
  Source,
} from 'react-map-gl/maplibre';

// Metro does not emit the worker, so the app's host serves it from the installed package.
maplibre.setWorkerUrl('/maplibre/maplibre-gl-worker.mjs');
// Loading it now lets a map that first opens offline draw its shapes, as it does on a phone.
maplibre.prewarm();

export function BrowserMapRenderer(props: MapRendererProps) {
  const { mapStyle, viewport, shapes, image, onViewportChange, onPress, onShapePress } = props;
  const [map, setMap] = useState<MapRef | null>(null);
  const { center, zoom, isReported } = viewport;
  const [longitude, latitude] = center;

  useEffect(() => {
    map?.getMap().touchZoomRotate.disableRotation();
    map?.getMap().keyboard.disableRotation();
  }, [map]);

  useEffect(() => {
    if (!isReported) map?.jumpTo({ center: [longitude, latitude], zoom });
  }, [map, longitude, latitude, zoom, isReported]);

  function handleClick({ target, point, lngLat }: MapLayerMouseEvent) {
    const features = target.queryRenderedFeatures([
      [point.x - PRESS_TOLERANCE, point.y - PRESS_TOLERANCE],
      [point.x + PRESS_TOLERANCE, point.y + PRESS_TOLERANCE],
    ]);
    const shapeId = findShapeId(features.filter(({ source }) => source === SHAPE_SOURCE_ID));
    if (onShapePress && shapeId !== undefined) onShapePress(shapeId);
    else onPress?.(lngLat.toArray());
  }

  return (
    <BrowserMap
      ref={setMap}
      mapLib={maplibre}
      mapStyle={mapStyle}
      style={{ position: 'absolute', inset: 0 }}
      initialViewState={{ longitude, latitude, zoom }}
      minZoom={MIN_ZOOM}
      maxZoom={MAX_ZOOM}
      maxPitch={0}
      dragRotate={false}
      renderWorldCopies={false}
      doubleClickZoom={!onPress}
      attributionControl={false}
      onMoveEnd={({ viewState }) =>
        onViewportChange({
          center: [viewState.longitude, viewState.latitude],
          zoom: viewState.zoom,
        })
      }
      onClick={handleClick}
    >
      <Source id={SHAPE_SOURCE_ID} type="geojson" data={toFeatureCollection(shapes)}>
        {shapeLayers.map((layer) => (
          <Layer key={layer.id} {...layer} />
        ))}
      </Source>
      {image && (
        <Source
          id={IMAGE_SOURCE_ID}
          type="image"
          url={`data:image/png;base64,${image.pngBase64}`}
          coordinates={image.corners}
        >
          <Layer {...imageLayer} beforeId={LOWEST_SHAPE_LAYER_ID} />
        </Source>
      )}
      <AttributionControl compact position="bottom-left" />
    </BrowserMap>
  );
}
