import type { MessageTree } from '@farm/core/text/message-tree';
import { hazardLabels } from '@farm/core/weather/hazard-labels';
import { weatherCredit } from '@farm/core/weather/weather-credit';

export const weatherMessages = {
  credit: weatherCredit,
  providerFailed: {
    en: 'The weather service is not answering. Last updated {{time}}',
    tr: 'Hava durumu şu anda alınamıyor. Son güncelleme: {{time}}',
  },
  hazards: hazardLabels,
  forecast: {
    title: { en: '7-day forecast', tr: '7 günlük tahmin' },
    today: { en: 'Today', tr: 'Bugün' },
    values: {
      en: 'low {{low}}, high {{high}}, rain {{rain}}',
      tr: 'en düşük {{low}}, en yüksek {{high}}, yağış {{rain}}',
    },
    riskUnknown: { en: 'Risk unknown', tr: 'Risk bilinmiyor' },
  },
  history: {
    title: { en: 'Past weather', tr: 'Geçmiş hava durumu' },
    period: { en: 'Period', tr: 'Dönem' },
    periods: {
      month: { en: '30 days', tr: '30 gün' },
      quarter: { en: '3 months', tr: '3 ay' },
      year: { en: '1 year', tr: '1 yıl' },
      custom: { en: 'Pick dates', tr: 'Tarih seç' },
    },
    start: { en: 'First day', tr: 'İlk gün' },
    end: { en: 'Last day', tr: 'Son gün' },
    temperatureTitle: { en: 'Temperature (°C)', tr: 'Sıcaklık (°C)' },
    low: { en: 'Low', tr: 'En düşük' },
    high: { en: 'High', tr: 'En yüksek' },
    rainTitle: { en: 'Rain (mm)', tr: 'Yağış (mm)' },
    rain: { en: 'Rain', tr: 'Yağış' },
    rainTotal_one: { en: '{{total}} in {{count}} day', tr: '{{count}} günde toplam {{total}}' },
    rainTotal_other: { en: '{{total}} in {{count}} days', tr: '{{count}} günde toplam {{total}}' },
    missingDays_one: {
      en: '{{count}} day has no data. It is shaded and not counted.',
      tr: '{{count}} günün verisi yok. Gri gösterilir, toplama katılmaz.',
    },
    missingDays_other: {
      en: '{{count}} days have no data. They are shaded and not counted.',
      tr: '{{count}} günün verisi yok. Gri gösterilir, toplama katılmaz.',
    },
    touchHint: {
      en: 'Touch a chart to read a day.',
      tr: 'Bir günün değerleri için grafiğe dokunun.',
    },
  },
  errors: {
    rangeReversed: {
      en: 'The first day is after the last day. Change one of them.',
      tr: 'İlk gün, son günden sonra. Tarihlerden birini değiştirin.',
    },
    rangeInFuture: {
      en: 'The last day is in the future. Choose today or earlier.',
      tr: 'Son gün ileri bir tarih. Bugünü veya öncesini seçin.',
    },
    rangeTooLong: {
      en: 'This goes back more than a year. Choose a later first day.',
      tr: 'Bu aralık bir yıldan geriye gidiyor. Daha yakın bir ilk gün seçin.',
    },
  },
} as const satisfies MessageTree;
