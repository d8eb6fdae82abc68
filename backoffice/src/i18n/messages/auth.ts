export const authMessages = {
  signInTitle: { en: 'Staff sign-in', tr: 'Personel girişi' },
  signIn: { en: 'Sign in', tr: 'Giriş yap' },
  email: { en: 'E-mail', tr: 'E-posta' },
  password: { en: 'Password', tr: 'Şifre' },
  code: { en: 'Authenticator code', tr: 'Doğrulama kodu' },
  codeHint: {
    en: 'The 6 digits in your authenticator app',
    tr: 'Doğrulama uygulamanızdaki 6 haneli kod',
  },
  lostAccess: {
    en: 'Lost your password or your phone? Ask an admin to invite you again.',
    tr: 'Şifrenizi unuttuysanız veya telefonunuzu kaybettiyseniz bir yöneticiden yeni davet isteyin.',
  },
  draftKept: {
    en: 'Your session has ended. Sign in with the same account in this tab to continue with what you entered.',
    tr: 'Oturumunuz sona erdi. Girdiğiniz bilgilerle devam etmek için bu sekmede aynı hesapla giriş yapın.',
  },
  invitationTitle: { en: 'Set up your account', tr: 'Hesabınızı kurun' },
  scanStep: {
    en: '1. Scan this with your authenticator app',
    tr: '1. Karekodu doğrulama uygulamanızla okutun',
  },
  qrCode: { en: 'QR code for the authenticator app', tr: 'Doğrulama uygulaması için karekod' },
  secretHint: {
    en: 'If you cannot scan it, type this key into the app:',
    tr: 'Okutamıyorsanız bu anahtarı uygulamaya yazın:',
  },
  passwordStep: {
    en: '2. Choose a password and enter the code',
    tr: '2. Şifrenizi belirleyip kodu girin',
  },
  passwordHint: { en: 'At least %{minLength} characters', tr: 'En az %{minLength} karakter' },
  finishSetup: { en: 'Finish and sign in', tr: 'Tamamla ve giriş yap' },
};
