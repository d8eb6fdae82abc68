import type { BoundaryProblem } from '@farm/core/fields/boundary';
import type { Field } from '@farm/core/fields/schemas';
import type { Position } from '@farm/core/geometry/polygon';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { MapView } from '../../ui/map/map-view';
import { useMovableCamera } from '../../ui/map/use-movable-camera';
import {
  createMarkerShapes,
  createOtherFieldShape,
  createOutlineShapes,
  createPointShapes,
} from './boundary-shapes';
import { BoundaryStatus } from './boundary-status';
import { BoundaryToolbar } from './boundary-toolbar';
import {
  getCloserCamera,
  getInitialCamera,
  MIN_DRAWING_ZOOM,
  type SearchTarget,
} from './editor-camera';
import { useFields } from './field-queries';
import { useBoundaryEditor } from './use-boundary-editor';

interface BoundaryMapProps {
  /** Undefined for a new field. */
  field: Field | undefined;
  problem: BoundaryProblem | null;
  /** Hides the map and its tools from screen readers. */
  isCovered: boolean;
}

export function BoundaryMap({ field, problem, isCovered }: BoundaryMapProps) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const editor = useBoundaryEditor();
  const otherFields = useFields().data?.filter(({ id }) => id !== field?.id) ?? [];
  const { mapProps, moveCamera } = useMovableCamera(() =>
    getInitialCamera(field, otherFields, fontScale),
  );
  const [marker, setMarker] = useState<Position>();

  function showTarget(target: SearchTarget) {
    moveCamera(target.camera);
    setMarker(target.marker);
  }

  function handlePress(position: Position, zoom: number) {
    if (zoom < MIN_DRAWING_ZOOM) moveCamera(getCloserCamera(position, zoom));
    else editor.addPoint(position);
  }

  return (
    <View aria-hidden={isCovered} style={styles.fill}>
      <MapView
        style={styles.fill}
        {...mapProps}
        shapes={[
          ...otherFields.map(({ polygon }) => createOtherFieldShape(polygon)),
          ...createOutlineShapes(editor.boundary, problem === null),
          ...(marker ? createMarkerShapes(marker) : []),
          ...createPointShapes(editor.boundary, editor.selectedIndex),
        ]}
        draggablePoints={{
          positions: editor.vertices,
          getLabel: (index) => t('fields.boundary.point', { number: index + 1 }),
          onPress: editor.toggleSelection,
          onDragStart: editor.startDrag,
          onDrag: editor.dragPoint,
        }}
        onPress={handlePress}
      />
      <BoundaryStatus editor={editor} problem={problem} />
      <BoundaryToolbar editor={editor} onSelectTarget={showTarget} />
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
