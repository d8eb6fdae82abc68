import type { Field } from '@farm/core/fields/schemas';
import { useMemo } from 'react';

import { useUnsentWrites } from '../../../offline/outbox/outbox-context';
import { useFieldData } from '../../fields/field-data';
import { activitiesQuery } from './activities-query';
import { overlayActivityWrites } from './local-activity';

/** `activities` is newest first, and holds the unsent ones even when `query` has no data. */
export function useActivities(field: Field) {
  const query = useFieldData(activitiesQuery, field);
  const writes = useUnsentWrites();
  const cachedActivities = query.data?.activities;
  const activities = useMemo(
    () => overlayActivityWrites(field.id, cachedActivities ?? [], writes),
    [field.id, cachedActivities, writes],
  );
  return { query, activities };
}
