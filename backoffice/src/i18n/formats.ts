import { formatInstant, formatsByLanguage } from '@farm/core/text/formats';
import type { Language } from '@farm/core/text/language';

/** Unlike the app, the back office never shows a number or a rate rounded. */
export function createFormats(language: Language, timeZone: string) {
  const { formatDecimal, formatDate, formatLira, formatExactPercent, formatArea } =
    formatsByLanguage[language];

  return {
    /** The bank's IANA time zone. */
    timeZone,
    formatNumber: formatDecimal,
    formatDate,
    /** An ISO instant, in the bank's time zone. */
    formatDateTime: (instant: string) => formatInstant(new Date(instant), language, timeZone),
    formatLira,
    formatPercent: formatExactPercent,
    formatArea,
  };
}
