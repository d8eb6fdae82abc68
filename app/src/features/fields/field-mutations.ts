import { ApiError } from '@farm/core/api/client-errors';
import { type IdentifiedField, splitFieldBatch } from '@farm/core/fields/field-batch';
import type { Field, NewField, NewSeason } from '@farm/core/fields/schemas';
import type { FieldOverview } from '@farm/core/overview/schemas';
import { type QueryClient, useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import { useApi } from '../../api/api-context';
import { useServices } from '../../services/services';
import { refreshScore } from '../score/score-queries';
import { FIELD_LIST_KEY, getFieldKey } from './field-queries';

/** Returns a function that updates the field `fieldId`, or adds a field when it is undefined. */
export function useSaveField(fieldId: string | undefined) {
  const api = useApi();
  const queryClient = useQueryClient();
  // Every attempt sends the same id, so a retry after a lost response adds no second field.
  const [newFieldId] = useState(useServices().ids.createId);

  return async function saveField(body: NewField) {
    const saved =
      fieldId === undefined
        ? await api.createField({ body: { ...body, id: newFieldId } })
        : await api.updateField({ params: { id: fieldId }, body });
    cacheSavedField(queryClient, saved);
    if (fieldId === undefined) void refreshScore(queryClient);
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
  // The refetch may fail, and an editor opened on the old values would save them back.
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
