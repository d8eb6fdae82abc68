import { useEffect } from 'react';

import { useLanguage } from '../../i18n/use-language';
import { useProfile, useUpdateProfile } from './use-profile';

/**
 * Keeps the profile's language, in which the server writes to the user, equal to the app's.
 * An update that fails, as it does offline, is repeated after the next fetch of the profile.
 */
export function useLanguageSync(): void {
  const language = useLanguage();
  const { data: profile, dataUpdatedAt } = useProfile();
  const { mutate: updateProfile } = useUpdateProfile();

  useEffect(() => {
    if (profile && profile.language !== language) updateProfile({ language });
  }, [language, profile, dataUpdatedAt, updateProfile]);
}
