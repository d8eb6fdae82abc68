import {
  Camera,
  type CameraRef,
  GeoJSONSource,
  Layer,
  Map as NativeMap,
  type PressEventWithFeatures,
  type ViewStateChangeEvent,
} from '@maplibre/maplibre-react-native';
import { useEffect, useRef, useState } from 'react';
import type { NativeSyntheticEvent } from 'react-native';

import type { MapRendererProps } from '../../services/map';
import {
  findShapeId,
  PRESS_TOLERANCE,
  SHAPE_SOURCE_ID,
  shapeLayers,
  toFeatureCollection,
} from '../../ui/map/map-layers';
import { MAX_ZOOM, MIN_ZOOM } from '../../ui/map/map-projection';
import { NativeMapImage } from './native-map-image';

const HITBOX = {
  top: PRESS_TOLERANCE,
  right: PRESS_TOLERANCE,
  bottom: PRESS_TOLERANCE,
  left: PRESS_TOLERANCE,
};

export function NativeMapRenderer(props: MapRendererProps) {
  const { mapStyle, viewport, shapes, image, onViewportChange, onPress, onShapePress } = props;
  const cameraRef = useRef<CameraRef>(null);
  const hasInteractedRef = useRef(false);
  const { center, zoom, isReported } = viewport;
  const [longitude, latitude] = center;
  const [initialViewState] = useState({ center, zoom });
  const [isStyleLoaded, setIsStyleLoaded] = useState(false);

  // Android ignores a jump until the style has loaded, so the jump is repeated then.
  useEffect(() => {
    if (!isReported) cameraRef.current?.jumpTo({ center: [longitude, latitude], zoom });
  }, [longitude, latitude, zoom, isReported, isStyleLoaded]);

  function trackInteraction({ nativeEvent }: NativeSyntheticEvent<ViewStateChangeEvent>) {
    if (nativeEvent.userInteraction) hasInteractedRef.current = true;
  }

  function reportViewport({ nativeEvent }: NativeSyntheticEvent<ViewStateChangeEvent>) {
    // Before the first gesture, an event may carry the engine's default camera.
    if (!hasInteractedRef.current) return;
    onViewportChange({ center: nativeEvent.center, zoom: nativeEvent.zoom });
  }

  function handleSourcePress(event: NativeSyntheticEvent<PressEventWithFeatures>) {
    const shapeId = findShapeId(event.nativeEvent.features);
    if (shapeId === undefined) return;
    event.stopPropagation();
    onShapePress?.(shapeId);
  }

  return (
    <NativeMap
      mapStyle={mapStyle}
      // A SurfaceView ignores the clipping and opacity of scroll views and screen transitions.
      androidView="texture"
      logo={false}
      compass={false}
      attributionPosition={{ bottom: 8, left: 8 }}
      touchRotate={false}
      touchPitch={false}
      doubleTapZoom={!onPress}
      onDidFinishLoadingStyle={() => setIsStyleLoaded(true)}
      onRegionWillChange={trackInteraction}
      onRegionDidChange={reportViewport}
      onPress={(event) => onPress?.(event.nativeEvent.lngLat)}
    >
      <Camera
        ref={cameraRef}
        initialViewState={initialViewState}
        minZoom={MIN_ZOOM}
        maxZoom={MAX_ZOOM}
      />
      <GeoJSONSource
        id={SHAPE_SOURCE_ID}
        data={toFeatureCollection(shapes)}
        hitbox={HITBOX}
        onPress={onShapePress && handleSourcePress}
      >
        {shapeLayers.map((layer) => (
          <Layer key={layer.id} {...layer} />
        ))}
      </GeoJSONSource>
      {image && <NativeMapImage image={image} />}
    </NativeMap>
  );
}
