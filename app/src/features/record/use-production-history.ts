import type { Field } from '@farm/core/fields/schemas';
import { buildProductionHistory } from '@farm/core/record/production-history';
import { useMemo } from 'react';

import { useToday } from '../../api/use-today';
import { useActivities } from '../activities/sync/use-activities';

/** `periods` holds the unsent activities too. `query` is that of the stored ones. */
export function useProductionHistory(field: Field) {
  const today = useToday();
  const { query, activities } = useActivities(field);
  const periods = useMemo(
    () => buildProductionHistory(field, activities, today),
    [field, activities, today],
  );
  return { query, periods };
}
