import type { MessageTree } from '@farm/core/text/message-tree';
import { zoneLabels } from '@farm/core/zones/zone-labels';

export const zoneMessages = {
  ...zoneLabels,
  explanation: {
    en: 'Red marks where plant health fell suddenly.',
    tr: 'Kırmızı: bitki sağlığı aniden bozulan yerler.',
  },
  count_one: { en: '{{count}} red zone', tr: '{{count}} kırmızı bölge' },
  count_other: { en: '{{count}} red zones', tr: '{{count}} kırmızı bölge' },
  none: { en: 'No red zones on this date', tr: 'Bu tarihte kırmızı bölge yok' },
  firstSeen: { en: 'First seen {{date}}', tr: 'İlk görülme: {{date}}' },
  showMore: { en: 'Show more ({{number}})', tr: 'Daha fazla göster ({{number}})' },
  basis: {
    notIrrigated: { en: 'The field is not irrigated', tr: 'Tarla sulanmıyor' },
    pending: { en: 'Soil moisture is not known yet', tr: 'Toprak nemi henüz bilinmiyor' },
    betweenSeasons: { en: 'Seen outside the season', tr: 'Sezon dışında görüldü' },
    drySoil: { en: 'The soil was probably dry', tr: 'Toprak muhtemelen kuruydu' },
    moistSoil: { en: 'The soil was probably moist', tr: 'Toprak muhtemelen nemliydi' },
  },
  explained: {
    legend: { en: 'Grey: explained fall', tr: 'Gri: olağan düşüş' },
    listTitle: { en: 'Grey areas', tr: 'Gri alanlar' },
    dialogTitle: { en: 'Why is this grey?', tr: 'Burası neden gri?' },
    meaning: {
      en: 'The index fell here too, most likely for an ordinary reason. These are not red zones.',
      tr: 'Endeks buralarda da düştü ama nedeni büyük olasılıkla olağan. Kırmızı bölge sayılmazlar.',
    },
    close: { en: 'OK', tr: 'Tamam' },
    details: {
      outsideSeason: {
        title: { en: 'Outside the season', tr: 'Sezon dışı' },
        message: {
          en: 'No crop was in season. Harvest, ploughing or leaf fall takes the green away.',
          tr: 'Ürünün sezonu dışındaydı. Hasat, sürüm ya da yaprak dökümü yeşili azaltır.',
        },
      },
      ripening: {
        title: { en: 'Ripening or harvest', tr: 'Olgunlaşma veya hasat' },
        message: {
          en: 'Late in its season, a crop turns yellow, sheds its leaves or is harvested.',
          tr: 'Sezon sonuna doğru ürün sararır, yaprak döker ya da hasat edilir.',
        },
      },
      cutting: {
        title: { en: 'Cutting', tr: 'Biçim' },
        message: {
          en: 'This looks like a cut. The crop turns green again within a few weeks.',
          tr: 'Burası biçilmiş görünüyor. Ürün birkaç haftada yeniden yeşerir.',
        },
      },
      tillage: {
        title: { en: 'Tillage', tr: 'Toprak işleme' },
        message: {
          en: 'Around sowing, the soil is worked and the weeds on it disappear.',
          tr: 'Ekim zamanı toprak işlenir, üzerindeki otlar kaybolur.',
        },
      },
      haze: {
        title: { en: 'Haze or thin cloud', tr: 'Pus veya ince bulut' },
        message: {
          en: 'Through haze, the satellite sees the crop paler than it is.',
          tr: 'Puslu havada uydu, ürünü olduğundan soluk görür.',
        },
      },
      shadow: {
        title: { en: 'Shadow', tr: 'Gölge' },
        message: {
          en: 'This place seems to have been in shadow, where the satellite measures poorly.',
          tr: 'Burası gölgede kalmış görünüyor. Uydu gölgede iyi ölçemez.',
        },
      },
      cloudEdge: {
        title: { en: 'Edge of a cloud', tr: 'Bulut kenarı' },
        message: {
          en: 'A cloud was close by. Its thin edge makes the crop look paler.',
          tr: 'Hemen yakında bulut vardı. Bulutun ince kenarı ürünü soluk gösterir.',
        },
      },
      boundary: {
        title: { en: 'Edge of the field', tr: 'Tarla kenarı' },
        message: {
          en: 'At the boundary, a road or the next field can slip into the image.',
          tr: 'Sınırda yol ya da komşu tarla görüntüye karışabilir.',
        },
      },
    },
  },
  evidence: {
    title: { en: 'What the satellite saw', tr: 'Uydu ne gördü?' },
    before: { en: 'Before: {{date}}', tr: 'Önce: {{date}}' },
    after: { en: 'After: {{date}}', tr: 'Sonra: {{date}}' },
    picture: {
      en: '{{title}}. The field with the zone outlined',
      tr: '{{title}}. Bölgenin işaretlendiği tarla görüntüsü',
    },
    zoneIndex: { en: 'The zone’s index', tr: 'Bölgenin endeksi' },
    zone: { en: 'This zone', tr: 'Bu bölge' },
    rest: { en: 'Rest of the field', tr: 'Tarlanın kalanı' },
    fell: { en: 'Fell by {{amount}}', tr: '{{amount}} düştü' },
    rose: { en: 'Rose by {{amount}}', tr: '{{amount}} arttı' },
    unchanged: { en: 'No change', tr: 'Değişmedi' },
    wholeField: {
      en: 'The index fell in all of the field that could be seen.',
      tr: 'Endeks, tarlanın görülebilen her yerinde düştü.',
    },
    largestDrop: {
      en: 'The index fell here more than once. This is the widest fall.',
      tr: 'Endeks burada birden çok kez düştü. En geniş düşüş gösteriliyor.',
    },
    missing: {
      en: 'The field or its images have changed since, so this fall can no longer be shown.',
      tr: 'Tarla ya da görüntüleri sonradan değiştiği için bu düşüş artık gösterilemiyor.',
    },
  },
  recovery: {
    recovered: {
      title: { en: 'Recovered', tr: 'Toparlandı' },
      caption: { en: 'Seen in the image of {{date}}', tr: '{{date}} tarihli görüntüde görüldü' },
    },
    notRecovered: {
      title: { en: 'Not recovered', tr: 'Toparlanmadı' },
      caption: { en: 'Latest clear image: {{date}}', tr: 'Son net görüntü: {{date}}' },
    },
    noClearImage: {
      title: { en: 'Recovery is not known yet', tr: 'Toparlanma henüz belli değil' },
      caption: {
        en: 'No clear image of the zone has come since.',
        tr: 'Sonrasında bölgenin net görüntüsü gelmedi.',
      },
    },
  },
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
  unsent: { en: 'Not sent yet', tr: 'Henüz gönderilmedi' },
  resolve: {
    open: { en: 'Mark resolved', tr: 'Sorun çözüldü' },
    question: { en: 'What did you find?', tr: 'Tarlada ne gördünüz?' },
    hint: {
      en: 'Choosing is optional. Saving closes the zone for good.',
      tr: 'Seçmeseniz de olur. Kaydedince bölge kapanır, bir daha açılmaz.',
    },
    done: { en: 'The zone is marked resolved', tr: 'Sorunun çözüldüğü kaydedildi' },
  },
  navigate: { en: 'Navigate', tr: 'Yol göster' },
  location: {
    denied: {
      en: 'The app is not allowed to use your location. Allow it in your phone’s settings, or use these coordinates.',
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
    title: { en: 'Route to the zone', tr: 'Yol tarifi' },
    offline: { en: 'Directions work offline.', tr: 'Yol tarifi internetsiz de çalışır.' },
    waiting: { en: 'Finding your position', tr: 'Konumunuz aranıyor' },
    waitingHint: {
      en: 'Stay in the open. It can take a few minutes.',
      tr: 'Açık alanda durun. Birkaç dakika sürebilir.',
    },
    weak: {
      en: 'Weak GPS signal. Arrival cannot be confirmed yet.',
      tr: 'GPS sinyali zayıf. Bölgeye varıp varmadığınız anlaşılamıyor.',
    },
    stale: {
      en: 'GPS signal lost. This is your last known position.',
      tr: 'GPS sinyali kesildi. Bilinen son konumunuz gösteriliyor.',
    },
    accuracy: { en: 'Accuracy ±{{distance}}', tr: 'Hata payı ±{{distance}}' },
    approximate: { en: 'About {{distance}}', tr: 'Yaklaşık {{distance}}' },
    northUp: { en: 'North is up', tr: 'Kuzey yukarıda' },
    followArrow: { en: 'Follow the arrow', tr: 'Ok yönünde gidin' },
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
