import { isArrival } from '@farm/core/geometry/guidance';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useErrorToast, useToast } from '../../ui/toast';
import type { LocalZone } from './sync/local-zone';
import { useZoneWrites } from './sync/use-zone-writes';
import type { LiveGuidance } from './use-guidance';

/** Whether the user has reached `zone`. The first arrival shows a toast and records the visit. */
export function useArrival(zone: LocalZone, guidance: LiveGuidance | undefined): boolean {
  const { t } = useTranslation();
  const { visitZone } = useZoneWrites();
  const showToast = useToast();
  const visit = useMutation({ mutationFn: visitZone, onError: useErrorToast() });
  const [hasArrived, setHasArrived] = useState(false);

  // Never reset, so that GPS noise around the threshold cannot repeat the arrival.
  if (!hasArrived && guidance && isArrival(guidance.distanceM, guidance.quality)) {
    setHasArrived(true);
  }

  const handleArrival = useEffectEvent(() => {
    showToast(t('zones.route.arrived'));
    visit.mutate(zone);
  });
  useEffect(() => {
    if (hasArrived) handleArrival();
  }, [hasArrived]);

  return hasArrived;
}
