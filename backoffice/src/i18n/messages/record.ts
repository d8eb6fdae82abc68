import { recordLabels } from '@farm/core/record/display/record-labels';
import { weatherCredit } from '@farm/core/weather/weather-credit';

export const recordMessages = {
  ...recordLabels,
  weatherCredit,
  seasons: { en: 'Seasons', tr: 'Sezonlar' },
  map: {
    title: { en: 'Map', tr: 'Harita' },
    zoomIn: { en: 'Zoom in', tr: 'Yakınlaştır' },
    zoomOut: { en: 'Zoom out', tr: 'Uzaklaştır' },
    credits: { en: 'Map credits', tr: 'Harita kaynakları' },
    scrollHint: {
      en: 'Hold %{key} and scroll to zoom',
      tr: 'Yakınlaştırmak için %{key} tuşuyla kaydırın',
    },
    touchHint: { en: 'Move the map with two fingers', tr: 'Haritayı iki parmakla kaydırın' },
    unavailable: {
      en: 'The map could not start in this browser. The PDF in the export shows the boundary and the zones.',
      tr: 'Harita bu tarayıcıda açılamadı. Sınırı ve bölgeleri başvuru dosyasındaki PDF’te görebilirsiniz.',
    },
    shapes: {
      frozenBoundary: { en: 'Submitted boundary', tr: 'Başvurudaki sınır' },
      presentBoundary: { en: 'Present boundary', tr: 'Bugünkü sınır' },
      zone: { en: 'Red zone', tr: 'Kırmızı bölge' },
      overlap: { en: 'Overlap', tr: 'Çakışan alan' },
    },
  },
};
