import type { CalendarDate } from '@farm/core/calendar/calendar-date';
import { toDekar } from '@farm/core/numbers/dekar';
import type { Language } from '@farm/core/text/language';

import type {
  ClimateContent,
  FieldReference,
  NotificationContent,
  NotificationText,
  ZoneContent,
} from './notification-content';

const FORMATS = { en: createFormats('en-GB'), tr: createFormats('tr-TR') };

export function composeInboxText(
  content: NotificationContent,
  language: Language,
): NotificationText {
  if (content.kind === 'climate') return composeClimateText(content, language);
  if (content.kind === 'zone') return composeZoneText(content, language);
  return content.text[language];
}

function composeClimateText(
  { fieldName, hazard, hazardDates, peakValue }: ClimateContent & FieldReference,
  language: Language,
): NotificationText {
  const dates = FORMATS[language].formatDates(hazardDates);
  const peak = FORMATS[language].formatNumber(peakValue);
  return {
    frost: {
      en: { title: 'Frost alert', body: `${fieldName}: down to ${peak} °C forecast for ${dates}.` },
      tr: {
        title: 'Don uyarısı',
        body: `${fieldName}: ${dates} için en düşük ${peak} °C bekleniyor.`,
      },
    },
    heat: {
      en: { title: 'Heat alert', body: `${fieldName}: up to ${peak} °C forecast for ${dates}.` },
      tr: {
        title: 'Aşırı sıcak uyarısı',
        body: `${fieldName}: ${dates} için en yüksek ${peak} °C bekleniyor.`,
      },
    },
    heavyRain: {
      en: {
        title: 'Heavy rain alert',
        body: `${fieldName}: up to ${peak} mm a day forecast for ${dates}.`,
      },
      tr: {
        title: 'Şiddetli yağış uyarısı',
        body: `${fieldName}: ${dates} için günde ${peak} mm’ye varan yağış bekleniyor.`,
      },
    },
  }[hazard][language];
}

function composeZoneText(
  { fieldName, capturedAt, zoneIds, areaHa }: ZoneContent & FieldReference,
  language: Language,
): NotificationText {
  const { formatDates, formatNumber } = FORMATS[language];
  const date = formatDates([capturedAt]);
  const area = `${formatNumber(areaHa)} ha (${formatNumber(toDekar(areaHa))} dekar)`;
  const zoneCount = zoneIds.length;
  return {
    en: {
      title: zoneCount === 1 ? 'New red zone' : `${zoneCount} new red zones`,
      body: `${fieldName}: plant health fell on ${area} in the image of ${date}.`,
    },
    tr: {
      title: zoneCount === 1 ? 'Yeni kırmızı bölge' : `${zoneCount} yeni kırmızı bölge`,
      body: `${fieldName}: ${date} tarihli görüntüde ${area} alanda bitki sağlığı düştü.`,
    },
  }[language];
}

function createFormats(locale: string) {
  // Date.parse reads a calendar date as midnight UTC, so only this time zone keeps the day.
  const dateFormat = new Intl.DateTimeFormat(locale, {
    day: 'numeric',
    month: 'long',
    timeZone: 'UTC',
  });
  const listFormat = new Intl.ListFormat(locale);
  const numberFormat = new Intl.NumberFormat(locale, { maximumFractionDigits: 2 });
  return {
    formatDates: (dates: CalendarDate[]) =>
      listFormat.format(dates.map((date) => dateFormat.format(Date.parse(date)))),
    formatNumber: (value: number) => numberFormat.format(value),
  };
}
