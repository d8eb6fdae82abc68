import type { Profile, profileUpdateSchema } from '@farm/core/profile/schemas';
import { useMutation, useQuery } from '@tanstack/react-query';
import type { z } from 'zod';

import { useApi } from '../../api/api-context';
import { useOfflineCache } from '../../offline/offline-cache';
import { PROFILE_KEY } from '../auth/owner-data';

export function useProfile() {
  const api = useApi();
  return useQuery({ queryKey: PROFILE_KEY, queryFn: () => api.getProfile() });
}

/** Returns a function that stores the profile from a write's response. */
export function useStoreProfile() {
  const cache = useOfflineCache();
  return (profile: Profile) => cache.updateData(PROFILE_KEY, () => profile, profile);
}

export function useUpdateProfile() {
  const api = useApi();
  return useMutation({
    // Updates in one scope run in order, so the last response is the newest profile.
    scope: { id: 'profile' },
    mutationFn: (body: z.input<typeof profileUpdateSchema>) => api.updateProfile({ body }),
    onSuccess: useStoreProfile(),
  });
}
