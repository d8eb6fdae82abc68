import type { MessageTree } from '@farm/core/text/message-tree';

export const profileMessages = {
  welcome: { en: 'Welcome', tr: 'Hoş geldiniz' },
  nameQuestion: { en: 'What should we call you?', tr: 'Size nasıl hitap edelim?' },
  continue: { en: 'Continue', tr: 'Devam et' },
  name: { en: 'Your name', tr: 'Adınız' },
  edit: { en: 'Edit my details', tr: 'Bilgilerimi düzenle' },
  region: { en: 'Province or district', tr: 'İl veya ilçe' },
  noRegion: { en: 'No region chosen', tr: 'İl veya ilçe seçilmedi' },
  customer: {
    question: { en: 'Are you a customer of the bank?', tr: 'Bankanın müşterisi misiniz?' },
    hint: {
      en: 'You can use the app and apply for a loan either way.',
      tr: 'Müşteri olmasanız da uygulamayı kullanabilir ve krediye başvurabilirsiniz.',
    },
    yes: { en: 'Bank customer', tr: 'Banka müşterisi' },
    no: { en: 'Not a bank customer', tr: 'Banka müşterisi değil' },
  },
  applicationsDetail: { en: 'Status and decisions', tr: 'Durum ve sonuçlar' },
  contact: {
    phone: { en: 'Phone', tr: 'Telefon' },
    email: { en: 'E-mail', tr: 'E-posta' },
    current: { en: 'You now sign in with', tr: 'Şu anki giriş bilginiz' },
    new: { en: 'New phone or e-mail', tr: 'Yeni telefon veya e-posta' },
    explanation: {
      en: 'We will send a code to it. Once it is confirmed, your other phones will be signed out.',
      tr: 'Doğrulamak için bir kod göndereceğiz. Değişiklikten sonra diğer telefonlarınızdaki oturumlar kapanır.',
    },
    changed: { en: 'Your sign-in details have changed', tr: 'Giriş bilginiz değiştirildi' },
  },
  password: {
    set: { en: 'Set a password', tr: 'Şifre belirle' },
    change: { en: 'Change my password', tr: 'Şifremi değiştir' },
    saved: { en: 'Your password is saved', tr: 'Şifreniz kaydedildi' },
  },
  language: { en: 'Language', tr: 'Dil' },
  signOut: { en: 'Sign out', tr: 'Çıkış yap' },
  confirmSignOut: { en: 'Yes, sign out', tr: 'Evet, çıkış yap' },
  signOutQuestion: { en: 'Sign out of this phone?', tr: 'Bu telefondan çıkış yapılsın mı?' },
  signOutMessage: {
    en: 'Your records stay in your account. You will need a connection to sign in again.',
    tr: 'Kayıtlarınız hesabınızda kalır. Yeniden giriş yapmak için internet gerekir.',
  },
  signOutUnsent_one: {
    en: '{{count}} record has not been sent yet. It stays only on this phone, and is sent when you sign in here again.',
    tr: '{{count}} kayıt henüz gönderilmedi. Yalnızca bu telefonda duruyor; burada yeniden giriş yaptığınızda gönderilir.',
  },
  signOutUnsent_other: {
    en: '{{count}} records have not been sent yet. They stay only on this phone, and are sent when you sign in here again.',
    tr: '{{count}} kayıt henüz gönderilmedi. Yalnızca bu telefonda duruyor; burada yeniden giriş yaptığınızda gönderilir.',
  },
  signOutOthers: {
    title: { en: 'Sign out other phones', tr: 'Diğer telefonlardan çık' },
    question: { en: 'Sign out your other phones?', tr: 'Diğer telefonlardan çıkış yapılsın mı?' },
    message: {
      en: 'Only this phone stays signed in.',
      tr: 'Yalnızca bu telefondaki oturumunuz açık kalır.',
    },
    confirm: { en: 'Yes, sign them out', tr: 'Evet, oturumları kapat' },
    done: {
      en: 'Your other phones are signed out',
      tr: 'Diğer telefonlardaki oturumlar kapatıldı',
    },
  },
  download: {
    title: { en: 'Download my data', tr: 'Verilerimi indir' },
    detail: { en: 'Records and photos', tr: 'Kayıtlar ve fotoğraflar' },
    contents: { en: 'Everything in one ZIP file', tr: 'Hepsi tek bir ZIP dosyasında' },
    tables: {
      en: 'Your profile, fields, activities, red zones, applications, points and notifications, as tables that open in Excel',
      tr: 'Excel ile açılan tablolar: profil, tarlalar, işlemler, kırmızı bölgeler, başvurular, puanlar ve bildirimler',
    },
    photos: { en: 'All your photos', tr: 'Tüm fotoğraflarınız' },
    sizeHint: {
      en: 'With many photos the file is large, so Wi-Fi is best. When it is ready, you choose where to save or send it.',
      tr: 'Fotoğrafınız çoksa dosya büyük olur; Wi-Fi kullanmanızı öneririz. Dosya inince nereye kaydedeceğinizi veya göndereceğinizi seçersiniz.',
    },
    unsent: {
      en: 'Records that are still waiting to be sent will not be in the file.',
      tr: 'Gönderilmeyi bekleyen kayıtlar dosyada yer almaz.',
    },
    start: { en: 'Download', tr: 'İndir' },
    progress: {
      en: '{{sizeMb}} MB so far. Keep this screen open.',
      tr: '{{sizeMb}} MB indi. Bu ekranı açık tutun.',
    },
    failed: {
      en: 'The download did not finish. Check your connection and free space, or try again later.',
      tr: 'İndirme tamamlanamadı. Bağlantınızı ve boş alanı kontrol edin ya da daha sonra tekrar deneyin.',
    },
    fileName: { en: 'my-data.zip', tr: 'verilerim.zip' },
  },
  deletion: {
    title: { en: 'Delete my account', tr: 'Hesabımı sil' },
    detail: { en: 'Cannot be undone', tr: 'Geri alınamaz' },
    loanWarning: {
      en: 'A loan that you have signed stays with the bank, and must still be repaid. The bank also keeps the loan files that the law requires.',
      tr: 'İmzaladığınız kredi bankada kalır ve borcunuz devam eder. Banka, yasanın gerektirdiği kredi dosyalarını da saklar.',
    },
    contents: { en: 'What is deleted', tr: 'Neler silinir?' },
    fields: {
      en: 'Your fields, activities and photos',
      tr: 'Tarlalarınız, işlemleriniz ve fotoğraflarınız',
    },
    applications: {
      en: 'Your profile, points and applications, including those under review',
      tr: 'Profiliniz, puanlarınız ve incelemedekiler dahil başvurularınız',
    },
    unsentWork: {
      en: 'Drafts and unsent records on this phone',
      tr: 'Bu telefondaki taslaklar ve gönderilmeyen kayıtlar',
    },
    downloadFirst: { en: 'Download my data first', tr: 'Önce verilerimi indir' },
    question: { en: 'Delete your account for good?', tr: 'Hesabınız kalıcı olarak silinsin mi?' },
    message: { en: 'Your records cannot be brought back.', tr: 'Kayıtlarınız geri getirilemez.' },
    confirm: { en: 'Yes, delete my account', tr: 'Evet, hesabımı sil' },
  },
  errors: {
    unknownRegion: { en: 'Choose a region from the list', tr: 'Listeden bir il veya ilçe seçin' },
  },
} as const satisfies MessageTree;
