export const editingMessages = {
  inLanguage: {
    tr: { en: '%{label} in Turkish', tr: '%{label} (Türkçe)' },
    en: { en: '%{label} in English', tr: '%{label} (İngilizce)' },
  },
  deleteTitle: { en: 'Delete this record?', tr: 'Bu kayıt silinsin mi?' },
  deleteWarning: { en: 'This cannot be undone.', tr: 'Bu işlem geri alınamaz.' },
  leaveTitle: { en: 'Leave without saving?', tr: 'Kaydetmeden çıkılsın mı?' },
  leaveWarning: { en: 'What you entered will be lost.', tr: 'Girdiğiniz bilgiler kaybolur.' },
  leave: { en: 'Leave', tr: 'Çık' },
  stay: { en: 'Stay', tr: 'Sayfada kal' },
  changedWhileSignedOut: {
    en: 'Another editor changed this record in the meantime. It now shows their changes together with yours: check it before you save.',
    tr: 'Bu arada başka bir editör bu kaydı değiştirdi. Onun değişiklikleri sizinkilerle birlikte gösteriliyor; kaydetmeden önce kontrol edin.',
  },
  saved: { en: 'Saved', tr: 'Kaydedildi' },
  deleted: { en: 'Deleted', tr: 'Silindi' },
};

export const editingErrorMessages = {
  editConflict: {
    en: 'Not saved: another editor has changed this. Press Refresh at the top to load their changes; what you typed stays.',
    tr: 'Kaydedilmedi: başka bir editör bu kaydı değiştirdi. Değişiklikleri almak için üstteki Yenile’ye basın; yazdıklarınız korunur.',
  },
  tooManyDecimals: { en: 'Use fewer decimals.', tr: 'Daha az ondalık basamak girin.' },
};
