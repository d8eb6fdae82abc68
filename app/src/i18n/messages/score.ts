import { tierLabels } from '@farm/core/score/tier-labels';
import type { MessageTree } from '@farm/core/text/message-tree';

export const scoreMessages = {
  title: { en: 'Farmer score', tr: 'Çiftçi puanı' },
  tabs: {
    summary: { en: 'My points', tr: 'Puanım' },
    history: { en: 'History', tr: 'Geçmiş' },
  },
  tiers: tierLabels,
  pointUnit_one: { en: 'point', tr: 'puan' },
  pointUnit_other: { en: 'points', tr: 'puan' },
  currentTier: { en: '{{tier}} tier', tr: '{{tier}} seviye' },
  toNextTier_one: {
    en: '{{count}} more point to reach {{tier}}',
    tr: '{{tier}} seviyeye {{count}} puan kaldı',
  },
  toNextTier_other: {
    en: '{{count}} more points to reach {{tier}}',
    tr: '{{tier}} seviyeye {{count}} puan kaldı',
  },
  highestTier: { en: 'You are at the highest tier', tr: 'En üst seviyedesiniz' },
  unsentWork: {
    en: 'Work saved on this phone counts once it is sent.',
    tr: 'Telefonda bekleyen kayıtlar, gönderildikten sonra puanınıza yansır.',
  },
  benefits: {
    title: { en: 'Benefits', tr: 'Avantajlar' },
    unlocked: { en: 'Unlocked', tr: 'Kazanıldı' },
    locked: { en: 'At {{points}} points', tr: '{{points}} puanda açılır' },
    empty: {
      en: 'The bank has not announced any benefits yet. Your points are kept.',
      tr: 'Banka henüz avantaj duyurmadı. Puanlarınız birikmeye devam eder.',
    },
  },
  earning: {
    title: { en: 'How to earn points', tr: 'Nasıl puan kazanılır?' },
    note: {
      en: 'The score shows how much you use the app. Deleting a record takes its points back.',
      tr: 'Puan, uygulamayı ne kadar kullandığınızı gösterir. Silinen kaydın puanı geri alınır.',
    },
  },
  reasons: {
    applicationSubmitted: {
      action: { en: 'Submit an application', tr: 'Başvuru yapın' },
      limit: { en: 'For each application', tr: 'Her başvuru için' },
      awarded: { en: 'Application submitted', tr: 'Başvuru yapıldı' },
      reversed: { en: 'Application withdrawn', tr: 'Başvuru geri çekildi' },
    },
    fieldAdded: {
      action: { en: 'Add a field', tr: 'Tarla ekleyin' },
      limit: { en: 'Up to {{fieldCount}} fields', tr: 'En fazla {{fieldCount}} tarla' },
      awarded: { en: 'Field added', tr: 'Tarla eklendi' },
      reversed: { en: 'Field deleted', tr: 'Tarla silindi' },
    },
    zoneResolved: {
      action: { en: 'Resolve a red zone', tr: 'Kırmızı bölgedeki sorunu çözün' },
      limit: { en: 'Once for each zone', tr: 'Her bölge için bir kez' },
      awarded: { en: 'Red zone resolved', tr: 'Bölgedeki sorun çözüldü' },
      reversed: { en: 'Resolved zone deleted', tr: 'Sorunu çözülen bölge silindi' },
    },
    activityLogged: {
      action: { en: 'Log an activity', tr: 'İşlem kaydedin' },
      limit: { en: 'Up to {{activityCount}} a day', tr: 'Günde en fazla {{activityCount}} işlem' },
      awarded: { en: 'Activity logged', tr: 'İşlem kaydedildi' },
      reversed: { en: 'Activity deleted', tr: 'İşlem silindi' },
    },
    dailyOpen: {
      action: { en: 'Open the app', tr: 'Uygulamayı açın' },
      limit: { en: 'Once a day', tr: 'Günde bir kez' },
      awarded: { en: 'Daily visit', tr: 'Günlük giriş' },
      reversed: { en: 'Daily visit', tr: 'Günlük giriş' },
    },
  },
  history: {
    reversal: { en: 'Points taken back', tr: 'Puan geri alındı' },
    empty: {
      title: { en: 'No points yet', tr: 'Henüz puan yok' },
      message: {
        en: 'Add a field or log an activity to earn your first points.',
        tr: 'İlk puanınız için tarla ekleyin ya da işlem kaydedin.',
      },
    },
  },
} as const satisfies MessageTree;
