import { ApiError } from '@farm/core/api/client-errors';
import { type IdentifiedField, splitFieldBatch } from '@farm/core/fields/field-batch';
import type { Field, FieldUpdate, NewField, NewSeason } from '@farm/core/fields/schemas';
import { isSamePolygon } from '@farm/core/geometry/polygon';
import type { FieldOverview } from '@farm/core/overview/schemas';
import { type QueryClient, useMutation, useQueryClient } from '@tanstack/react-query';
import { useRef, useState } from 'react';

import { useApi } from '../../api/api-context';
import { useServices } from '../../services/services';
import { refreshScore } from '../score/score-queries';
import { FIELD_LIST_KEY, getFieldKey } from './field-queries';

/** Returns a function that updates `field`, or adds a field when it is undefined. */
export function useSaveField(field: Field | undefined) {
  const api = useApi();
  const queryClient = useQueryClient();
  // Every attempt sends the same id, so a retry after a lost response adds no second field.
  const [newFieldId] = useState(useServices().ids.createId);
  const [original] = useState(field);
  const failedInputsRef = useRef<NewField[]>([]);

  function sendField(input: NewField) {
    if (!original) return api.createField({ body: { ...input, id: newFieldId } });
    const body = pickChanges([original, ...failedInputsRef.current], input);
    return api.updateField({ params: { id: original.id }, body });
  }

  return async function saveField(input: NewField) {
    try {
      cacheSavedField(queryClient, await sendField(input));
    } catch (error) {
      // The server may have applied a request whose response was lost.
      failedInputsRef.current.push(input);
      void queryClient.invalidateQueries({ queryKey: FIELD_LIST_KEY });
      throw error;
    }
    if (!original) void refreshScore(queryClient);
  };
}

/**
 * The values of `input` that differ from any of `baselines`. The form may have opened on a stale
 * copy, whose untouched values must not undo another phone's edits.
 */
function pickChanges(baselines: NewField[], input: NewField): FieldUpdate {
  const { name, crop, sowingDate, irrigated, polygon } = input;
  const isChanged = (key: keyof NewField) =>
    baselines.some((baseline) => baseline[key] !== input[key]);
  const isRedrawn = baselines.some((baseline) => !isSamePolygon(polygon, baseline.polygon));
  return {
    ...(isChanged('name') && { name }),
    ...(isChanged('crop') && { crop }),
    ...(isChanged('sowingDate') && { sowingDate }),
    ...(isChanged('irrigated') && { irrigated }),
    ...(isRedrawn && { polygon }),
  };
}

export function useAddFields() {
  const api = useApi();
  const queryClient = useQueryClient();

  return async function addFields(newFields: IdentifiedField[]) {
    try {
      for (const fields of splitFieldBatch(newFields)) await api.createFields({ body: { fields } });
    } finally {
      // After a failure too: an earlier batch, or one whose response was lost, may be stored.
      void queryClient.invalidateQueries({ queryKey: FIELD_LIST_KEY });
      void refreshScore(queryClient);
    }
  };
}

export function useStartSeason(fieldId: string) {
  const api = useApi();
  const queryClient = useQueryClient();

  return async function startSeason(body: NewSeason) {
    cacheSavedField(queryClient, await api.startSeason({ params: { id: fieldId }, body }));
  };
}

function cacheSavedField(queryClient: QueryClient, saved: Field) {
  // The refetch below may fail.
  const applySaved = (field: FieldOverview) =>
    field.id === saved.id ? { ...field, ...saved } : field;
  const fieldKey = getFieldKey(saved.id);
  queryClient.setQueryData<FieldOverview[]>(FIELD_LIST_KEY, (fields) => fields?.map(applySaved));
  queryClient.setQueryData<FieldOverview>(fieldKey, (field) => field && applySaved(field));
  void queryClient.invalidateQueries({ queryKey: FIELD_LIST_KEY });
  void queryClient.invalidateQueries({ queryKey: fieldKey });
}

export function useDeleteField(onDeleted: () => void) {
  const api = useApi();
  const queryClient = useQueryClient();

  async function deleteField(fieldId: string) {
    try {
      await api.deleteField({ params: { id: fieldId } });
    } catch (error) {
      const isAlreadyDeleted = error instanceof ApiError && error.problem.code === 'notFound';
      if (!isAlreadyDeleted) throw error;
    }
  }

  return useMutation({
    mutationFn: deleteField,
    onSuccess: (_result, fieldId) => {
      onDeleted();
      queryClient.setQueryData<FieldOverview[]>(FIELD_LIST_KEY, (fields) =>
        fields?.filter(({ id }) => id !== fieldId),
      );
      queryClient.removeQueries({ queryKey: getFieldKey(fieldId) });
      void queryClient.invalidateQueries({ queryKey: FIELD_LIST_KEY });
      void refreshScore(queryClient);
    },
  });
}
