import type { ProducerApi } from '@farm/core/api/route-table';
import type { Field } from '@farm/core/fields/schemas';
import { queryOptions, useQuery } from '@tanstack/react-query';

import { useApi } from '../../api/api-context';
import { useRefetchIfOutdated } from '../../offline/use-refetch-if-outdated';
import { getFieldKey } from './field-queries';

/** A query on one field, whose data changes only when the field's revision goes up. */
export interface FieldQuery<Data extends object> {
  name: string;
  fetchData: (api: ProducerApi, fieldId: string) => Promise<Data>;
}

type FieldRevision = Pick<Field, 'id' | 'revision'>;

// The revision is not in the key, so that the previous data stays when a refetch fails.
export function getFieldDataKey(fieldQuery: FieldQuery<object>, fieldId: string) {
  return [...getFieldKey(fieldId), fieldQuery.name];
}

export function buildFieldDataOptions<Data extends object>(
  api: ProducerApi,
  fieldQuery: FieldQuery<Data>,
  { id, revision }: FieldRevision,
) {
  return queryOptions({
    queryKey: getFieldDataKey(fieldQuery, id),
    queryFn: async (): Promise<Data & { revision: number }> => ({
      ...(await fieldQuery.fetchData(api, id)),
      revision,
    }),
    staleTime: ({ state: { data } }) => (data && data.revision >= revision ? Infinity : 0),
  });
}

export function useFieldData<Data extends object>(
  fieldQuery: FieldQuery<Data>,
  field: FieldRevision,
) {
  const query = useQuery(buildFieldDataOptions(useApi(), fieldQuery, field));

  const fetchedRevision = query.data?.revision;
  const isOutdated = fetchedRevision !== undefined && fetchedRevision < field.revision;
  useRefetchIfOutdated(query, { isOutdated, currentVersion: field.revision });

  return query;
}
