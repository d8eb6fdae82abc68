import { type CalendarDate, toCalendarDate } from '@farm/core/calendar/calendar-date';
import { useState } from 'react';

import { useFormats } from '../i18n/use-formats';

/** The bank's day by the browser's clock, for defaults and previews. The server checks dates itself. */
export function useToday(): CalendarDate {
  const [mountedAt] = useState(() => new Date());
  return toCalendarDate(mountedAt, useFormats().timeZone);
}
