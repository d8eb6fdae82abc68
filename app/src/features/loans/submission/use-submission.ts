import { useQuery } from '@tanstack/react-query';

import { useApi } from '../../../api/api-context';
import type { SubmissionSource } from '../../../navigation/routes';
import { MEMORY_ONLY } from '../../../offline/offline-cache';
import { useUnsentChangeCount } from '../../record/use-unsent-change-count';

const CACHE_OPTIONS = {
  frozen: { staleTime: Infinity },
  // An earlier preview may differ from what the bank would receive now.
  preview: { gcTime: 0, meta: MEMORY_ONLY },
};

export function useSubmission(source: SubmissionSource) {
  const api = useApi();
  const unsentChangeCount = useUnsentChangeCount(
    source.kind === 'preview' ? source.input.fieldIds : [],
  );

  return useQuery({
    ...CACHE_OPTIONS[source.kind],
    // The count is in the key, so that a preview is fetched again when unsent work is sent.
    queryKey: ['submission', source, unsentChangeCount],
    queryFn: () =>
      source.kind === 'preview'
        ? api.previewSubmission({ body: source.input })
        : api.getSubmission({ params: { id: source.applicationId } }),
  });
}
