import type { Field } from '@farm/core/fields/schemas';
import type { FieldRecord } from '@farm/core/record/schemas';
import { useEffect } from 'react';

import { useToday } from '../../api/use-today';
import { type FieldQuery, useFieldData } from '../fields/field-data';

export const fieldRecordQuery: FieldQuery<FieldRecord> = {
  name: 'record',
  fetchData: (api, id) => api.getFieldRecord({ params: { id } }),
};

/** Also refetches a record of an earlier day, as its weather changes with no new revision. */
export function useFieldRecord(field: Field) {
  const query = useFieldData(fieldRecordQuery, field);
  const today = useToday();

  const { data, refetch } = query;
  const isOutdated = data !== undefined && data.asOf < today;
  useEffect(() => {
    if (isOutdated) void refetch({ cancelRefetch: false });
  }, [isOutdated, refetch]);

  return query;
}
