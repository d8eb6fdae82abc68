import type { Message } from '../../text/message-tree';

export const verdictLabels = {
  seen: { en: 'Seen', tr: 'Görüldü' },
  notSeen: { en: 'Not seen', tr: 'Görülmedi' },
  cannotTell: { en: 'Cannot tell', tr: 'Anlaşılamıyor' },
} as const satisfies Record<string, Message>;

/** Frozen records store these keys, so a key is never renamed or removed. */
export const REASONS = {
  growthFits: {
    verdict: 'seen',
    sentence: {
      en: 'The field turned green and stayed green at the time expected for this crop and sowing date.',
      tr: 'Tarla, bu ürün ve ekim tarihi için beklenen dönemde yeşerdi ve yeşil kaldı.',
    },
  },
  inLeafAllSummer: {
    verdict: 'seen',
    sentence: {
      en: 'The field was in leaf all summer, as is expected of this crop.',
      tr: 'Tarla, bu üründen beklendiği gibi yaz boyunca yeşil kaldı.',
    },
  },
  bareThenGreen: {
    verdict: 'seen',
    sentence: {
      en: 'The field was bare around this date and turned green afterwards.',
      tr: 'Tarla bu tarihlerde çıplaktı ve ardından yeşerdi.',
    },
  },
  inHarvestWindow: {
    verdict: 'seen',
    sentence: {
      en: 'This date falls in the harvest period that the images show.',
      tr: 'Bu tarih, görüntülerin gösterdiği hasat aralığının içinde.',
    },
  },
  stayedBare: {
    verdict: 'notSeen',
    sentence: {
      en: 'The field stayed bare in the weeks when this crop should be green.',
      tr: 'Bu ürünün yeşil olması gereken haftalarda tarla çıplak kaldı.',
    },
  },
  grewEarlier: {
    verdict: 'notSeen',
    sentence: {
      en: 'The field was already green on the sowing date and faded when this crop should be growing.',
      tr: 'Tarla ekim tarihinde zaten yeşildi ve bu ürünün büyümesi gereken dönemde yeşilliğini yitirdi.',
    },
  },
  grewLater: {
    verdict: 'notSeen',
    sentence: {
      en: 'The field turned green in summer, when this crop should be ripening.',
      tr: 'Tarla, bu ürünün olgunlaşması gereken yaz aylarında yeşerdi.',
    },
  },
  greenThroughSowing: {
    verdict: 'notSeen',
    sentence: {
      en: 'The field was fully green at the sowing date and stayed so for another month.',
      tr: 'Tarla ekim tarihinde tümüyle yeşildi ve bir ay daha öyle kaldı.',
    },
  },
  greenAfterHarvest: {
    verdict: 'notSeen',
    sentence: {
      en: 'The field stayed green for at least a month after this date.',
      tr: 'Tarla bu tarihten sonra en az bir ay daha yeşil kaldı.',
    },
  },
  noSpecificCrop: {
    verdict: 'cannotTell',
    sentence: {
      en: 'Fallow land and unnamed crops are not checked by satellite.',
      tr: 'Nadas ve adı belirtilmeyen ürünler uyduyla kontrol edilmez.',
    },
  },
  fieldTooSmall: {
    verdict: 'cannotTell',
    sentence: {
      en: 'The field is too small for the satellite to judge.',
      tr: 'Tarla, uydunun değerlendiremeyeceği kadar küçük.',
    },
  },
  tooFewImages: {
    verdict: 'cannotTell',
    sentence: {
      en: 'There are too few clear images of the weeks that matter.',
      tr: 'Belirleyici haftalara ait yeterli bulutsuz görüntü yok.',
    },
  },
  seasonTooYoung: {
    verdict: 'cannotTell',
    sentence: {
      en: 'It is too early in the season to tell.',
      tr: 'Bir şey söylemek için sezon henüz yeterince ilerlemedi.',
    },
  },
  seasonTooShort: {
    verdict: 'cannotTell',
    sentence: {
      en: 'The season ended before the crop could show clearly.',
      tr: 'Sezon, ürün belirgin biçimde görünmeden sona erdi.',
    },
  },
  noSowingDate: {
    verdict: 'cannotTell',
    sentence: {
      en: 'No sowing date was given to compare the images with.',
      tr: 'Görüntülerle karşılaştırılacak bir ekim tarihi girilmemiş.',
    },
  },
  twoCrops: {
    verdict: 'cannotTell',
    sentence: {
      en: 'The field turned green twice, and the images do not show which was this crop.',
      tr: 'Tarla iki kez yeşerdi ve hangisinin bu ürün olduğu görüntülerden anlaşılmıyor.',
    },
  },
  unclearGrowth: {
    verdict: 'cannotTell',
    sentence: {
      en: 'The growth in the images neither confirms this crop nor rules it out.',
      tr: 'Görüntülerdeki gelişim bu ürünü ne doğruluyor ne de dışlıyor.',
    },
  },
  unclearDate: {
    verdict: 'cannotTell',
    sentence: {
      en: 'The images neither confirm this date nor rule it out.',
      tr: 'Görüntüler bu tarihi ne doğruluyor ne de dışlıyor.',
    },
  },
  tooRecent: {
    verdict: 'cannotTell',
    sentence: {
      en: 'It is too soon after this date for the images to show it.',
      tr: 'Görüntülere yansıması için bu tarihin üzerinden yeterli süre geçmedi.',
    },
  },
  plantingDoesNotShow: {
    verdict: 'cannotTell',
    sentence: {
      en: 'The planting of this crop does not show from a satellite.',
      tr: 'Bu ürünün ekimi veya dikimi uydudan görünmez.',
    },
  },
  harvestDoesNotShow: {
    verdict: 'cannotTell',
    sentence: {
      en: 'This crop stays green or soon regrows, so its harvest does not show from a satellite.',
      tr: 'Bu ürün yeşil kaldığı veya hızla yeniden sürdüğü için hasadı uydudan görünmez.',
    },
  },
} as const satisfies Record<string, { verdict: keyof typeof verdictLabels; sentence: Message }>;

export type Reason = keyof typeof REASONS;
