import type { MessageTree } from '@farm/core/text/message-tree';

export const priceMessages = {
  marketAndGrade: { en: 'Market and grade', tr: 'Borsa ve sınıf' },
  perKg: { en: '/ kg', tr: '/ kg' },
  latestOn: { en: 'Latest price · {{date}}', tr: 'Son fiyat · {{date}}' },
  change: {
    up: { en: 'Up {{amount}} ({{percent}}%)', tr: '{{amount}} arttı (%{{percent}})' },
    down: { en: 'Down {{amount}} ({{percent}}%)', tr: '{{amount}} düştü (%{{percent}})' },
    unchanged: { en: 'No change', tr: 'Değişmedi' },
    previous: { en: 'Previous: {{price}} on {{date}}', tr: 'Önceki: {{price}} · {{date}}' },
    noPrevious: {
      en: 'There is no earlier price to compare with.',
      tr: 'Karşılaştırılacak daha eski bir fiyat yok.',
    },
  },
  chart: {
    title: { en: 'Last {{dayCount}} days', tr: 'Son {{dayCount}} gün' },
    series: { en: 'Price per kg', tr: 'Kilo fiyatı' },
  },
  outdated: {
    en: 'This price is over {{dayCount}} days old. Today’s may be very different.',
    tr: 'Bu fiyat {{dayCount}} günden eski. Bugünkü fiyat çok farklı olabilir.',
  },
  empty: {
    title: { en: 'No prices yet', tr: 'Henüz fiyat yok' },
    message: {
      en: '{{crop}} prices will appear here when the bank publishes them.',
      tr: '{{crop}} fiyatları, banka yayımladığında burada görünecek.',
    },
  },
  noCrop: {
    title: { en: 'No price for this field', tr: 'Bu tarla için fiyat yok' },
    message: {
      en: 'Its crop is “{{crop}}”, which has no market price. Prices appear once the field has a crop from the list.',
      tr: 'Ürün olarak “{{crop}}” seçili, bunun borsa fiyatı yok. Listeden bir ürün seçildiğinde fiyatlar burada görünür.',
    },
  },
} as const satisfies MessageTree;
