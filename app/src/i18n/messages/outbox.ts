import type { MessageTree } from '@farm/core/text/message-tree';

export const outboxMessages = {
  title: { en: 'Unsent work', tr: 'Gönderilmeyen kayıtlar' },
  waitingCount_one: {
    en: '{{count}} record waiting to be sent',
    tr: '{{count}} kayıt gönderilmeyi bekliyor',
  },
  waitingCount_other: {
    en: '{{count}} records waiting to be sent',
    tr: '{{count}} kayıt gönderilmeyi bekliyor',
  },
  refusedCount_one: {
    en: '{{count}} record could not be sent',
    tr: '{{count}} kayıt gönderilemedi',
  },
  refusedCount_other: {
    en: '{{count}} records could not be sent',
    tr: '{{count}} kayıt gönderilemedi',
  },
  explanation: {
    en: 'Waiting records are kept on this phone, and are sent when there is a connection.',
    tr: 'Bekleyen kayıtlar bu telefonda saklanır ve bağlantı olunca gönderilir.',
  },
  sendNow: { en: 'Send now', tr: 'Şimdi gönder' },
  stillWaiting: {
    en: 'Could not send everything yet. The app keeps trying.',
    tr: 'Henüz hepsi gönderilemedi. Uygulama denemeye devam edecek.',
  },
  empty: {
    title: { en: 'Nothing is waiting', tr: 'Bekleyen kayıt yok' },
    message: {
      en: 'What you save with no connection is listed here until it is sent.',
      tr: 'Bağlantı yokken kaydettikleriniz, gönderilene kadar burada görünür.',
    },
  },
  action: {
    saveActivity: { en: 'Activity', tr: 'İşlem' },
    deleteActivity: { en: 'Activity deletion', tr: 'Silinen işlem' },
    savePhoto: { en: 'Photo', tr: 'Fotoğraf' },
    deletePhoto: { en: 'Photo removal', tr: 'Kaldırılan fotoğraf' },
    visitZone: { en: 'Zone visited', tr: 'Bölgeye gidildi' },
    resolveZone: { en: 'Zone resolved', tr: 'Bölgedeki sorun çözüldü' },
  },
  waiting: { en: 'Waiting', tr: 'Bekliyor' },
  refused: { en: 'Not sent', tr: 'Gönderilemedi' },
  edit: { en: 'Edit', tr: 'Düzenle' },
  retry: { en: 'Send again', tr: 'Yeniden gönder' },
  discard: { en: 'Discard', tr: 'Sil' },
  discardDialog: {
    confirm: { en: 'Discard record', tr: 'Kaydı sil' },
    title: { en: 'Discard this record?', tr: 'Bu kayıt silinsin mi?' },
    message: {
      en: 'What was not sent is only on this phone, and cannot be brought back.',
      tr: 'Gönderilmeyen bilgiler yalnızca bu telefonda duruyor. Silerseniz geri gelmez.',
    },
  },
} as const satisfies MessageTree;
