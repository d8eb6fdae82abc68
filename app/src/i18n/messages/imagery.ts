import type { MessageTree } from '@farm/core/text/message-tree';

export const imageryMessages = {
  index: { en: 'Health index', tr: 'Sağlık endeksi' },
  health: {
    good: { en: 'Good', tr: 'İyi' },
    fair: { en: 'Fair', tr: 'Orta' },
    poor: { en: 'Poor', tr: 'Zayıf' },
  },
  bareGround: { en: 'Bare ground is expected', tr: 'Çıplak toprak bu dönemde normal' },
  unexpectedGrowth: { en: 'Bare ground was expected', tr: 'Çıplak toprak bekleniyordu' },
  tooSmall: { en: 'Too small to judge well', tr: 'Güvenilir ölçüm için çok küçük' },
  tooSmallForImages: {
    en: 'This field is too small to judge well. The satellite sees squares of 10 m, so a very narrow field may get no image.',
    tr: 'Bu tarla güvenilir ölçüm için çok küçük. Uydu 10 metrelik kareler gördüğü için çok dar tarlalara görüntü gelmeyebilir.',
  },
  reading: {
    title: { en: 'Reading satellite images', tr: 'Uydu görüntüleri alınıyor' },
    message: {
      en: 'The newest come first. They will appear here by themselves.',
      tr: 'Önce en yeniler gelir. Geldikçe burada görünecekler.',
    },
    earlier: {
      en: 'Earlier images are still arriving',
      tr: 'Eski görüntüler alınmaya devam ediyor',
    },
  },
  pending: {
    title: {
      en: 'Imagery pending (usually within 5 days)',
      tr: 'Görüntü bekleniyor\n(genellikle 5 gün içinde)',
    },
    message: {
      en: 'The first image comes when the satellite next passes in clear weather.',
      tr: 'İlk görüntü, uydu açık havada tarlanızın üzerinden geçince gelir.',
    },
  },
  dates: { en: 'Image date', tr: 'Görüntü tarihi' },
  cloudy: {
    label: { en: 'Cloudy', tr: 'Bulutlu' },
    noImage: { en: 'Cloudy: no image', tr: 'Bulutlu: görüntü yok' },
    cover: {
      en: 'Cloud hid {{percent}}% of the field, so it was not measured.',
      tr: 'Tarla %{{percent}} oranında bulut altında kaldığı için ölçülemedi.',
    },
    showClear: { en: 'Nearest clear image: {{date}}', tr: 'En yakın açık gün: {{date}}' },
    hatching: {
      en: 'The hatched part is under cloud ({{percent}}%)',
      tr: 'Taralı kısım bulut altında (%{{percent}})',
    },
  },
  raster: {
    failed: { en: 'The image could not be loaded.', tr: 'Görüntü yüklenemedi.' },
    purged: { en: 'This image is no longer kept', tr: 'Bu görüntü artık saklanmıyor' },
  },
  curve: {
    title: { en: 'Crop development', tr: 'Bitki gelişimi' },
    period: { en: 'Period', tr: 'Dönem' },
    season: { en: 'Season', tr: 'Sezon' },
    year: { en: '12 months', tr: 'Son 12 ay' },
    showOnMap: { en: 'Show this date on the map', tr: 'Bu tarihi haritada göster' },
  },
} as const satisfies MessageTree;
