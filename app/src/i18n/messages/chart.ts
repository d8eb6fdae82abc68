import type { MessageTree } from '@farm/core/text/message-tree';

export const chartMessages = {
  summary: {
    en: '{{label}}: lowest {{lowest}} on {{lowestDate}}, highest {{highest}} on {{highestDate}}.',
    tr: '{{label}}: en düşük {{lowest}} ({{lowestDate}}), en yüksek {{highest}} ({{highestDate}}).',
  },
  noData: { en: 'No data', tr: 'Veri yok' },
  empty: { en: 'No values in this period', tr: 'Bu dönemde değer yok' },
} as const satisfies MessageTree;
