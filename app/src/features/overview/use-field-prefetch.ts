import { skipToken, useQuery } from '@tanstack/react-query';

import { useApi } from '../../api/api-context';
import { BACKGROUND_TASK_OPTIONS } from '../../offline/background-task';
import { MEMORY_ONLY, useOfflineCache } from '../../offline/offline-cache';
import { useFields } from '../fields/field-queries';
import { prefetchFields } from './prefetch-fields';

/** Runs `prefetchFields` at launch, and again whenever the listed revisions change. */
export function useFieldPrefetch(): void {
  const api = useApi();
  const cache = useOfflineCache();
  const fields = useFields().data;

  useQuery({
    ...BACKGROUND_TASK_OPTIONS,
    queryKey: ['fieldPrefetch', fields?.map(({ id, revision }) => [id, revision])],
    queryFn: fields
      ? ({ signal }) => prefetchFields({ api, cache, signal }, fields).then(() => null)
      : skipToken,
    staleTime: Infinity,
    gcTime: 0,
    meta: MEMORY_ONLY,
  });
}
