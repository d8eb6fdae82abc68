import { pushDataSchema } from '@farm/core/notifications/schemas';
import { useEffect, useEffectEvent } from 'react';

import { useOpenTarget } from '../../navigation/use-open-target';
import { useServices } from '../../services/services';
import { useMarkRead } from './inbox-queries';

/** Opens the screen of each tapped push, including the one that launched the app. */
export function usePushTaps(): void {
  const { push } = useServices();
  const openTarget = useOpenTarget();
  const { mutate: markRead } = useMarkRead();

  const handleTap = useEffectEvent((data: unknown) => {
    // A newer server may send a target that this version does not know.
    const pushData = pushDataSchema.safeParse(data).data;
    if (pushData?.notificationId) markRead({ ids: [pushData.notificationId] });
    openTarget(pushData?.target ?? { type: 'inbox' });
  });
  useEffect(() => push.watchTaps((data) => handleTap(data)), [push]);
}
