import type { MessageTree } from '@farm/core/text/message-tree';
import { productName } from '@farm/core/text/product-name';

export const uiMessages = {
  appName: productName,
  back: { en: 'Back', tr: 'Geri' },
  cancel: { en: 'Cancel', tr: 'Vazgeç' },
  save: { en: 'Save', tr: 'Kaydet' },
  delete: { en: 'Delete', tr: 'Sil' },
  yes: { en: 'Yes', tr: 'Evet' },
  no: { en: 'No', tr: 'Hayır' },
  retry: { en: 'Try again', tr: 'Tekrar dene' },
  refresh: { en: 'Refresh', tr: 'Yenile' },
  loading: { en: 'Loading', tr: 'Yükleniyor' },
  choose: { en: 'Choose', tr: 'Seçin' },
  clear: { en: 'Clear', tr: 'Temizle' },
  search: { en: 'Search', tr: 'Ara' },
  showOlder: { en: 'Show older', tr: 'Daha eskileri göster' },
  noMatches: {
    en: 'Nothing found. Check the spelling.',
    tr: 'Sonuç bulunamadı. Yazımı kontrol edin.',
  },
  moreFields: { en: 'and {{count}} more fields', tr: 've {{count}} tarla daha' },
  showPassword: { en: 'Show characters', tr: 'Karakterleri göster' },
  hidePassword: { en: 'Hide characters', tr: 'Karakterleri gizle' },
  tabs: {
    fields: { en: 'Fields', tr: 'Tarlalar' },
    campaigns: { en: 'Campaigns', tr: 'Kampanyalar' },
    score: { en: 'Score', tr: 'Puan' },
    notifications: { en: 'Notifications', tr: 'Bildirimler' },
    profile: { en: 'Profile', tr: 'Profil' },
  },
  offline: {
    title: { en: 'No connection', tr: 'Bağlantı yok' },
    staleData: {
      en: 'You are offline.',
      tr: 'İnternet yok.',
    },
    blocked: {
      en: 'You are offline. Connect to continue.',
      tr: 'Devam etmek için internet gerekli.',
    },
    queued: {
      en: 'You are offline. You can still save.',
      tr: 'İnternet yok. Yine de kaydedebilirsiniz.',
    },
    noData: {
      en: 'This will load when your connection returns.',
      tr: 'Bağlantınız geldiğinde yüklenecek.',
    },
  },
  loadFailed: { en: 'Could not load', tr: 'Yüklenemedi' },
  refreshFailed: {
    en: 'Could not refresh. Last updated {{time}}',
    tr: 'Yenilenemedi. Son güncelleme: {{time}}',
  },
  lastUpdated: { en: 'Last updated {{time}}', tr: 'Son güncelleme: {{time}}' },
  storageFailed: {
    title: { en: 'Could not open your records', tr: 'Kayıtlarınız açılamadı' },
    message: {
      en: 'Free some space on your phone, then close the app and open it again.',
      tr: 'Telefonunuzda yer açın, sonra uygulamayı kapatıp yeniden açın.',
    },
  },
  discard: {
    title: { en: 'Discard your changes?', tr: 'Değişiklikler silinsin mi?' },
    message: {
      en: 'What you entered here has not been saved.',
      tr: 'Buraya girdikleriniz henüz kaydedilmedi.',
    },
    confirm: { en: 'Discard', tr: 'Kaydetmeden çık' },
    cancel: { en: 'Keep editing', tr: 'Düzenlemeye devam et' },
  },
  errors: {
    required: { en: 'Fill this in', tr: 'Burayı doldurun' },
    required_choice: { en: 'Choose one', tr: 'Birini seçin' },
    tooLong: { en: 'This is too long. Shorten it.', tr: 'Çok uzun. Lütfen kısaltın.' },
    invalidCharacter: {
      en: 'This has a character that cannot be saved. Type it again.',
      tr: 'Kaydedilemeyen bir karakter var. Yeniden yazın.',
    },
    invalidDate: { en: 'Choose a valid date', tr: 'Geçerli bir tarih seçin' },
    invalidInput: {
      en: 'Something you entered is not valid. Check it and try again.',
      tr: 'Girdiğiniz bilgilerden biri geçersiz. Kontrol edip tekrar deneyin.',
    },
    unauthenticated: {
      en: 'You were signed out. Sign in again.',
      tr: 'Oturumunuz kapandı. Yeniden giriş yapın.',
    },
    recentSignInRequired: {
      en: 'For your security, sign in again first.',
      tr: 'Güvenliğiniz için önce yeniden giriş yapın.',
    },
    notFound: {
      en: 'This record was not found. It may have been deleted.',
      tr: 'Bu kayıt bulunamadı. Silinmiş olabilir.',
    },
    bodyTooLarge: { en: 'This is too large to send.', tr: 'Gönderilemeyecek kadar büyük.' },
    unsupportedMediaType: {
      en: 'This kind of file is not supported.',
      tr: 'Bu dosya türü desteklenmiyor.',
    },
    rateLimited: {
      en: 'Too many tries. Wait a little and try again.',
      tr: 'Çok fazla deneme yapıldı. Biraz bekleyip tekrar deneyin.',
    },
    internalError: {
      en: 'Something went wrong on our side. Try again.',
      tr: 'Bizden kaynaklanan bir sorun oluştu. Tekrar deneyin.',
    },
    serviceUnavailable: {
      en: 'The service is unavailable right now. Try again shortly.',
      tr: 'Şu anda hizmet verilemiyor. Biraz sonra tekrar deneyin.',
    },
    serverUnreachable: {
      en: 'Could not reach the server. Check your connection and try again.',
      tr: 'Sunucuya ulaşılamadı. Bağlantınızı kontrol edip tekrar deneyin.',
    },
    unexpected: { en: 'Something went wrong. Try again.', tr: 'Bir sorun oluştu. Tekrar deneyin.' },
  },
} as const satisfies MessageTree;
