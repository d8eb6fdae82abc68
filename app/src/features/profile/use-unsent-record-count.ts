import { useUnsentWrites } from '../../offline/outbox/outbox-context';

/** An activity and its photo count as one record. */
export function useUnsentRecordCount(): number {
  const recordKeys = useUnsentWrites().map(({ parentKey, recordKey }) => parentKey ?? recordKey);
  return new Set(recordKeys).size;
}
