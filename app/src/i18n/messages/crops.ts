import type { Crop } from '@farm/core/crops/crop';

import type { Message } from '../message-tree';

export const cropMessages = {
  wheat: { en: 'Wheat', tr: 'Buğday' },
  barley: { en: 'Barley', tr: 'Arpa' },
  maize: { en: 'Maize', tr: 'Mısır' },
  sunflower: { en: 'Sunflower', tr: 'Ayçiçeği' },
  cotton: { en: 'Cotton', tr: 'Pamuk' },
  sugarBeet: { en: 'Sugar beet', tr: 'Şeker pancarı' },
  rice: { en: 'Rice', tr: 'Çeltik' },
  chickpea: { en: 'Chickpea', tr: 'Nohut' },
  lentil: { en: 'Lentil', tr: 'Mercimek' },
  potato: { en: 'Potato', tr: 'Patates' },
  tomato: { en: 'Tomato', tr: 'Domates' },
  onion: { en: 'Onion', tr: 'Soğan' },
  rapeseed: { en: 'Rapeseed', tr: 'Kanola' },
  alfalfa: { en: 'Alfalfa', tr: 'Yonca' },
  grape: { en: 'Grape', tr: 'Üzüm' },
  olive: { en: 'Olive', tr: 'Zeytin' },
  apple: { en: 'Apple', tr: 'Elma' },
  cherry: { en: 'Cherry', tr: 'Kiraz' },
  apricot: { en: 'Apricot', tr: 'Kayısı' },
  citrus: { en: 'Citrus', tr: 'Narenciye' },
  pistachio: { en: 'Pistachio', tr: 'Antep fıstığı' },
  tea: { en: 'Tea', tr: 'Çay' },
  hazelnut: { en: 'Hazelnut', tr: 'Fındık' },
  fallow: { en: 'Fallow', tr: 'Nadas' },
  other: { en: 'Other', tr: 'Diğer' },
} as const satisfies Record<Crop, Message>;
