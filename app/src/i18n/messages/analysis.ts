import { metricLabels } from '@farm/core/analysis/metric-labels';
import type { MessageTree } from '@farm/core/text/message-tree';

import { irrigationMessages } from './irrigation';
import { soilMessages } from './soil';

const millimeterMessages = { value: { en: '{{total}} mm', tr: '{{total}} mm' } } as const;

const dayCountMessages = {
  value_one: { en: '{{total}} day', tr: '{{total}} gün' },
  value_other: { en: '{{total}} days', tr: '{{total}} gün' },
} as const;

export const analysisMessages = {
  seasonStart: {
    label: { en: 'Season start', tr: 'Sezon başlangıcı' },
    hint: {
      en: 'Totals run from this day through yesterday.',
      tr: 'Toplamlar bu tarihten düne kadar hesaplanır.',
    },
    notStarted: {
      en: 'Totals begin the day after. Choose an earlier day to see past figures.',
      tr: 'Toplamlar ertesi gün başlar. Geçmişi görmek için daha erken bir gün seçin.',
    },
  },
  thisYear: { en: 'This year', tr: 'Bu yıl' },
  lastYear: { en: 'Last year', tr: 'Geçen yıl' },
  noneLastYear: {
    en: 'None in the same period last year either',
    tr: 'Geçen yıl da aynı dönemde olmadı',
  },
  coverage_one: {
    en: 'Covers {{covered}} of {{count}} day',
    tr: 'Verisi olan gün: {{covered}} / {{count}}',
  },
  coverage_other: {
    en: 'Covers {{covered}} of {{count}} days',
    tr: 'Verisi olan gün: {{covered}} / {{count}}',
  },
  lastYearCoverage: {
    en: 'Last year covers {{covered}} of {{dayCount}}',
    tr: 'Geçen yıl verisi olan gün: {{covered}} / {{dayCount}}',
  },
  metrics: {
    precipMm: {
      ...millimeterMessages,
      title: metricLabels.precipMm,
      explanation: {
        en: 'The rain and snow that fell. 1 mm is a tonne of water on each dekar.',
        tr: 'Düşen yağmur ve kar. 1 mm, dekara 1 ton su demektir.',
      },
    },
    et0Mm: {
      ...millimeterMessages,
      title: metricLabels.et0Mm,
      explanation: {
        en: 'The water that sun and wind can draw from soil and plants. When it exceeds the rain, the soil dries.',
        tr: 'Güneş ve rüzgârın topraktan ve bitkiden çekebileceği su. Yağışı aşarsa toprak kurur.',
      },
    },
    gdd: {
      value: { en: '{{total}} degree days', tr: '{{total}} gün-derece' },
      title: metricLabels.gdd,
      explanation: {
        en: 'The warmth above 10 °C that the crop has had. The more there is, the sooner it ripens.',
        tr: 'Ürünün aldığı, 10 °C üzerindeki sıcaklık. Ne kadar çoksa ürün o kadar erken olgunlaşır.',
      },
    },
    frostDays: {
      ...dayCountMessages,
      title: metricLabels.frostDays,
      explanation: {
        en: 'Days that fell below {{frostC}} °C. Frost harms blossom and young shoots most.',
        tr: 'Sıcaklığın {{frostC}} °C altına düştüğü günler. Don en çok çiçeğe ve genç sürgüne zarar verir.',
      },
    },
    heatDays: {
      ...dayCountMessages,
      title: metricLabels.heatDays,
      explanation: {
        en: 'Days that reached {{heatC}} °C. Such heat cuts the yield most at flowering.',
        tr: 'Sıcaklığın {{heatC}} °C ve üzerine çıktığı günler. Verimi en çok çiçeklenmede düşürür.',
      },
    },
  },
  disease: {
    title: { en: 'Disease risk', tr: 'Hastalık riski' },
    risks: {
      low: { en: 'Low', tr: 'Düşük' },
      medium: { en: 'Medium', tr: 'Orta' },
      high: { en: 'High', tr: 'Yüksek' },
    },
    explanations: {
      low: {
        en: 'Fungal disease spreads on mild, wet days. The last 7 days had none.',
        tr: 'Mantar hastalıkları ılık ve yağışlı günlerde yayılır. Son 7 günde böyle bir gün olmadı.',
      },
      medium: {
        en: 'Fungal disease spreads on mild, wet days. The last 7 days had {{favorableCount}}. Keep an eye on the leaves.',
        tr: 'Mantar hastalıkları ılık ve yağışlı günlerde yayılır. Son 7 günde {{favorableCount}} gün böyleydi. Yaprakları gözleyin.',
      },
      high: {
        en: 'Fungal disease spreads on mild, wet days. The last 7 days had {{favorableCount}}. Check the leaves now.',
        tr: 'Mantar hastalıkları ılık ve yağışlı günlerde yayılır. Son 7 günde {{favorableCount}} gün böyleydi. Yaprakları hemen kontrol edin.',
      },
      unknown: {
        en: 'The risk cannot be judged without the weather of the last 7 days.',
        tr: 'Son 7 günün hava verisi olmadan risk hesaplanamaz.',
      },
    },
    unknownDays: {
      en: 'No data for {{unknownCount}} of the last 7 days',
      tr: 'Son 7 günde {{unknownCount}} günün verisi yok',
    },
  },
  soil: soilMessages,
  irrigation: irrigationMessages,
  errors: {
    seasonStartInFuture: {
      en: 'The season start is in the future. Choose today or earlier.',
      tr: 'Sezon başlangıcı ileri bir tarih. Bugünü veya öncesini seçin.',
    },
    seasonStartTooEarly: {
      en: 'The season start is over 3 years ago. Choose a later day.',
      tr: 'Sezon başlangıcı 3 yıldan eski. Daha yakın bir gün seçin.',
    },
  },
} as const satisfies MessageTree;
