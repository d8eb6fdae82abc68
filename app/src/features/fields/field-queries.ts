import type { ProducerApi } from '@farm/core/api/route-table';
import type { FieldOverview } from '@farm/core/overview/schemas';
import { type QueryClient, queryOptions, useQuery } from '@tanstack/react-query';

import { useApi } from '../../api/api-context';
import { MEMORY_ONLY } from '../../offline/offline-cache';

export const FIELD_LIST_KEY = ['fields'];

/** Start the key of every query on one field with this, so that an edit or a deletion reaches it. */
export function getFieldKey(fieldId: string) {
  return ['field', fieldId];
}

/** The inverse of `getFieldKey`. Undefined for the key of a query that is not on one field. */
export function parseFieldId([scope, fieldId]: readonly unknown[]): string | undefined {
  return scope === 'field' && typeof fieldId === 'string' ? fieldId : undefined;
}

function buildListOptions(api: ProducerApi) {
  return queryOptions({ queryKey: FIELD_LIST_KEY, queryFn: () => api.listFields() });
}

export function useFields() {
  return useQuery(buildListOptions(useApi()));
}

/** Starts from the list's copy, which is the stored one, so that a field opens offline too. */
export function useField(fieldId: string) {
  const api = useApi();
  const list = useQuery({ ...buildListOptions(api), refetchOnMount: false });
  return useQuery({
    queryKey: getFieldKey(fieldId),
    queryFn: async ({ client }) => {
      const field = await api.getField({ params: { id: fieldId } });
      updateListedField(client, field);
      return field;
    },
    initialData: list.data?.find(({ id }) => id === fieldId),
    initialDataUpdatedAt: list.dataUpdatedAt,
    meta: MEMORY_ONLY,
  });
}

function updateListedField(queryClient: QueryClient, field: FieldOverview) {
  const list = queryClient.getQueryState<FieldOverview[]>(FIELD_LIST_KEY);
  const isOutdated = ({ id, revision }: FieldOverview) =>
    id === field.id && revision < field.revision;
  if (!list?.data?.some(isOutdated)) return;

  const fields = list.data.map((listedField) => (isOutdated(listedField) ? field : listedField));
  queryClient.setQueryData(FIELD_LIST_KEY, fields, { updatedAt: list.dataUpdatedAt });
}
