import type { CalendarDate } from '@farm/core/calendar/calendar-date';
import type { Language } from '@farm/core/text/language';

const DEKAR_PER_HECTARE = 10;

const localeTags: Record<Language, string> = { tr: 'tr-TR', en: 'en-GB' };

export function createFormats(language: Language) {
  const locale = localeTags[language];
  const createDateFormat = (options: Intl.DateTimeFormatOptions) =>
    new Intl.DateTimeFormat(locale, { ...options, timeZone: 'UTC' });
  const createNumberFormat = (digits: number) =>
    new Intl.NumberFormat(locale, { minimumFractionDigits: digits, maximumFractionDigits: digits });

  const dateFormats = {
    dayMonthYear: createDateFormat({ day: 'numeric', month: 'short', year: 'numeric' }),
    dayMonth: createDateFormat({ day: 'numeric', month: 'short' }),
    month: createDateFormat({ month: 'short' }),
  };
  const numberFormats = {
    0: createNumberFormat(0),
    1: createNumberFormat(1),
    2: createNumberFormat(2),
  };

  // Parsed and formatted in UTC, so that the phone's time zone cannot move the day.
  const formatDate = (date: CalendarDate, style: keyof typeof dateFormats = 'dayMonthYear') =>
    dateFormats[style].format(Date.parse(`${date}T00:00:00Z`));
  const formatNumber = (value: number, fractionDigits: keyof typeof numberFormats = 0) =>
    numberFormats[fractionDigits].format(value);
  const formatHectares = (areaHa: number) => `${formatNumber(areaHa, 2)} ha`;
  const formatDekar = (areaHa: number) => `${formatNumber(areaHa * DEKAR_PER_HECTARE, 1)} dekar`;
  const formatArea = (areaHa: number) => `${formatHectares(areaHa)} (${formatDekar(areaHa)})`;

  return { formatDate, formatNumber, formatHectares, formatDekar, formatArea };
}
