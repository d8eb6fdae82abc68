import { createApiClient } from '@farm/core/api/client';
import { ApiError } from '@farm/core/api/client-errors';
import { authRoutes } from '@farm/core/auth/routes';
import { useQueries } from '@tanstack/react-query';

import { BACKGROUND_TASK_OPTIONS } from '../../offline/background-task';
import { MEMORY_ONLY } from '../../offline/offline-cache';
import { useServices } from '../../services/services';
import { useSession } from './session-provider';

/** Ends each signed-out session on the server, which until then sends its pushes to this phone. */
export function useSignOutSync(): void {
  const { apiUrl, fetch } = useServices();
  const { listSignedOutTokens, removeSignedOutToken } = useSession();

  async function sendSignOut(token: string) {
    try {
      await createApiClient(authRoutes, { baseUrl: apiUrl, fetch, token }).logOut();
    } catch (error) {
      const hasEnded = error instanceof ApiError && error.problem.code === 'unauthenticated';
      if (!hasEnded) throw error;
    }
    await removeSignedOutToken(token);
    return null;
  }

  useQueries({
    queries: listSignedOutTokens().map((token) => ({
      ...BACKGROUND_TASK_OPTIONS,
      queryKey: ['signOut', token],
      queryFn: () => sendSignOut(token),
      staleTime: Infinity,
      meta: MEMORY_ONLY,
    })),
  });
}
