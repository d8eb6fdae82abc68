import type { Polygon, Position } from '@farm/core/geometry/polygon';
import { useState } from 'react';

import { useFormField } from '../../ui/form/use-form-field';
import {
  appendVertex,
  EMPTY_BOUNDARY,
  getOuterVertices,
  insertVertex,
  moveVertex,
  removeVertex,
} from './boundary-edits';

export type BoundaryEditor = ReturnType<typeof useBoundaryEditor>;

/** Edits the surrounding form's `polygon`, with a selected point and an undo stack. */
export function useBoundaryEditor() {
  const { value: boundary, setValue: setBoundary } = useFormField<Polygon>('polygon');
  const [undoStack, setUndoStack] = useState<Polygon[]>([]);
  const [selectedIndex, setSelectedIndex] = useState<number>();

  // Vertices are appended to a boundary that started empty, and inserted into a saved one's edges.
  const isDrawing = [...undoStack, boundary].some((step) => getOuterVertices(step).length === 0);

  function applyEdit(editedBoundary: Polygon) {
    setUndoStack([...undoStack, boundary]);
    setSelectedIndex(undefined);
    setBoundary(editedBoundary);
  }

  function undoEdit() {
    setBoundary(undoStack[undoStack.length - 1] ?? boundary);
    setUndoStack(undoStack.slice(0, -1));
    setSelectedIndex(undefined);
  }

  return {
    boundary,
    vertices: getOuterVertices(boundary),
    selectedIndex,
    isDrawing,
    canUndo: undoStack.length > 0,
    undoEdit,
    addPoint: (position: Position) =>
      applyEdit(isDrawing ? appendVertex(boundary, position) : insertVertex(boundary, position)),
    removePoint: (index: number) => applyEdit(removeVertex(boundary, index)),
    clearBoundary: () => applyEdit(EMPTY_BOUNDARY),
    toggleSelection: (index: number) =>
      setSelectedIndex(index === selectedIndex ? undefined : index),
    /** Opens the one undo step that the following `dragPoint` calls share. */
    startDrag: () => applyEdit(boundary),
    dragPoint: (index: number, position: Position) =>
      setBoundary(moveVertex(boundary, index, position)),
  };
}
