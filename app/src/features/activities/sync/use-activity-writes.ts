import { useOutbox } from '../../../offline/outbox/outbox-context';
import { useServices } from '../../../services/services';
import { createActivityWrites } from './activity-writes';

export function useActivityWrites() {
  return createActivityWrites(useOutbox(), useServices().clock);
}
