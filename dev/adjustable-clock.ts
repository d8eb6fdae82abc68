import type { Clock } from '@farm/core/calendar/clock';

export interface AdjustableClock extends Clock {
  /** Moves the clock to `instant`, from where it runs on. */
  set: (instant: Date | string) => void;
}

export function createAdjustableClock(start?: Date | string): AdjustableClock {
  let offsetMs = 0;
  const set = (instant: Date | string) => {
    offsetMs = new Date(instant).getTime() - Date.now();
  };
  if (start !== undefined) set(start);
  return { now: () => new Date(Date.now() + offsetMs), set };
}
