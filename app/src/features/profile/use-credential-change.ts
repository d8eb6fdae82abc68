import type { Profile } from '@farm/core/profile/schemas';

import { useToast } from '../../ui/toast';
import { useRecentSignIn } from '../auth/use-recent-sign-in';
import { useStoreProfile } from './use-profile';

/** For a screen that changes the contact or the password. It must render `reauthenticationDialog`. */
export function useCredentialChange(successMessage: string) {
  const { requireRecentSignIn, reauthenticationDialog } = useRecentSignIn();
  const storeProfile = useStoreProfile();
  const showToast = useToast();

  async function changeCredential(sendChange: () => Promise<Profile>) {
    await requireRecentSignIn();
    await storeProfile(await sendChange());
    showToast(successMessage);
  }

  return { changeCredential, reauthenticationDialog };
}
