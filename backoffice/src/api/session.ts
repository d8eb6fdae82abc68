import { type ApiClientOptions, createApiClient } from '@farm/core/api/client';
import { type StaffApi, staffRoutes } from '@farm/core/api/staff-route-table';
import { MINUTE_MS } from '@farm/core/calendar/durations';
import { STAFF_IDLE_TIMEOUT_MS } from '@farm/core/staff/idle-timeout';
import { staffSignInSchema } from '@farm/core/staff/schemas';
import { debounce } from 'es-toolkit';
import { z } from 'zod';

import { hasProblemCode, RequestError } from './request-error';

const STORAGE_KEY = 'staffSession';
const KEEP_ALIVE_INTERVAL_MS = MINUTE_MS;

/** `timeZone` arrives with the first check of the session, before any page is shown. */
const accountSchema = staffSignInSchema.extend({ timeZone: z.string().optional() });

type Account = z.infer<typeof accountSchema>;

interface SessionOptions extends Pick<ApiClientOptions, 'baseUrl' | 'fetch'> {
  storage: Pick<Storage, 'getItem' | 'setItem' | 'removeItem'>;
}

export type Session = ReturnType<typeof createSession>;

/** The account expires at a 401, and at the idle timeout, which clears an unattended screen. */
export function createSession({ storage, ...clientOptions }: SessionOptions) {
  const drafts = new Map<string, object>();
  const expiryListeners = new Set<() => void>();
  const restartIdleTimer = debounce(expireAccount, STAFF_IDLE_TIMEOUT_MS);
  let expiredMemberId: string | undefined;
  let lastRequestMs = 0;

  function getAccount(): Account | undefined {
    return accountSchema.safeParse(JSON.parse(storage.getItem(STORAGE_KEY) ?? 'null')).data;
  }

  function saveAccount(account: Account): void {
    if (account.member.id !== (expiredMemberId ?? getAccount()?.member.id)) drafts.clear();
    expiredMemberId = undefined;
    storage.setItem(STORAGE_KEY, JSON.stringify(account));
  }

  function expireAccount(): void {
    const account = getAccount();
    if (!account) return;
    expiredMemberId = account.member.id;
    storage.removeItem(STORAGE_KEY);
    for (const listener of expiryListeners) listener();
  }

  /** Rejects only with a `RequestError`. */
  async function callApi<Result>(sendRequest: (api: StaffApi) => Promise<Result>) {
    const token = getAccount()?.token;
    lastRequestMs = Date.now();
    try {
      return await sendRequest(createApiClient(staffRoutes, { ...clientOptions, token }));
    } catch (cause) {
      const error = new RequestError(cause);
      // A late response can concern the token of an earlier sign-in.
      if (hasProblemCode(error, 'unauthenticated') && token === getAccount()?.token) {
        expireAccount();
      }
      throw error;
    } finally {
      restartIdleTimer();
    }
  }

  async function sendKeepAlive(): Promise<void> {
    if (Date.now() - lastRequestMs < KEEP_ALIVE_INTERVAL_MS || !getAccount()) return;
    await Promise.allSettled([callApi((api) => api.getCurrentStaffMember())]);
  }

  return {
    /** Unsaved input from before an expiry. It is cleared when another member signs in. */
    drafts,
    getAccount,
    saveAccount,
    removeAccount: () => {
      drafts.clear();
      storage.removeItem(STORAGE_KEY);
    },
    /** Defined from an expiry until the next sign-in. */
    getExpiredMemberId: () => expiredMemberId,
    addExpiryListener: (listener: () => void) => void expiryListeners.add(listener),
    callApi,
    sendKeepAlive,
  };
}
