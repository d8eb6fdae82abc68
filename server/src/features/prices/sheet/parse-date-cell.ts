import {
  type CalendarDate,
  calendarDateSchema,
  toCalendarDate,
} from '@farm/core/calendar/calendar-date';
import type { SheetLayout } from '@farm/core/prices/mapping-schemas';
import { foldText } from '@farm/core/text/fold-text';

import type { SheetCell } from './sheet-rows';

type DateOrder = NonNullable<SheetLayout['dateOrder']>;

const MONTH_NAMES = [
  ['january', 'ocak'],
  ['february', 'subat'],
  ['march', 'mart'],
  ['april', 'nisan'],
  ['may', 'mayis'],
  ['june', 'haziran'],
  ['july', 'temmuz'],
  ['august', 'agustos'],
  ['september', 'eylul'],
  ['october', 'ekim'],
  ['november', 'kasim'],
  ['december', 'aralik'],
];
const WEEKDAY = /\b([a-z]+day|pazartesi|sali|carsamba|persembe|cuma|cumartesi|pazar)\b/;
const TIME_OF_DAY = /[t ]\d{1,2}:\d\d(:\d\d(\.\d+)?)? ?([ap]m)?$/;
const INSTANT = /^(\d{4}-\d\d-\d\d)[t ]\d\d:\d\d(:\d\d(\.\d+)?)?(z|[+-]\d\d:?\d\d)$/;

const COMMON_PATTERNS = [
  /^(?<year>\d{4})[-/. ](?<month>\d{1,2}|[a-z]{3,})([-/. ](?<day>\d{1,2}))?$/,
  /^(?<year>\d{4})(?<month>\d\d)(?<day>\d\d)$/,
  /^(?<day>\d{1,2})[-/. ]+(?<month>[a-z]{3,})[-/. ]+(?<year>\d{4}|\d\d)$/,
  /^(?<month>[a-z]{3,})[-/. ]+((?<day>\d{1,2})[-/. ])?(?<year>\d{4})$/,
];

// A two-digit year is not accepted with dashes, where it could as well come first.
const PATTERNS_BY_ORDER: Record<DateOrder, RegExp[]> = {
  dayFirst: [
    ...COMMON_PATTERNS,
    /^(?<day>\d{1,2})[-/. ](?<month>\d{1,2})[-/. ](?<year>\d{4})$/,
    /^(?<day>\d{1,2})[/.](?<month>\d{1,2})[/.](?<year>\d\d)$/,
  ],
  monthFirst: [
    ...COMMON_PATTERNS,
    /^(?<month>\d{1,2})[-/ ](?<day>\d{1,2})[-/ ](?<year>\d{4})$/,
    /^(?<month>\d{1,2})\/(?<day>\d{1,2})\/(?<year>\d\d)$/,
  ],
};

/** Dots always mean day first, a month means its first day, and an instant its day in `timeZone`. */
export function parseDateCell(
  cell: SheetCell,
  order: DateOrder,
  timeZone: string,
): CalendarDate | null {
  const text = foldText(String(cell));
  const writtenDay = INSTANT.exec(text)?.[1];
  if (writtenDay) {
    const instant = new Date(text.toUpperCase());
    const isValid = validateDate(writtenDay) !== null && !Number.isNaN(instant.getTime());
    return isValid ? toCalendarDate(instant, timeZone) : null;
  }

  const dateText = foldText(
    text.replace(WEEKDAY, '').replace(TIME_OF_DAY, '').replaceAll(',', ' '),
  );
  const parts = PATTERNS_BY_ORDER[order].map((pattern) => pattern.exec(dateText)).find(Boolean);
  if (!parts?.groups) return null;
  const { year = '', month = '', day = '1' } = parts.groups;
  const monthDigits = String(parseMonth(month)).padStart(2, '0');
  return validateDate(`${year.padStart(4, '20')}-${monthDigits}-${day.padStart(2, '0')}`);
}

/** 0 for a word that starts no month's name. */
function parseMonth(text: string): number {
  if (/^\d+$/.test(text)) return Number(text);
  return MONTH_NAMES.findIndex((names) => names.some((name) => name.startsWith(text))) + 1;
}

function validateDate(text: string): CalendarDate | null {
  return calendarDateSchema.safeParse(text).data ?? null;
}
