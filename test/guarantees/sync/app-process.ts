import { randomUUID } from 'node:crypto';

import { trackOwnerData } from '../../../app/src/features/auth/owner-data';
import { createSessionApi } from '../../../app/src/features/auth/session-api';
import { loadSessionStore } from '../../../app/src/features/auth/session-store';
import { openOwnerOutbox } from '../../../app/src/features/overview/unsent/owner-outbox';
import type { DatabaseConnection } from '../../../app/src/services/database';
import type { Secrets } from '../../../app/src/services/secrets';
import { createSignal, type Network } from './networks';

export interface Device {
  database: DatabaseConnection;
  secrets: Secrets;
  network: Network;
}

/** One run of the app without its screens: the real session, cache, outbox and senders. */
export async function launchApp(apiUrl: string, device: Device) {
  const killed = createSignal();
  let remainingCallCount = Infinity;

  /** Once the app is killed, no call to the device starts or returns. */
  function guardCall<Args extends unknown[], Result>(call: (...args: Args) => Promise<Result>) {
    return (...args: Args) => {
      remainingCallCount -= 1;
      if (remainingCallCount >= 0) return call(...args);
      killed.resolve();
      return new Promise<Result>(() => undefined);
    };
  }

  const fetch = guardCall((url: string, init: RequestInit) => device.network(url, init));
  const database = {
    execute: guardCall(device.database.execute),
    executeBatch: guardCall(device.database.executeBatch),
  };
  const sessionStore = await loadSessionStore(device.secrets);
  const getOwnerData = await trackOwnerData(database, sessionStore, {
    deleteCachedFiles: () => undefined,
  });

  return {
    sessionStore,

    /** Does what the app's providers do for the signed-in owner. */
    openSession: async () => {
      const { cache, store: ownerStore } = getOwnerData();
      const api = createSessionApi(
        { apiUrl, fetch },
        sessionStore,
        sessionStore.getState().session?.token,
      );
      const outbox = await openOwnerOutbox({
        api,
        cache,
        ownerStore,
        ids: { createId: randomUUID },
      });
      sessionStore.subscribe(outbox.stop);
      outbox.start();
      return { api, cache, outbox };
    },

    /** Resolves when the app tries a database or network call beyond the next `callCount`. */
    killAfterCalls: (callCount: number) => {
      remainingCallCount = callCount;
      return killed.promise;
    },
  };
}
