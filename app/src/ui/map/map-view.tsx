import type { Position } from '@farm/core/geometry/polygon';
import { useState } from 'react';
import {
  type LayoutChangeEvent,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';

import type { MapRendererProps } from '../../services/map';
import { useServices } from '../../services/services';
import { useColors } from '../theme';
import { type DraggablePoints, MapHandles } from './map-handles';
import { type MapCamera, type MapSize, resolveCamera } from './map-projection';
import { useMapStyle } from './use-map-style';
import { ZoomButtons, type ZoomButtonsProps } from './zoom-buttons';

interface MapViewProps extends Pick<MapRendererProps, 'shapes' | 'image' | 'onShapePress'> {
  /** Compared by value: the map moves when it changes, and stays where the user left it otherwise. */
  camera: MapCamera;
  /** Change it to return to a `camera` whose value is unchanged. */
  cameraRevision?: number;
  draggablePoints?: DraggablePoints;
  zoomButtonsCorner?: ZoomButtonsProps['corner'];
  onPress?: (position: Position, zoom: number) => void;
  /** Must give the map a size. */
  style: StyleProp<ViewStyle>;
}

export function MapView({ style, ...props }: MapViewProps) {
  const colors = useColors();
  const [size, setSize] = useState<MapSize>();

  function updateSize({ nativeEvent: { layout } }: LayoutChangeEvent) {
    // A screen that is covered by another may be laid out with no size.
    if (layout.width > 0 && layout.height > 0) setSize(layout);
  }

  return (
    <View
      testID="map"
      style={[styles.map, { backgroundColor: colors.divider }, style]}
      onLayout={updateSize}
    >
      {size && <MeasuredMap {...props} size={size} />}
    </View>
  );
}

function MeasuredMap({
  camera,
  cameraRevision,
  draggablePoints,
  zoomButtonsCorner,
  onPress,
  size,
  ...overlays
}: Omit<MapViewProps, 'style'> & { size: MapSize }) {
  const { MapRenderer } = useServices();
  const { mapStyle, styleKey } = useMapStyle();
  const [move, setMove] = useState<{ cameraKey: string; viewport: MapRendererProps['viewport'] }>();
  const cameraKey = JSON.stringify([camera, cameraRevision]);
  const viewport = move?.cameraKey === cameraKey ? move.viewport : resolveCamera(camera, size);

  return (
    <>
      <MapRenderer
        // Android loses the overlay layers when the style changes before the previous one has loaded.
        key={styleKey}
        {...overlays}
        mapStyle={mapStyle}
        viewport={viewport}
        onViewportChange={(reported) =>
          setMove({ cameraKey, viewport: { ...reported, isReported: true } })
        }
        onPress={onPress && ((position) => onPress(position, viewport.zoom))}
      />
      {draggablePoints && <MapHandles points={draggablePoints} viewport={viewport} size={size} />}
      <ZoomButtons
        corner={zoomButtonsCorner}
        zoom={viewport.zoom}
        onChange={(zoom) => setMove({ cameraKey, viewport: { center: viewport.center, zoom } })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  map: { overflow: 'hidden' },
});
