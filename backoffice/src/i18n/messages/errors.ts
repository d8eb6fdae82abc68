import { MIN_STAFF_PASSWORD_LENGTH } from '@farm/core/staff/schemas';

/** Keyed by the API's problem codes and by the message codes of the zod schemas. */
export const errorMessages = {
  unexpected: { en: 'Something went wrong. Try again.', tr: 'Bir sorun oluştu. Yeniden deneyin.' },
  serverUnreachable: {
    en: 'The server did not answer. Check the connection and try again.',
    tr: 'Sunucudan yanıt gelmedi. Bağlantıyı kontrol edip yeniden deneyin.',
  },
  invalidInput: {
    en: 'A value is not valid. Check what you entered.',
    tr: 'Geçersiz bir değer var. Yazdıklarınızı kontrol edin.',
  },
  unauthenticated: {
    en: 'Your session has ended. Sign in again.',
    tr: 'Oturumunuz sona erdi. Yeniden giriş yapın.',
  },
  forbidden: { en: 'Your role does not allow this.', tr: 'Rolünüz bu işleme yetkili değil.' },
  notFound: { en: 'This record no longer exists.', tr: 'Bu kayıt artık yok.' },
  bodyTooLarge: {
    en: 'This is too large to save. Shorten it.',
    tr: 'İçerik kaydedilemeyecek kadar büyük. Kısaltın.',
  },
  unsupportedMediaType: { en: 'This format is not accepted.', tr: 'Bu biçim kabul edilmiyor.' },
  rateLimited: {
    en: 'Too many attempts. Try again later.',
    tr: 'Çok fazla deneme yapıldı. Daha sonra yeniden deneyin.',
  },
  internalError: {
    en: 'The server failed. Try again.',
    tr: 'Sunucuda hata oluştu. Yeniden deneyin.',
  },
  serviceUnavailable: {
    en: 'The service is unavailable. Try again shortly.',
    tr: 'Hizmet şu an kullanılamıyor. Birazdan yeniden deneyin.',
  },

  invalidCredentials: {
    en: 'The e-mail, password or code is wrong. A code works once: wait for the next one.',
    tr: 'E-posta, şifre veya kod yanlış. Her kod bir kez geçerlidir; yeni kodu bekleyin.',
  },
  invalidCode: {
    en: 'The code is wrong. Enter the one that the app shows now.',
    tr: 'Kod yanlış. Uygulamada şu an görünen kodu girin.',
  },
  invalidInvitation: {
    en: 'This invitation was already used or has expired. Sign in, or ask an admin for a new one.',
    tr: 'Bu davet kullanılmış veya süresi dolmuş. Giriş yapın ya da bir yöneticiden yeni davet isteyin.',
  },
  staffEmailTaken: {
    en: 'This address already has an account. Use “Invite again” in the list.',
    tr: 'Bu adresin hesabı zaten var. Listeden “Yeniden davet et”i seçin.',
  },
  lastAdmin: {
    en: 'This is the only admin. Make someone else an admin first.',
    tr: 'Başka yönetici yok. Önce birini daha yönetici yapın.',
  },
  statusMoveNotAllowed: {
    en: 'Another decision on this application was saved first, so this one was not. The history below shows its status now.',
    tr: 'Bu başvuruya daha önce başka bir karar işlendiği için bu karar kaydedilmedi. Güncel durumu aşağıdaki geçmişte görebilirsiniz.',
  },

  required: { en: 'Required', tr: 'Bu alan zorunlu' },
  tooLong: { en: 'Too long', tr: 'Çok uzun' },
  invalidCharacter: {
    en: 'Contains a character that cannot be saved',
    tr: 'Kaydedilemeyen bir karakter içeriyor',
  },
  invalidDate: { en: 'Enter a valid date', tr: 'Geçerli bir tarih girin' },
  invalidNumber: { en: 'Enter a number', tr: 'Bir sayı girin' },
  ambiguousNumber: {
    en: 'Write it without thousands separators',
    tr: 'Binlik ayırıcı kullanmadan yazın',
  },
  negativeAmount: { en: 'Cannot be negative', tr: 'Eksi olamaz' },
  amountTooLarge: { en: 'Too large', tr: 'Tutar çok büyük' },
  fractionOfKurus: { en: 'At most two decimals', tr: 'En çok iki ondalık basamak yazın' },
  invalidEmail: { en: 'Enter a valid e-mail address', tr: 'Geçerli bir e-posta adresi girin' },
  malformedCode: { en: 'The code has 6 digits', tr: 'Kod 6 haneli olmalı' },
  passwordTooShort: {
    en: `Use at least ${MIN_STAFF_PASSWORD_LENGTH} characters`,
    tr: `En az ${MIN_STAFF_PASSWORD_LENGTH} karakter kullanın`,
  },
};
