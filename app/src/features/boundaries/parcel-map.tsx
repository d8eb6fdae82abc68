import { computeCenter } from '@farm/core/geometry/bounds';
import { containsPosition } from '@farm/core/geometry/coverage';
import type { Position } from '@farm/core/geometry/polygon';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { MapShape } from '../../services/map';
import { MapView } from '../../ui/map/map-view';
import { RecenterButton } from '../../ui/map/recenter-button';
import type { MovableCamera } from '../../ui/map/use-movable-camera';
import {
  createInvalidOutlineShapes,
  INVALID_APPEARANCE,
  OTHER_FIELD_APPEARANCE,
  VALID_APPEARANCE,
} from '../fields/boundary-shapes';
import { getCloserCamera, MIN_DRAWING_ZOOM } from '../fields/editor-camera';
import { isSelectable, type ParcelOption } from './parcel-options';

interface ParcelMapProps {
  parcels: ParcelOption[];
  selectedIds: ReadonlySet<string>;
  camera: MovableCamera;
  onToggle: (parcel: ParcelOption) => void;
}

export function ParcelMap({ parcels, selectedIds, camera, onToggle }: ParcelMapProps) {
  const { t } = useTranslation();
  const shapes = useMemo(
    () => parcels.flatMap((parcel) => createParcelShapes(parcel, selectedIds.has(parcel.id))),
    [parcels, selectedIds],
  );

  // Not `onShapePress`: parcels adjoin, so its tolerance would often select the neighbor.
  function handlePress(position: Position, zoom: number) {
    const parcel = parcels
      .filter(isSelectable)
      .find(({ polygon }) => containsPosition(polygon, position));
    if (zoom < MIN_DRAWING_ZOOM) camera.moveCamera(getCloserCamera(position, zoom));
    else if (parcel) onToggle(parcel);
  }

  return (
    <View style={styles.container}>
      <MapView {...camera.mapProps} style={styles.map} shapes={shapes} onPress={handlePress} />
      <RecenterButton label={t('boundaries.showAll')} onPress={camera.resetCamera} />
    </View>
  );
}

function createParcelShapes({ polygon, problem }: ParcelOption, isSelected: boolean): MapShape[] {
  const validAppearance = isSelected ? VALID_APPEARANCE : OTHER_FIELD_APPEARANCE;
  const appearance = problem ? INVALID_APPEARANCE : validAppearance;
  const { longitude, latitude } = computeCenter(polygon);
  return [
    ...(problem ? createInvalidOutlineShapes(polygon) : [{ geometry: polygon, ...appearance }]),
    // The dot shows the state where neighbors share the outline, and stays visible at any zoom.
    { geometry: { type: 'Point', coordinates: [longitude, latitude] }, radius: 4, ...appearance },
  ];
}

const styles = StyleSheet.create({ container: { flex: 2 }, map: { flex: 1 } });
