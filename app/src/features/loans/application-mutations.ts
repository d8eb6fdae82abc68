import { ApiError } from '@farm/core/api/client-errors';
import type { ApplicationInput } from '@farm/core/loans/application-input';
import type { LoanApplication } from '@farm/core/loans/schemas';
import { useMutation } from '@tanstack/react-query';

import { useApi } from '../../api/api-context';
import { useOfflineCache } from '../../offline/offline-cache';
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
  return useApplicationWrite(async (body: ApplicationInput) => {
    let outcome: WriteResult['outcome'] = 'submitted';
    try {
      await api.saveApplication({ params: { id }, body });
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
  const { queryClient, updateData } = useOfflineCache();
  return useMutation({
    mutationFn: write,
    // The input may hold a national ID, which must not outlive the form in the mutation cache.
    gcTime: 0,
    onSuccess: async ({ application }) => {
      await updateData<LoanApplication[]>(APPLICATIONS_KEY, (applications) =>
        upsertApplication(applications, application),
      );
      void refreshScore(queryClient);
    },
    onError: (error) => {
      // The app checks the same rules, so a refusal means that its data is outdated.
      if (error instanceof ApiError)
        void queryClient.refetchQueries({ type: 'active', stale: true });
    },
  });
}

function upsertApplication(applications: LoanApplication[], saved: LoanApplication) {
  return applications.some(({ id }) => id === saved.id)
    ? applications.map((application) => (application.id === saved.id ? saved : application))
    : [saved, ...applications];
}
