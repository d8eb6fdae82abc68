import type { MessageTree } from '@farm/core/text/message-tree';

export const zoneMessages = {
  explanation: {
    en: 'Red marks where plant health fell suddenly.',
    tr: 'Bitki sağlığı aniden düşen yerler kırmızıdır.',
  },
  count_one: { en: '{{count}} red zone', tr: '{{count}} kırmızı bölge' },
  count_other: { en: '{{count}} red zones', tr: '{{count}} kırmızı bölge' },
  none: { en: 'No red zones on this date', tr: 'Bu tarihte kırmızı bölge yok' },
  firstSeen: { en: 'First seen {{date}}', tr: 'İlk görülme: {{date}}' },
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
  title: { en: 'Red zone', tr: 'Kırmızı bölge' },
  missing: {
    title: { en: 'This zone is no longer here', tr: 'Bu bölge artık yok' },
    message: {
      en: 'Go back to see the present zones of the field.',
      tr: 'Tarlanın güncel bölgelerini görmek için geri dönün.',
    },
  },
  facts: {
    area: { en: 'Area', tr: 'Alan' },
    firstSeen: { en: 'First seen', tr: 'İlk görülme' },
    distance: { en: 'Distance from you', tr: 'Size uzaklığı' },
    unknownDistance: { en: 'Not known yet', tr: 'Henüz bilinmiyor' },
    closedOn: { en: 'Closed', tr: 'Kapanış' },
    finding: { en: 'What you found', tr: 'Gördüğünüz' },
  },
  state: {
    open: { en: 'Not visited yet', tr: 'Henüz gidilmedi' },
    visited: { en: 'Visited', tr: 'Gidildi' },
    resolved: { en: 'Resolved', tr: 'Çözüldü' },
    recovered: { en: 'The plants recovered', tr: 'Bitkiler toparlandı' },
    expired: { en: 'Closed outside the season', tr: 'Sezon dışında kaldı' },
  },
  unsent: { en: 'Not sent yet', tr: 'Henüz gönderilmedi' },
  finding: {
    animals: { en: 'Animal damage', tr: 'Hayvan zararı' },
    irrigation: { en: 'Irrigation problem', tr: 'Sulama sorunu' },
    pestOrDisease: { en: 'Pest or disease', tr: 'Zararlı, hastalık' },
    weather: { en: 'Weather damage', tr: 'Hava koşulları' },
    nothing: { en: 'Nothing wrong', tr: 'Sorun yok' },
  },
  resolve: {
    open: { en: 'Mark resolved', tr: 'Sorun çözüldü' },
    question: { en: 'What did you find?', tr: 'Ne gördünüz?' },
    hint: {
      en: 'Choosing is optional. Saving closes the zone for good.',
      tr: 'Seçim isteğe bağlıdır. Kaydedince bölge çözüldü sayılır ve yeniden açılmaz.',
    },
    done: { en: 'The zone is marked resolved', tr: 'Bölge çözüldü olarak kaydedildi' },
  },
  navigate: { en: 'Navigate', tr: 'Yol göster' },
  location: {
    denied: {
      en: 'The app may not use your location. Allow it in your phone’s settings, or use these coordinates.',
      tr: 'Konum izni verilmedi. Telefon ayarlarından izin verin ya da bu koordinatları kullanın.',
    },
    disabled: {
      en: 'Location is switched off on your phone. Switch it on, or use these coordinates.',
      tr: 'Telefonunuzda konum kapalı. Konumu açın ya da bu koordinatları kullanın.',
    },
    failed: {
      en: 'Your location cannot be read. Check your phone’s settings, or use these coordinates.',
      tr: 'Konumunuz alınamıyor. Telefon ayarlarına bakın ya da bu koordinatları kullanın.',
    },
    openMaps: { en: 'Open in maps', tr: 'Haritalarda aç' },
    noMapsApp: { en: 'No maps app could be opened', tr: 'Harita uygulaması açılamadı' },
  },
  route: {
    title: { en: 'Way to the zone', tr: 'Bölgeye gidiş' },
    offline: { en: 'Directions work offline.', tr: 'Yön bulma internetsiz de çalışır.' },
    waiting: { en: 'Finding your position', tr: 'Konumunuz aranıyor' },
    waitingHint: {
      en: 'Stay in the open. It can take a few minutes.',
      tr: 'Açık alanda durun. Birkaç dakika sürebilir.',
    },
    weak: {
      en: 'Weak GPS signal. Arrival cannot be confirmed yet.',
      tr: 'GPS sinyali zayıf. Varış henüz doğrulanamaz.',
    },
    stale: {
      en: 'GPS signal lost. This is your last known position.',
      tr: 'GPS sinyali kesildi. Bilinen son konumunuz gösteriliyor.',
    },
    accuracy: { en: 'Accuracy ±{{distance}}', tr: 'Hata payı ±{{distance}}' },
    approximate: { en: 'About {{distance}}', tr: 'Yaklaşık {{distance}}' },
    northUp: { en: 'North is up', tr: 'Kuzey yukarıda' },
    followArrow: { en: 'Follow the arrow', tr: 'Oku izleyin' },
    northLetter: { en: 'N', tr: 'K' },
    inside: { en: 'You are in the zone', tr: 'Bölgenin içindesiniz' },
    arrived: { en: 'You have reached the zone', tr: 'Bölgeye ulaştınız' },
    logActivity: { en: 'Log activity', tr: 'İşlem kaydet' },
    recenter: { en: 'Show me and the zone', tr: 'Beni ve bölgeyi göster' },
  },
  compass: {
    n: { en: 'North', tr: 'Kuzey' },
    ne: { en: 'North-east', tr: 'Kuzeydoğu' },
    e: { en: 'East', tr: 'Doğu' },
    se: { en: 'South-east', tr: 'Güneydoğu' },
    s: { en: 'South', tr: 'Güney' },
    sw: { en: 'South-west', tr: 'Güneybatı' },
    w: { en: 'West', tr: 'Batı' },
    nw: { en: 'North-west', tr: 'Kuzeybatı' },
  },
} as const satisfies MessageTree;
