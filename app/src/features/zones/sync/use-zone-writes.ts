import { useMemo } from 'react';

import { useToday } from '../../../api/use-today';
import { useOutbox } from '../../../offline/outbox/outbox-context';
import { createZoneWrites } from './zone-writes';

export function useZoneWrites() {
  const outbox = useOutbox();
  const today = useToday();
  return useMemo(() => createZoneWrites(outbox, today), [outbox, today]);
}
