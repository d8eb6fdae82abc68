import type { MessageTree } from '../message-tree';

export const zoneMessages = {
  explanation: {
    en: 'Red marks where plant health fell suddenly.',
    tr: 'Bitki sağlığı aniden düşen yerler kırmızıdır.',
  },
  count_one: { en: '{{count}} red zone', tr: '{{count}} kırmızı bölge' },
  count_other: { en: '{{count}} red zones', tr: '{{count}} kırmızı bölge' },
  none: { en: 'No red zones on this date', tr: 'Bu tarihte kırmızı bölge yok' },
  firstSeen: { en: 'First seen {{date}}', tr: 'İlk görülme: {{date}}' },
  closed: { en: 'Closed {{date}}', tr: 'Kapandı: {{date}}' },
  showMore: { en: 'Show more ({{number}})', tr: 'Daha fazla göster ({{number}})' },
  cause: {
    irrigation: { en: 'Likely an irrigation problem', tr: 'Sulama sorunu olabilir' },
    wildlife: { en: 'Likely wild animals', tr: 'Yaban hayvanı olabilir' },
  },
  basis: {
    notIrrigated: { en: 'The field is not irrigated', tr: 'Tarla sulanmıyor' },
    pending: { en: 'Soil moisture is not known yet', tr: 'Toprak nemi henüz bilinmiyor' },
    betweenSeasons: { en: 'Seen outside the season', tr: 'Sezon dışında görüldü' },
    drySoil: { en: 'The soil was probably dry', tr: 'Toprak tahminen kuruydu' },
    moistSoil: { en: 'The soil was probably moist', tr: 'Toprak tahminen nemliydi' },
  },
} as const satisfies MessageTree;
