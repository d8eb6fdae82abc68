import { CODE_LENGTH, MIN_PASSWORD_LENGTH } from '@farm/core/auth/schemas';

import type { MessageTree } from '@farm/core/text/message-tree';

export const authMessages = {
  headline: { en: 'See your fields from space', tr: 'Tarlanızı uydudan izleyin' },
  introduction: {
    en: 'Free for every producer. Sign in or sign up with a one-time code.',
    tr: 'Her üreticiye ücretsiz. Tek kullanımlık kodla giriş yapın veya kaydolun.',
  },
  contact: { en: 'Phone or e-mail', tr: 'Telefon veya e-posta' },
  sendCode: { en: 'Send code', tr: 'Kod gönder' },
  usePassword: { en: 'Sign in with a password', tr: 'Şifreyle giriş yap' },
  signIn: { en: 'Sign in', tr: 'Giriş yap' },
  password: { en: 'Password', tr: 'Şifre' },
  forgotPassword: { en: 'I forgot my password', tr: 'Şifremi unuttum' },
  codeTitle: { en: 'Enter the code', tr: 'Kodu girin' },
  resetTitle: { en: 'Reset your password', tr: 'Şifrenizi yenileyin' },
  codeSentTo: {
    en: `We sent a ${CODE_LENGTH}-digit code to`,
    tr: `${CODE_LENGTH} haneli kodunuzu gönderdik:`,
  },
  code: { en: 'Code', tr: 'Kod' },
  resendCode: { en: 'Send a new code', tr: 'Yeni kod gönder' },
  codeResent: { en: 'A new code is on its way', tr: 'Yeni kod gönderildi' },
  addPassword: { en: 'Set a password (optional)', tr: 'Şifre belirle (isteğe bağlı)' },
  skipPassword: { en: 'Do not set a password', tr: 'Şifresiz devam et' },
  newPassword: { en: 'New password', tr: 'Yeni şifre' },
  newPasswordHint: {
    en: `At least ${MIN_PASSWORD_LENGTH} characters. Your other phones will be signed out.`,
    tr: `En az ${MIN_PASSWORD_LENGTH} karakter. Diğer telefonlarınızdaki oturumlar kapanır.`,
  },
  accountDeleted: { en: 'Your account has been deleted.', tr: 'Hesabınız silindi.' },
  reauthentication: {
    title: { en: 'Confirm it is you', tr: 'Kimliğinizi doğrulayın' },
    byPassword: {
      en: 'For your security, enter your current password to continue.',
      tr: 'Güvenliğiniz için devam etmeden önce mevcut şifrenizi girin.',
    },
    byCode: {
      en: 'For your security, we will first send a code to',
      tr: 'Güvenliğiniz için önce size bir kod göndereceğiz:',
    },
    useCode: { en: 'Send me a code instead', tr: 'Şifre yerine kod gönder' },
    confirm: { en: 'Confirm', tr: 'Doğrula' },
  },
  errors: {
    invalidContact: {
      en: 'Enter a mobile number (05XX XXX XX XX) or an e-mail address',
      tr: 'Cep telefonu numarası (05XX XXX XX XX) veya e-posta adresi girin',
    },
    malformedCode: {
      en: `Enter the ${CODE_LENGTH} digits of the code`,
      tr: `${CODE_LENGTH} haneli kodu girin`,
    },
    passwordTooShort: {
      en: `Use at least ${MIN_PASSWORD_LENGTH} characters`,
      tr: `En az ${MIN_PASSWORD_LENGTH} karakter kullanın`,
    },
    invalidCode: {
      en: 'That code is wrong. Check it and try again.',
      tr: 'Kod hatalı. Kontrol edip tekrar deneyin.',
    },
    expiredCode: {
      en: 'That code has expired. Ask for a new one.',
      tr: 'Kodun süresi doldu. Yeni kod isteyin.',
    },
    tooManyCodeAttempts: {
      en: 'Too many wrong tries. Ask for a new code.',
      tr: 'Çok fazla hatalı deneme yapıldı. Yeni kod isteyin.',
    },
    tooManyCodes: {
      en: 'You have asked for too many codes. Try again in an hour.',
      tr: 'Çok fazla kod istediniz. Bir saat sonra tekrar deneyin.',
    },
    invalidCredentials: {
      en: 'The phone, e-mail or password is wrong. Try again, or sign in with a code.',
      tr: 'Telefon, e-posta veya şifre hatalı. Tekrar deneyin ya da kodla giriş yapın.',
    },
    wrongPassword: {
      en: 'That password is wrong. Try again, or ask for a code.',
      tr: 'Şifre hatalı. Tekrar deneyin ya da kod isteyin.',
    },
    contactUnchanged: {
      en: 'You already sign in with this one',
      tr: 'Zaten bununla giriş yapıyorsunuz',
    },
    contactInUse: {
      en: 'Another account uses this phone or e-mail. Go back and enter a different one.',
      tr: 'Bu telefon veya e-posta başka bir hesapta kullanılıyor. Geri dönüp başka birini girin.',
    },
    smsCountryUnsupported: {
      en: 'We cannot send a text message to that country. Use your e-mail address.',
      tr: 'Bu ülkeye SMS gönderemiyoruz. E-posta adresinizi kullanın.',
    },
    codeDeliveryFailed: {
      en: 'We could not send the code. Try again shortly.',
      tr: 'Kod gönderilemedi. Biraz sonra tekrar deneyin.',
    },
  },
} as const satisfies MessageTree;
