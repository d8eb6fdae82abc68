import type { MessageTree } from '../message-tree';

export const overviewMessages = {
  addField: { en: 'Add field', tr: 'Tarla ekle' },
  fieldCount_one: { en: '{{count}} field', tr: '{{count}} tarla' },
  fieldCount_other: { en: '{{count}} fields', tr: '{{count}} tarla' },
  showWholeField: { en: 'Show the whole field', tr: 'Tarlanın tamamını göster' },
  tabs: {
    satellite: { en: 'Satellite', tr: 'Uydu' },
    activities: { en: 'Activities', tr: 'İşlemler' },
  },
  empty: {
    title: { en: 'Add your first field', tr: 'İlk tarlanızı ekleyin' },
    message: {
      en: 'Draw it on the map. Satellite images will show how the crop is doing, and where to go and look.',
      tr: 'Tarlanızı haritada çizin. Ürünün durumunu ve gidip bakmanız gereken yerleri uydudan görün.',
    },
  },
} as const satisfies MessageTree;
