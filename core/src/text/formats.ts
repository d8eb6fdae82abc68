import type { CalendarDate, DateRange } from '../calendar/calendar-date';
import type { Coordinates } from '../geometry/polygon';
import { toDekar } from '../numbers/dekar';
import type { Language } from './language';

/** Enough that a typed number is never shown rounded. */
const MAX_FRACTION_DIGITS = 15;
const MAX_RATE_FRACTION_DIGITS = 6;
/** About one metre. */
const COORDINATE_DIGITS = 5;

const localeTags: Record<Language, string> = { tr: 'tr-TR', en: 'en-GB' };

// Intl formatters are slow to construct, so every caller shares these.
export const formatsByLanguage = { tr: createFormats('tr'), en: createFormats('en') };

export function formatInstant(instant: Date, language: Language, timeZone: string): string {
  return instant.toLocaleString(localeTags[language], {
    dateStyle: 'medium',
    timeStyle: 'short',
    timeZone,
  });
}

/** With a decimal point in every language, because maps apps do not parse a decimal comma. */
export function formatCoordinates({ latitude, longitude }: Coordinates): string {
  return [latitude, longitude].map((degrees) => degrees.toFixed(COORDINATE_DIGITS)).join(', ');
}

function createFormats(language: Language) {
  const locale = localeTags[language];
  const createDateFormat = (options: Intl.DateTimeFormatOptions) =>
    new Intl.DateTimeFormat(locale, { ...options, timeZone: 'UTC' });
  const createNumberFormat = (
    minimumFractionDigits: number,
    maximumFractionDigits = minimumFractionDigits,
  ) => new Intl.NumberFormat(locale, { minimumFractionDigits, maximumFractionDigits });

  const dateFormats = {
    dayMonthYear: createDateFormat({ day: 'numeric', month: 'short', year: 'numeric' }),
    dayMonth: createDateFormat({ day: 'numeric', month: 'short' }),
    weekday: createDateFormat({ weekday: 'long' }),
    shortWeekday: createDateFormat({ weekday: 'short' }),
    weekdayDayMonth: createDateFormat({ weekday: 'long', day: 'numeric', month: 'long' }),
    month: createDateFormat({ month: 'short' }),
    monthYear: createDateFormat({ month: 'long', year: 'numeric' }),
  };
  const dateTimeOptions: Intl.DateTimeFormatOptions = {
    day: 'numeric',
    month: 'short',
    hour: '2-digit',
    minute: '2-digit',
  };
  const dateTimeFormat = new Intl.DateTimeFormat(locale, dateTimeOptions);
  const fullDateTimeFormat = new Intl.DateTimeFormat(locale, {
    ...dateTimeOptions,
    year: 'numeric',
  });
  const decimalFormat = createNumberFormat(0, MAX_FRACTION_DIGITS);
  const tenthsFormat = createNumberFormat(0, 1);
  const liraFormat = createNumberFormat(2, MAX_FRACTION_DIGITS);
  const percentFormat = new Intl.NumberFormat(locale, {
    style: 'percent',
    minimumFractionDigits: 2,
    maximumFractionDigits: 2,
  });
  const exactPercentFormat = new Intl.NumberFormat(locale, {
    style: 'percent',
    maximumFractionDigits: MAX_RATE_FRACTION_DIGITS,
  });
  const numberFormats = {
    0: createNumberFormat(0),
    1: createNumberFormat(1),
    2: createNumberFormat(2),
  };

  // Parsed and formatted in UTC, so that the phone's time zone cannot move the day.
  const formatDate = (date: CalendarDate, style: keyof typeof dateFormats = 'dayMonthYear') =>
    dateFormats[style].format(Date.parse(`${date}T00:00:00Z`));
  const formatPeriod = ({ start, end }: DateRange) => `${formatDate(start)} – ${formatDate(end)}`;
  /** An instant, in the phone's time zone. */
  const formatDateTime = (epochMs: number) => dateTimeFormat.format(epochMs);
  const formatFullDateTime = (epochMs: number) => fullDateTimeFormat.format(epochMs);
  const formatNumber = (value: number, fractionDigits: keyof typeof numberFormats = 0) =>
    numberFormats[fractionDigits].format(value);
  const formatDecimal = (value: number) => decimalFormat.format(value);
  const formatTenths = (value: number) => tenthsFormat.format(value);
  // Whole degrees would show -0.4 °C, a frost, as 0.
  const formatTemperature = (temperatureC: number) => `${formatNumber(temperatureC, 1)}°`;
  const formatRain = (rainMm: number) => `${formatTenths(rainMm)} mm`;
  const formatLira = (lira: number) => `${liraFormat.format(lira)} TL`;
  /** Omits the kuruş of a whole amount. */
  const formatShortLira = (lira: number) =>
    Number.isInteger(lira) ? `${formatNumber(lira)} TL` : formatLira(lira);
  const formatPercent = (valuePct: number) => percentFormat.format(valuePct / 100);
  const formatExactPercent = (valuePct: number) => exactPercentFormat.format(valuePct / 100);
  const formatHectares = (areaHa: number) => `${formatNumber(areaHa, 2)} ha`;
  const formatDekar = (areaHa: number) => `${formatNumber(toDekar(areaHa), 1)} dekar`;
  const formatArea = (areaHa: number) => `${formatHectares(areaHa)} (${formatDekar(areaHa)})`;

  return {
    formatDate,
    formatPeriod,
    formatDateTime,
    formatFullDateTime,
    formatNumber,
    formatDecimal,
    formatTenths,
    formatTemperature,
    formatRain,
    formatLira,
    formatShortLira,
    formatPercent,
    formatExactPercent,
    formatHectares,
    formatDekar,
    formatArea,
  };
}
