import type { MessageTree } from '@farm/core/text/message-tree';

/** The words that only the PDF needs, as it is read without the app around it. */
export const pdfLabels = {
  field: { en: 'Field', tr: 'Tarla' },
  owner: { en: 'Producer', tr: 'Üretici' },
  irrigation: { en: 'Irrigation', tr: 'Sulama' },
  irrigated: { en: 'Irrigated', tr: 'Sulanıyor' },
  notIrrigated: { en: 'Not irrigated', tr: 'Sulanmıyor' },
  center: { en: 'Centre', tr: 'Merkez' },
  application: { en: 'Application no.', tr: 'Başvuru no' },
  madeOn: { en: 'Made on', tr: 'Düzenlenme tarihi' },
  frozenOn: { en: 'Frozen at submission', tr: 'Başvuru anındaki kayıt' },
  boundary: { en: 'Corners of the boundary (WGS 84)', tr: 'Sınırın köşeleri (WGS 84)' },
  noSeason: { en: 'This field has no season on record.', tr: 'Bu tarlanın kayıtlı sezonu yok.' },
  origins: {
    en: 'Declared: stated by the producer, not verified. Observed: from satellite and weather data.',
    tr: 'Beyan: üreticinin bildirdiği, doğrulanmamış bilgi. Gözlem: uydu ve hava verisinden gelen bilgi.',
  },
} as const satisfies MessageTree;
