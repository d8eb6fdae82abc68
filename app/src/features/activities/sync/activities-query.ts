import type { Activity } from '@farm/core/activities/schemas';

import { fetchAllPages } from '../../../api/fetch-all-pages';
import type { FieldQuery } from '../../fields/field-data';

export const activitiesQuery: FieldQuery<{ activities: Activity[] }> = {
  name: 'activities',
  fetchData: async (api, id) => ({
    activities: await fetchAllPages((page) => api.listActivities({ params: { id }, query: page })),
  }),
};
