import { campaignLabels } from '@farm/core/campaigns/campaign-labels';
import { GLOBAL_LIMITS } from '@farm/core/campaigns/campaign-limits';
import { MAX_MONTHLY_RATE_PCT } from '@farm/core/campaigns/schemas';

const { minAmount, maxAmount, minTermMonths, maxTermMonths } = GLOBAL_LIMITS;

const draft = { en: 'Draft', tr: 'Taslak' };
const scheduled = { en: 'Scheduled', tr: 'Zamanlanmış' };

export const campaignResourceMessages = {
  name: { en: 'Campaigns', tr: 'Kampanyalar' },
  action: { create: { en: 'New campaign', tr: 'Yeni kampanya' } },
  page: {
    create: { en: 'New campaign', tr: 'Yeni kampanya' },
    edit: { en: 'Edit campaign', tr: 'Kampanyayı düzenle' },
  },
};

export const campaignMessages = {
  ...campaignLabels,
  kind: { en: 'Kind', tr: 'Tür' },
  appOnly: {
    en: 'Only in the app ("Members\' privilege")',
    tr: 'Yalnızca uygulamada ("Üyelere özel")',
  },
  texts: { en: 'Texts', tr: 'Metinler' },
  title: { en: 'Title', tr: 'Başlık' },
  summary: { en: 'Summary', tr: 'Özet' },
  rate: { en: 'Rate', tr: 'Faiz' },
  rateHint: {
    en: 'Without a rate, the app shows no repayment estimate.',
    tr: 'Faiz girilmezse uygulama ödeme tahmini göstermez.',
  },
  discount: { en: '%{tier} discount', tr: '%{tier} indirimi' },
  discountEcho: { en: '%{points} points off', tr: '%{points} puan indirim' },
  limits: { en: 'Limits', tr: 'Sınırlar' },
  limitHint: { en: 'If blank: %{limit}', tr: 'Boşsa: %{limit}' },
  minAmount: { en: 'Lowest amount', tr: 'En düşük tutar' },
  maxAmount: { en: 'Highest amount', tr: 'En yüksek tutar' },
  minTermMonths: { en: 'Shortest term', tr: 'En kısa vade' },
  maxTermMonths: { en: 'Longest term', tr: 'En uzun vade' },
  months: { en: 'months', tr: 'ay' },
  dates: { en: 'Dates and publishing', tr: 'Tarihler ve yayın' },
  validFrom: { en: 'First day', tr: 'İlk gün' },
  validFromHint: {
    en: 'Until then it shows as "Coming soon".',
    tr: 'O güne kadar "Yakında" görünür.',
  },
  validTo: { en: 'Last day', tr: 'Son gün' },
  publishAt: { en: 'Publishing time', tr: 'Yayın zamanı' },
  publications: { draft, scheduled, published: { en: 'Published', tr: 'Yayında' } },
  draftHint: { en: 'Farmers do not see a draft.', tr: 'Çiftçiler taslağı görmez.' },
  noticeHint: {
    en: 'Every farmer gets one notification when it is first published.',
    tr: 'İlk yayınlandığında her çiftçiye bir bildirim gider.',
  },
  phase: { en: 'Status', tr: 'Durum' },
  phases: {
    draft,
    scheduled,
    comingSoon: campaignLabels.comingSoon,
    active: { en: 'Active', tr: 'Başvuruya açık' },
    ended: { en: 'Ended', tr: 'Sona erdi' },
  },
  preview: { en: 'Preview', tr: 'Önizleme' },
};

export const campaignErrorMessages = {
  campaignWasPublished: {
    en: 'A campaign that was published cannot be deleted. As a draft it stays hidden.',
    tr: 'Yayınlanmış kampanya silinemez. Taslak olarak gizli kalır.',
  },
  rateOutOfRange: {
    en: `Enter at most ${MAX_MONTHLY_RATE_PCT}% a month.`,
    tr: `Aylık en çok %${MAX_MONTHLY_RATE_PCT} girin.`,
  },
  amountOutOfRange: {
    en: `Enter ${minAmount.toLocaleString('en')} to ${maxAmount.toLocaleString('en')} TL.`,
    tr: `${minAmount.toLocaleString('tr')} ile ${maxAmount.toLocaleString('tr')} TL arasında girin.`,
  },
  termOutOfRange: {
    en: `Enter ${minTermMonths} to ${maxTermMonths} whole months.`,
    tr: `${minTermMonths} ile ${maxTermMonths} arasında tam ay girin.`,
  },
  maxBelowMin: { en: 'This is below the lower limit.', tr: 'Alt sınırdan küçük olamaz.' },
  endBeforeStart: { en: 'This is before the first day.', tr: 'İlk günden önce olamaz.' },
  discountAboveRate: { en: 'This is more than the rate.', tr: 'Faizden büyük olamaz.' },
  discountBelowLowerTier: {
    en: 'A lower tier gets more.',
    tr: 'Alt seviyenin indiriminden az olamaz.',
  },
  publishAfterEnd: { en: 'This is after the last day.', tr: 'Son günden sonra olamaz.' },
  publishInPast: { en: 'This time has passed.', tr: 'Bu zaman geçti.' },
};
