import { extendBounds } from '@farm/core/geometry/bounds';
import { useMemo } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import type { MapCamera } from '../../ui/map/map-projection';
import { useMovableCamera } from '../../ui/map/use-movable-camera';
import { COUNTRY_CAMERA } from '../fields/editor-camera';
import { ParcelMap } from './parcel-map';
import { ParcelRow } from './parcel-row';
import { isDrawable, type ParcelOption } from './parcel-options';
import { type SelectionProps, SelectionSummary } from './selection-summary';

/** Keeps every parcel clear of the map's buttons, in dp. */
const FIT_PADDING = 68;

interface ParcelPickerProps extends SelectionProps {
  /** Hides the map and the list from screen readers. */
  isCovered: boolean;
}

/** A map above a list, on either of which a press toggles a parcel. */
export function ParcelPicker({ parcels, selection, onChange, isCovered }: ParcelPickerProps) {
  const drawableParcels = useMemo(() => parcels.filter(isDrawable), [parcels]);
  const camera = useMovableCamera(() => getParcelsCamera(drawableParcels));
  const selectedIds = useMemo(() => new Set(selection.map(({ id }) => id)), [selection]);

  function toggleParcel(parcel: ParcelOption) {
    const isSelected = selectedIds.has(parcel.id);
    onChange(isSelected ? selection.filter(({ id }) => id !== parcel.id) : [...selection, parcel]);
  }

  return (
    <View aria-hidden={isCovered} style={styles.container}>
      <ParcelMap
        parcels={drawableParcels}
        selectedIds={selectedIds}
        camera={camera}
        onToggle={toggleParcel}
      />
      <View style={styles.list}>
        <SelectionSummary parcels={parcels} selection={selection} onChange={onChange} />
        <FlatList
          data={parcels}
          extraData={selectedIds}
          renderItem={({ item }) => (
            <ParcelRow
              parcel={item}
              isSelected={selectedIds.has(item.id)}
              onToggle={() => toggleParcel(item)}
              onShowOnMap={() => camera.moveCamera(getParcelsCamera([item]))}
            />
          )}
        />
      </View>
    </View>
  );
}

function getParcelsCamera(parcels: ParcelOption[]): MapCamera {
  const [firstPosition, ...positions] = parcels.flatMap(({ polygon }) =>
    polygon.coordinates.flat(),
  );
  if (!firstPosition) return COUNTRY_CAMERA;
  const [longitude, latitude] = firstPosition;
  const firstBounds = { west: longitude, south: latitude, east: longitude, north: latitude };
  return { bounds: positions.reduce(extendBounds, firstBounds), padding: FIT_PADDING };
}

const styles = StyleSheet.create({ container: { flex: 1 }, list: { flex: 3 } });
