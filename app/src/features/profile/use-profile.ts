import type { profileUpdateSchema } from '@farm/core/profile/schemas';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type { z } from 'zod';

import { useApi } from '../../api/api-context';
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

export function useUpdateProfile() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    // Updates in one scope run in order, so the last response is the newest profile.
    scope: { id: 'profile' },
    mutationFn: (body: z.input<typeof profileUpdateSchema>) => api.updateProfile({ body }),
    onSuccess: (profile) => queryClient.setQueryData(queryKey, profile),
  });
}
