import { ApiError } from '@farm/core/api/client-errors';
import type { Profile } from '@farm/core/profile/schemas';
import { useState } from 'react';

import { useApi } from '../../api/api-context';
import { ReauthenticationDialog } from './reauthentication-dialog';

interface Prompt {
  profile: Profile;
  resolve: (isReauthenticated: boolean) => void;
}

/** For a screen that calls a `recentProducer` route. It must render `reauthenticationDialog`. */
export function useRecentSignIn() {
  const api = useApi();
  const [prompt, setPrompt] = useState<Prompt>();

  async function promptForReauthentication(): Promise<boolean> {
    const profile = await api.getProfile();
    const isReauthenticated = await new Promise<boolean>((resolve) =>
      setPrompt({ profile, resolve }),
    );
    setPrompt(undefined);
    return isReauthenticated;
  }

  /** Opens the dialog if the sign-in is too old. Rejects if the user closes it. */
  async function requireRecentSignIn(): Promise<void> {
    try {
      await api.checkRecentSignIn();
    } catch (error) {
      const isTooOld = error instanceof ApiError && error.problem.code === 'recentSignInRequired';
      if (!isTooOld || !(await promptForReauthentication())) throw error;
    }
  }

  const reauthenticationDialog = prompt && (
    <ReauthenticationDialog
      profile={prompt.profile}
      onSuccess={() => prompt.resolve(true)}
      onCancel={() => prompt.resolve(false)}
    />
  );
  return { requireRecentSignIn, reauthenticationDialog };
}
