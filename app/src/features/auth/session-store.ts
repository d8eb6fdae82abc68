import type { SignIn } from '@farm/core/auth/schemas';
import type { Profile } from '@farm/core/profile/schemas';
import { z } from 'zod';

import type { Secrets } from '../../services/secrets';

const storedSessionSchema = z.object({ token: z.string(), ownerId: z.string() });

interface Session extends z.infer<typeof storedSessionSchema> {
  /** The profile that came with the sign-in. A session restored after a restart has none. */
  initialProfile?: Profile;
}

/** `revoked` means that the server ended the session. */
type EndReason = 'signedOut' | 'revoked' | 'accountDeleted';

export interface SessionState {
  session: Session | null;
  /** Set from the end of a session until the next sign-in or restart. */
  endReason?: EndReason;
}

export type SessionStore = Awaited<ReturnType<typeof loadSessionStore>>;

export async function loadSessionStore(secrets: Secrets) {
  const listeners = new Set<() => void>();
  let state: SessionState = { session: await readStoredSession(secrets) };
  let signedOutTokens = await readSignedOutTokens(secrets);

  function setState(newState: SessionState) {
    state = newState;
    for (const listener of listeners) listener();
  }

  function storeSignedOutTokens(tokens: string[]) {
    signedOutTokens = tokens;
    return secrets.write('signedOutTokens', JSON.stringify(tokens));
  }

  return {
    getState: () => state,
    subscribe: (listener: () => void) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    startSession: async ({ token, profile }: SignIn) => {
      const storedSession = { token, ownerId: profile.id };
      await secrets.write('session', JSON.stringify(storedSession));
      setState({ session: { ...storedSession, initialProfile: profile } });
    },
    endSession: async (endReason: EndReason = 'signedOut') => {
      if (state.session && endReason === 'signedOut') {
        await storeSignedOutTokens([...signedOutTokens, state.session.token]);
      }
      await secrets.delete('session');
      setState({ session: null, endReason });
    },
    /** Ignores the token of an earlier session, whose response can arrive after a new sign-in. */
    revokeToken: async (token: string) => {
      if (token !== state.session?.token) return;
      setState({ session: null, endReason: 'revoked' });
      await secrets.delete('session');
    },
    /** The tokens whose sign-out the server has not confirmed. */
    listSignedOutTokens: () => signedOutTokens,
    removeSignedOutToken: (token: string) =>
      storeSignedOutTokens(signedOutTokens.filter((storedToken) => storedToken !== token)),
  };
}

async function readSignedOutTokens(secrets: Secrets): Promise<string[]> {
  const json = await secrets.read('signedOutTokens');
  return json === null ? [] : z.array(z.string()).parse(JSON.parse(json));
}

async function readStoredSession(secrets: Secrets): Promise<Session | null> {
  const json = await secrets.read('session');
  return json === null ? null : (storedSessionSchema.safeParse(JSON.parse(json)).data ?? null);
}
