import { computeAttention } from '@farm/core/overview/attention';
import type { FieldOverview } from '@farm/core/overview/schemas';
import { useMemo } from 'react';

import { useToday } from '../../../api/use-today';
import { useUnsentWrites } from '../../../offline/outbox/outbox-context';
import { useOutlook } from '../../analysis/use-outlook';
import { zoneWriteKind } from '../../zones/sync/zone-writes';

export function useAttention(fields: FieldOverview[]) {
  const today = useToday();
  const writes = useUnsentWrites();
  const { data: outlook, isFetching } = useOutlook();

  const { groups, isForecastComplete } = useMemo(() => {
    const handledZoneIds = zoneWriteKind.selectWrites(writes).map(({ payload }) => payload.zoneId);
    return computeAttention({ today, fields, outlook, handledZoneIds });
  }, [today, fields, outlook, writes]);

  return { groups, isForecastMissing: !isForecastComplete && !isFetching };
}
