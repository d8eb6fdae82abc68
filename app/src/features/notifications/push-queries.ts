import {
  type NotificationKind,
  notificationKindSchema,
  type PushToggles,
} from '@farm/core/notifications/schemas';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useApi } from '../../api/api-context';
import { BACKGROUND_TASK_OPTIONS } from '../../offline/background-task';
import { MEMORY_ONLY, useOfflineCache } from '../../offline/offline-cache';
import type { PushChannel } from '../../services/push';
import { useServices } from '../../services/services';

const TOGGLES_KEY = ['pushToggles'];
const PERMISSION_KEY = ['pushPermission'];

export function usePushChannels(): PushChannel[] {
  const { t } = useTranslation();
  return notificationKindSchema.options.map((kind) => ({
    id: kind,
    name: t(`notifications.kinds.${kind}.name`),
    isUrgent: kind === 'climate' || kind === 'zone',
  }));
}

export function usePushToggles() {
  const api = useApi();
  return useQuery({
    ...BACKGROUND_TASK_OPTIONS,
    queryKey: TOGGLES_KEY,
    queryFn: () => api.getPushToggles(),
  });
}

export function useIsAnyToggleOn(): boolean {
  return Object.values(usePushToggles().data ?? {}).includes(true);
}

export function useSetPushToggle(kind: NotificationKind) {
  const api = useApi();
  const cache = useOfflineCache();
  return useMutation({
    scope: { id: 'pushToggles' },
    mutationFn: (isOn: boolean) => api.updatePushToggles({ body: { [kind]: isOn } }),
    onSuccess: (toggles) => cache.updateData<PushToggles>(TOGGLES_KEY, () => toggles),
  });
}

/** Undefined until it is known. It is read on every foreground, as Settings can change it. */
export function useHasPushPermission(): boolean | undefined {
  const { push } = useServices();
  return useQuery({
    queryKey: PERMISSION_KEY,
    queryFn: () => push.hasPermission(),
    staleTime: 0,
    meta: MEMORY_ONLY,
  }).data;
}

/** Shows the system's prompt unless the permission is granted. The result says whether it now is. */
export function usePermissionRequest() {
  const { push } = useServices();
  const channels = usePushChannels();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async () => (await push.hasPermission()) || push.requestPermission(channels),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: PERMISSION_KEY }),
  });
}
