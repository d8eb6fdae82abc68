import { type ApiClientOptions, createApiClient } from '@farm/core/api/client';
import { type StaffApi, staffRoutes } from '@farm/core/api/staff-route-table';
import { staffSignInSchema } from '@farm/core/staff/schemas';
import { z } from 'zod';

import { RequestError } from './request-error';

const STORAGE_KEY = 'staffSession';

/** `timeZone` arrives with the first check of the session, before any page is shown. */
const accountSchema = staffSignInSchema.extend({ timeZone: z.string().optional() });

type Account = z.infer<typeof accountSchema>;

interface SessionOptions extends Pick<ApiClientOptions, 'baseUrl' | 'fetch'> {
  storage: Pick<Storage, 'getItem' | 'setItem' | 'removeItem'>;
}

export type Session = ReturnType<typeof createSession>;

export function createSession({ storage, ...clientOptions }: SessionOptions) {
  let hasExpired = false;

  function getAccount(): Account | undefined {
    return accountSchema.safeParse(JSON.parse(storage.getItem(STORAGE_KEY) ?? 'null')).data;
  }

  /** Rejects only with a `RequestError`. */
  async function callApi<Result>(sendRequest: (api: StaffApi) => Promise<Result>) {
    const api = createApiClient(staffRoutes, { ...clientOptions, token: getAccount()?.token });
    try {
      return await sendRequest(api);
    } catch (error) {
      throw new RequestError(error);
    }
  }

  return {
    getAccount,
    saveAccount: (account: Account) => {
      hasExpired = false;
      storage.setItem(STORAGE_KEY, JSON.stringify(account));
    },
    removeAccount: () => storage.removeItem(STORAGE_KEY),
    /** Removes an account whose token the server refused. */
    expireAccount: () => {
      hasExpired = true;
      storage.removeItem(STORAGE_KEY);
    },
    hasExpired: () => hasExpired,
    callApi,
  };
}
