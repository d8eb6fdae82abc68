import { productName } from '@farm/core/text/product-name';

export const uiMessages = {
  productName,
  backOffice: { en: 'Back office', tr: 'Yönetim paneli' },
  cancel: { en: 'Cancel', tr: 'Vazgeç' },
  close: { en: 'Close', tr: 'Kapat' },
  retry: { en: 'Try again', tr: 'Yeniden dene' },
  loading: { en: 'Loading', tr: 'Yükleniyor' },
  yes: { en: 'Yes', tr: 'Evet' },
  no: { en: 'No', tr: 'Hayır' },
  page: { en: 'Page %{pageNumber}', tr: 'Sayfa %{pageNumber}' },
  previousPage: { en: 'Previous page', tr: 'Önceki sayfa' },
  nextPage: { en: 'Next page', tr: 'Sonraki sayfa' },
  all: { en: 'All', tr: 'Tümü' },
  languages: { tr: { en: 'Turkish', tr: 'Türkçe' }, en: { en: 'English', tr: 'İngilizce' } },
  fromDate: { en: 'From', tr: 'İlk gün' },
  toDate: { en: 'To', tr: 'Son gün' },
  notFound: {
    title: { en: 'Page not found', tr: 'Sayfa bulunamadı' },
    hint: {
      en: 'The address may be mistyped, or the link out of date.',
      tr: 'Adres yanlış yazılmış veya bağlantı eskimiş olabilir.',
    },
  },
  accessDenied: {
    title: { en: 'Access denied', tr: 'Yetkiniz yok' },
    hint: {
      en: 'Your role may not open this page. If you need it, ask an admin.',
      tr: 'Rolünüz bu sayfayı açmaya yetkili değil. Gerekiyorsa bir yöneticiye başvurun.',
    },
  },
  goToStart: { en: 'Go to the start page', tr: 'Ana sayfaya git' },
};
