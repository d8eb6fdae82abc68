import type { Profile, profileUpdateSchema } from '@farm/core/profile/schemas';
import { useMutation, useQuery } from '@tanstack/react-query';
import type { z } from 'zod';

import { useApi } from '../../api/api-context';
import { useOfflineCache } from '../../offline/offline-cache';
import { useSession } from '../auth/session-provider';

const queryKey = ['profile'];

export function useProfile() {
  const api = useApi();
  const { session } = useSession();
  return useQuery({
    queryKey,
    queryFn: () => api.getProfile(),
    initialData: session?.initialProfile,
  });
}

/** Returns a function that stores the profile which a write has answered with. */
export function useStoreProfile() {
  const cache = useOfflineCache();
  return (profile: Profile) => cache.updateData(queryKey, () => profile, profile);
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
