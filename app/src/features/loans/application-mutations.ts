import { ApiError } from '@farm/core/api/client-errors';
import type { ApplicationInput } from '@farm/core/loans/application-input';
import type { LoanApplication } from '@farm/core/loans/schemas';
import { useMutation } from '@tanstack/react-query';

import { useApi } from '../../api/api-context';
import { type OfflineCache, useOfflineCache } from '../../offline/offline-cache';
import { refreshScore } from '../score/score-queries';
import { APPLICATIONS_KEY } from './application-queries';

interface WriteResult {
  application: LoanApplication;
  outcome: 'draftSaved' | 'submitted' | 'alreadySubmitted' | 'withdrawn';
}

export function useSaveDraft(id: string) {
  const api = useApi();
  return useApplicationWrite(async (body: ApplicationInput) => ({
    application: await api.saveApplication({ params: { id }, body }),
    outcome: 'draftSaved',
  }));
}

export function useSubmitApplication(id: string) {
  const api = useApi();
  const cache = useOfflineCache();
  return useApplicationWrite(async (body: ApplicationInput) => {
    let outcome: WriteResult['outcome'] = 'submitted';
    try {
      // Cached now, because the draft stays on the server if the submission fails.
      await cacheApplication(cache, await api.saveApplication({ params: { id }, body }));
    } catch (error) {
      // The retry of a submission whose response was lost. Repeating it returns the application.
      const isRetry = error instanceof ApiError && error.problem.code === 'applicationNotDraft';
      if (!isRetry) throw error;
      outcome = 'alreadySubmitted';
    }
    return { application: await api.submitApplication({ params: { id } }), outcome };
  });
}

export function useWithdrawDraft() {
  const api = useApi();
  return useApplicationWrite(async (id: string) => ({
    application: await api.withdrawApplication({ params: { id } }),
    outcome: 'withdrawn',
  }));
}

function useApplicationWrite<Input>(write: (input: Input) => Promise<WriteResult>) {
  const cache = useOfflineCache();
  const { queryClient } = cache;
  return useMutation({
    mutationFn: write,
    // The input may hold a national ID, which must not outlive the form in the mutation cache.
    gcTime: 0,
    onSuccess: async ({ application }) => {
      await cacheApplication(cache, application);
      void refreshScore(queryClient);
    },
    onError: (error) => {
      // The app checks the same rules, so a refusal means that its data is outdated.
      if (error instanceof ApiError)
        void queryClient.refetchQueries({ type: 'active', stale: true });
    },
  });
}

function cacheApplication(cache: OfflineCache, saved: LoanApplication) {
  return cache.updateData<LoanApplication[]>(APPLICATIONS_KEY, (applications) =>
    applications.some(({ id }) => id === saved.id)
      ? applications.map((application) => (application.id === saved.id ? saved : application))
      : [saved, ...applications],
  );
}
