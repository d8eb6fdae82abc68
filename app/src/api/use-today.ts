import { type CalendarDate, toCalendarDate } from '@farm/core/calendar/calendar-date';
import { DEFAULT_TIME_ZONE } from '@farm/core/system/routes';

import { useServices } from '../services/services';
import { useAppConfig } from './use-app-config';

/** Today in the bank's time zone, which may differ from the phone's. */
export function useToday(): CalendarDate {
  const getToday = useTodayGetter();
  return getToday();
}

/** `useToday` for a callback, which may run on a later day than the render. */
export function useTodayGetter(): () => CalendarDate {
  const { clock } = useServices();
  const timeZone = useAppConfig().data?.timeZone ?? DEFAULT_TIME_ZONE;
  return () => toCalendarDate(clock.now(), timeZone);
}
