import type { FieldOverview } from '@farm/core/overview/schemas';
import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useApi } from '../../api/api-context';

export const FIELD_LIST_KEY = ['fields'];

/** Start the key of every query on one field with this, so that an edit or a deletion reaches it. */
export function getFieldKey(fieldId: string) {
  return ['field', fieldId];
}

export function useFields() {
  const api = useApi();
  return useQuery({ queryKey: FIELD_LIST_KEY, queryFn: () => api.listFields() });
}

/** Starts from the list's copy, so that a field opens without waiting for the server. */
export function useField(fieldId: string) {
  const api = useApi();
  const listState = useQueryClient().getQueryState<FieldOverview[]>(FIELD_LIST_KEY);
  return useQuery({
    queryKey: getFieldKey(fieldId),
    queryFn: () => api.getField({ params: { id: fieldId } }),
    initialData: () => listState?.data?.find(({ id }) => id === fieldId),
    initialDataUpdatedAt: listState?.dataUpdatedAt,
  });
}
