import type { CalendarDate } from '@farm/core/calendar/calendar-date';
import { toDekar } from '@farm/core/numbers/dekar';
import type { Language } from '@farm/core/text/language';

/** Enough that a price or a rate is never shown rounded. */
const MAX_FRACTION_DIGITS = 6;

export function createFormats(language: Language, timeZone: string) {
  const locale = { tr: 'tr-TR', en: 'en-GB' }[language];
  const formatNumber = (value: number, minDigits = 0, maxDigits = MAX_FRACTION_DIGITS) =>
    value.toLocaleString(locale, {
      minimumFractionDigits: minDigits,
      maximumFractionDigits: maxDigits,
    });

  return {
    /** The bank's IANA time zone. */
    timeZone,
    formatNumber,
    formatDate: (date: CalendarDate) =>
      new Date(date).toLocaleDateString(locale, { dateStyle: 'medium', timeZone: 'UTC' }),
    /** An ISO instant, in the bank's time zone. */
    formatDateTime: (instant: string) =>
      new Date(instant).toLocaleString(locale, {
        dateStyle: 'medium',
        timeStyle: 'short',
        timeZone,
      }),
    formatLira: (lira: number) => `${formatNumber(lira, 2)} TL`,
    formatPercent: (pct: number) =>
      (pct / 100).toLocaleString(locale, {
        style: 'percent',
        maximumFractionDigits: MAX_FRACTION_DIGITS,
      }),
    formatArea: (areaHa: number) =>
      `${formatNumber(areaHa, 2, 2)} ha (${formatNumber(toDekar(areaHa), 1, 1)} dekar)`,
  };
}
