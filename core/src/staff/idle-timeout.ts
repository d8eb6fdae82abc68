import { MINUTE_MS } from '../calendar/durations';

/** A staff session expires this long after its last request. */
export const STAFF_IDLE_TIMEOUT_MS = 30 * MINUTE_MS;
