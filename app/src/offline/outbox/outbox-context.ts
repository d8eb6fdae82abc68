import { useSyncExternalStore } from 'react';

import { createRequiredContext } from '../../ui/required-context';
import type { Outbox } from './outbox';
import type { Write } from './write';

export const [OutboxContext, useOutbox] = createRequiredContext<Outbox>('OutboxContext');

/** The signed-in owner's unsent writes, oldest first. */
export function useUnsentWrites(): Write[] {
  const outbox = useOutbox();
  return useSyncExternalStore(outbox.subscribe, outbox.getWrites);
}
