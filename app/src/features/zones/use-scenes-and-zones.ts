import type { Field } from '@farm/core/fields/schemas';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useApi } from '../../api/api-context';
import { fetchAllPages } from '../../api/fetch-all-pages';
import { getFieldKey } from '../fields/field-queries';

/** A field's scenes and zones, newest first. They are refetched when its revision goes up. */
export function useScenesAndZones({ id, revision }: Field) {
  const api = useApi();
  const query = useQuery({
    // The revision is not in the key, so that the previous data stays when a refetch fails.
    queryKey: [...getFieldKey(id), 'scenesAndZones'],
    queryFn: async () => {
      const [scenes, zones] = await Promise.all([
        fetchAllPages((page) => api.listScenes({ params: { id }, query: page })),
        fetchAllPages((page) => api.listZones({ params: { id }, query: page })),
      ]);
      return { revision, scenes, zones };
    },
  });

  const { refetch } = query;
  const fetchedRevision = query.data?.revision;
  useEffect(() => {
    if (fetchedRevision !== undefined && fetchedRevision < revision) {
      void refetch({ cancelRefetch: false });
    }
  }, [fetchedRevision, revision, refetch]);

  return query;
}
