import type { MessageTree } from '@farm/core/text/message-tree';

export const irrigationMessages = {
  title: { en: 'Irrigation advice', tr: 'Sulama önerisi' },
  shortNow: { en: 'Water is short. Irrigate now.', tr: 'Su yetersiz. Şimdi sulayın.' },
  shortOn: { en: 'Water will run short on {{date}}', tr: '{{date}} günü su yetersiz kalacak' },
  enough: { en: 'Enough water through {{date}}', tr: 'Su en az {{date}} tarihine kadar yeterli' },
  percent: { en: '{{percent}}%', tr: '%{{percent}}' },
  waterLeft: { en: 'left in the root zone', tr: 'kök bölgesinde kalan su' },
  levels: {
    en: '{{remaining}} of {{capacity}} mm on {{date}}. The crop runs short below the dashed line ({{threshold}} mm).',
    tr: '{{date}}: {{remaining}} / {{capacity}} mm. Kesikli çizginin ({{threshold}} mm) altında bitki susuz kalır.',
  },
  amountTitle: { en: 'Water to give', tr: 'Verilecek su' },
  amountNote: {
    en: 'This much must reach the roots. Add what your system loses.',
    tr: 'Köke ulaşması gereken miktardır. Sulama sisteminizin kaybını ekleyin.',
  },
  log: { en: 'Log irrigation', tr: 'Sulamayı kaydet' },
  unsent: {
    en: 'Your irrigation is not sent yet. The advice will count it once it is.',
    tr: 'Sulama kaydınız henüz gönderilmedi. Gönderilince öneri güncellenecek.',
  },
  pending: {
    en: 'The advice for this field has not loaded yet.',
    tr: 'Bu tarlanın önerisi henüz yüklenmedi.',
  },
  incomplete: {
    en: 'Some weather or soil data could not be updated, so this may change.',
    tr: 'Bazı hava veya toprak verileri güncellenemedi. Sonuç değişebilir.',
  },
  basis: {
    title: { en: 'How this is worked out', tr: 'Neye göre hesaplandı?' },
    weather: {
      en: 'From {{date}} through today: {{rain}} mm of rain and {{et0}} mm of evapotranspiration. Later days follow the forecast.',
      tr: '{{date}} tarihinden beri, bugün dahil {{rain}} mm yağış, {{et0}} mm buharlaşma. Sonraki günler hava tahminine göre.',
    },
    irrigation: {
      en: '{{amount}} mm of logged irrigation, the last on {{date}}.',
      tr: 'Kayıtlı sulama {{amount}} mm, sonuncusu {{date}}.',
    },
    refill: {
      en: 'The irrigation on {{date}} has no amount of water, and counts as filling the root zone.',
      tr: '{{date}} tarihli sulamada su miktarı yok; kök bölgesini doldurduğu varsayıldı.',
    },
    noIrrigation: {
      en: 'No irrigation is logged this season.',
      tr: 'Bu sezon kayıtlı sulama yok.',
    },
    crop: {
      en: '{{crop}}: roots {{depth}} m deep, crop coefficient {{coefficient}}.',
      tr: '{{crop}}: kök derinliği {{depth}} m, bitki katsayısı {{coefficient}}.',
    },
    borrowed: {
      en: 'Some figures come from a similar crop: {{crops}}.',
      tr: 'Bazı değerler benzer üründen alındı: {{crops}}.',
    },
    soil: { en: 'Soil: {{texture}}.', tr: 'Toprak: {{texture}}.' },
    assumedSoil: {
      en: 'The soil is unknown, so loam is assumed.',
      tr: 'Toprak bilinmediği için tınlı varsayıldı.',
    },
    caution: {
      en: 'An estimate by the FAO-56 method. Check the soil before you irrigate.',
      tr: 'FAO-56 yöntemiyle bir tahmindir. Sulamadan önce toprağı kontrol edin.',
    },
  },
  reasons: {
    notIrrigated: {
      en: 'There is no irrigation advice, as this field is not marked as irrigated.',
      tr: 'Bu tarla sulu olarak kayıtlı olmadığı için sulama önerisi yok.',
    },
    rice: {
      en: 'There is no advice for rice: this method does not fit a flooded field.',
      tr: 'Çeltik için öneri yok: bu hesap su altındaki tavalara uymaz.',
    },
    noSpecificCrop: {
      en: 'Advice needs a specific crop. Choose one when you sow.',
      tr: 'Öneri için belirli bir ürün gerekir. Ekim yapınca ürünü seçin.',
    },
    betweenSeasons: {
      en: 'No crop is growing now. Advice starts with the next season.',
      tr: 'Şu anda ekili ürün yok. Öneri yeni sezonla başlar.',
    },
    growthFinished: {
      en: 'The usual growing period is over. Advice starts again with the next season.',
      tr: 'Olağan büyüme dönemi bitti. Öneri yeni sezonla yeniden başlar.',
    },
    weatherMissing: {
      en: 'There is no advice, as the weather of some days is missing.',
      tr: 'Bazı günlerin hava verisi eksik olduğu için öneri yok.',
    },
  },
} as const satisfies MessageTree;
