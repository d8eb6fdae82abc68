import { type CalendarDate, toCalendarDate } from '@farm/core/calendar/calendar-date';
import { DEFAULT_TIME_ZONE } from '@farm/core/system/routes';
import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

import { useServices } from '../services/services';
import { useAppConfig } from './use-app-config';

const subscribeToFocus = (listener: () => void) => focusManager.subscribe(listener);

export function useBankTimeZone(): string {
  return useAppConfig().data?.timeZone ?? DEFAULT_TIME_ZONE;
}

/** Today in the bank's time zone, which may differ from the phone's. Updated on foreground. */
export function useToday(): CalendarDate {
  return useSyncExternalStore(subscribeToFocus, useTodayGetter());
}

/** `useToday` for a callback, which may run on a later day than the render. */
export function useTodayGetter(): () => CalendarDate {
  const { clock } = useServices();
  const timeZone = useBankTimeZone();
  return () => toCalendarDate(clock.now(), timeZone);
}
