import { createApiClient } from '@farm/core/api/client';
import { generalProblems } from '@farm/core/api/problem';
import { type ProducerApi, producerRoutes } from '@farm/core/api/route-table';

import type { Services } from '../../services/services';
import type { SessionStore } from './session-store';

/** A client that sends `token`, and ends its session when the server answers 401 to it. */
export function createSessionApi(
  { apiUrl, fetch }: Pick<Services, 'apiUrl' | 'fetch'>,
  store: SessionStore,
  token: string | undefined,
): ProducerApi {
  return createApiClient(producerRoutes, {
    baseUrl: apiUrl,
    token,
    fetch: async (url, init) => {
      const response = await fetch(url, init);
      // A public route gets no token, so its 401 means a wrong password.
      const hasSentToken = token !== undefined && new Headers(init.headers).has('authorization');
      if (hasSentToken && response.status === generalProblems.unauthenticated) {
        await store.revokeToken(token);
      }
      return response;
    },
  });
}
