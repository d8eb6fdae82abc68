import type { MessageTree } from '../message-tree';

export const profileMessages = {
  welcome: { en: 'Welcome', tr: 'Hoş geldiniz' },
  nameQuestion: { en: 'What should we call you?', tr: 'Size nasıl hitap edelim?' },
  continue: { en: 'Continue', tr: 'Devam et' },
  name: { en: 'Your name', tr: 'Adınız' },
  editName: { en: 'Change name', tr: 'Adı değiştir' },
  phone: { en: 'Phone', tr: 'Telefon' },
  email: { en: 'E-mail', tr: 'E-posta' },
  language: { en: 'Language', tr: 'Dil' },
  signOut: { en: 'Sign out', tr: 'Çıkış yap' },
  confirmSignOut: { en: 'Yes, sign out', tr: 'Evet, çıkış yap' },
  signOutQuestion: { en: 'Sign out of this phone?', tr: 'Bu telefondan çıkış yapılsın mı?' },
  signOutMessage: {
    en: 'Your records stay in your account. You will need a connection to sign in again.',
    tr: 'Kayıtlarınız hesabınızda kalır. Yeniden giriş yapmak için internet gerekir.',
  },
} as const satisfies MessageTree;
