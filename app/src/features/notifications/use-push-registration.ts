import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useApi } from '../../api/api-context';
import { useLanguage } from '../../i18n/use-language';
import { BACKGROUND_TASK_OPTIONS } from '../../offline/background-task';
import { MEMORY_ONLY } from '../../offline/offline-cache';
import { useServices } from '../../services/services';
import { useHasPushPermission, usePushChannels } from './push-queries';

const queryKey = ['pushRegistration'];

/**
 * Sends the phone's push token to the server. It does so with every toggle off too, which takes
 * the token from a previous session whose sign-out never reached the server.
 */
export function usePushRegistration() {
  const api = useApi();
  const { push } = useServices();
  const channels = usePushChannels();
  const hasPermission = useHasPushPermission();

  return useQuery({
    ...BACKGROUND_TASK_OPTIONS,
    queryKey,
    queryFn: async () => {
      await api.registerPushToken({ body: { token: await push.fetchToken(channels) } });
      return null;
    },
    enabled: hasPermission === true,
    staleTime: Infinity,
    meta: MEMORY_ONLY,
  });
}

/** Registers again for a new push token, a new session (`api`) and new channel names (`language`). */
export function usePushRegistrationSync(): void {
  const api = useApi();
  const { push } = useServices();
  const language = useLanguage();
  const queryClient = useQueryClient();
  usePushRegistration();

  useEffect(() => {
    const resetRegistration = () => void queryClient.resetQueries({ queryKey });
    resetRegistration();
    return push.watchToken(resetRegistration);
  }, [api, language, push, queryClient]);
}
