import type { Position } from '@farm/core/geometry/polygon';
import { useRef } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';

import type { MapViewport } from '../../services/map';
import { MIN_TARGET_SIZE } from '../theme';
import { type MapSize, offsetPosition, projectPosition, type ScreenPoint } from './map-projection';

/** A touch that travels less than this, in dp, is a press. */
const DRAG_THRESHOLD = 6;

/** Invisible touch targets. Draw each point as a shape, so that it moves with the map. */
export interface DraggablePoints {
  positions: Position[];
  getLabel: (index: number) => string;
  onPress: (index: number) => void;
  onDragStart: (index: number) => void;
  onDrag: (index: number, position: Position) => void;
}

interface MapHandlesProps {
  points: DraggablePoints;
  viewport: MapViewport;
  size: MapSize;
}

interface Gesture {
  index: number;
  startPosition: Position;
  startTouch: ScreenPoint;
  isDragging: boolean;
}

/**
 * Views above the map, not the engine's annotations: iOS drags an annotation only after a long
 * press, and these behave alike on every platform.
 */
export function MapHandles({ points, viewport, size }: MapHandlesProps) {
  const gestureRef = useRef<Gesture>(null);
  const handles = points.positions.map((position, index) => ({
    index,
    position,
    ...projectPosition(position, viewport, size),
  }));

  function startGesture(touchedHandle: ScreenPoint, { nativeEvent }: GestureResponderEvent) {
    const x = touchedHandle.x - MIN_TARGET_SIZE / 2 + nativeEvent.locationX;
    const y = touchedHandle.y - MIN_TARGET_SIZE / 2 + nativeEvent.locationY;
    const getDistance = (handle: ScreenPoint) => Math.hypot(handle.x - x, handle.y - y);
    // Where targets overlap, the touch reaches the top one, which may not be the nearest.
    const nearest = handles.reduce((a, b) => (getDistance(b) < getDistance(a) ? b : a));
    gestureRef.current = {
      index: nearest.index,
      startPosition: nearest.position,
      startTouch: { x: nativeEvent.pageX, y: nativeEvent.pageY },
      isDragging: false,
    };
  }

  function moveGesture({ nativeEvent }: GestureResponderEvent) {
    const gesture = gestureRef.current;
    if (!gesture) return;
    const { index, startPosition, startTouch } = gesture;
    const offset = { x: nativeEvent.pageX - startTouch.x, y: nativeEvent.pageY - startTouch.y };
    if (!gesture.isDragging) {
      if (Math.hypot(offset.x, offset.y) < DRAG_THRESHOLD) return;
      gesture.isDragging = true;
      points.onDragStart(index);
    }
    points.onDrag(index, offsetPosition(startPosition, offset, viewport.zoom));
  }

  function endGesture() {
    const gesture = gestureRef.current;
    gestureRef.current = null;
    if (gesture && !gesture.isDragging) points.onPress(gesture.index);
  }

  return handles.map((handle) => (
    <View
      key={handle.index}
      accessible
      role="button"
      aria-label={points.getLabel(handle.index)}
      accessibilityActions={[{ name: 'activate' }]}
      onAccessibilityAction={() => points.onPress(handle.index)}
      style={[styles.handle, { left: handle.x, top: handle.y }]}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={(event) => startGesture(handle, event)}
      onResponderMove={moveGesture}
      onResponderRelease={endGesture}
    />
  ));
}

const styles = StyleSheet.create({
  handle: {
    position: 'absolute',
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    marginLeft: -MIN_TARGET_SIZE / 2,
    marginTop: -MIN_TARGET_SIZE / 2,
  },
});
