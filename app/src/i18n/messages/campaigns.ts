import { campaignLabels } from '@farm/core/campaigns/campaign-labels';

import type { MessageTree } from '@farm/core/text/message-tree';

export const campaignMessages = {
  ...campaignLabels,
  detailTitle: { en: 'Campaign', tr: 'Kampanya' },
  months: { en: '{{months}} months', tr: '{{months}} ay' },
  ownTier: { en: '{{tier}} (your tier)', tr: '{{tier}} (seviyeniz)' },
  unavailable: { en: 'Campaigns unavailable', tr: 'Kampanyalara ulaşılamıyor' },
  empty: {
    title: { en: 'No campaigns right now', tr: 'Şu anda kampanya yok' },
    message: {
      en: 'You will get a notification when the bank announces one.',
      tr: 'Banka yeni bir kampanya duyurduğunda size bildirim gelecek.',
    },
  },
  ended: { en: 'This campaign has ended', tr: 'Bu kampanya sona erdi' },
  seeCurrent: { en: 'See current campaigns', tr: 'Güncel kampanyaları gör' },
} as const satisfies MessageTree;
