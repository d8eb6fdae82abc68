import { MAX_PRICE_PER_KG } from '@farm/core/prices/schemas';

export const priceResourceMessages = {
  name: { en: 'Prices', tr: 'Fiyatlar' },
  action: { create: { en: 'New price', tr: 'Yeni fiyat' } },
  page: {
    create: { en: 'New price', tr: 'Yeni fiyat' },
    edit: { en: 'Correct price', tr: 'Fiyatı düzelt' },
  },
};

export const priceMessages = {
  search: { en: 'Market or grade', tr: 'Borsa veya sınıf' },
  crop: { en: 'Crop', tr: 'Ürün' },
  market: { en: 'Market', tr: 'Borsa' },
  grade: { en: 'Grade', tr: 'Sınıf' },
  gradeHint: { en: 'Optional', tr: 'İsteğe bağlı' },
  date: { en: 'Date', tr: 'Tarih' },
  pricePerKg: { en: 'Price per kg', tr: 'Kilo fiyatı' },
  addToSeries: { en: 'Add a day', tr: 'Gün ekle' },
};

export const priceErrorMessages = {
  duplicatePrice: {
    en: 'This crop already has a price for that market, grade and day. Correct that one instead.',
    tr: 'Bu ürünün o borsa, sınıf ve gün için fiyatı zaten var. O kaydı düzeltin.',
  },
  futureDate: { en: 'Choose today or an earlier day.', tr: 'Bugünü veya önceki bir günü seçin.' },
  priceOutOfRange: {
    en: `Enter a price above 0 and up to ${MAX_PRICE_PER_KG.toLocaleString('en')} TL.`,
    tr: `0’dan büyük, en çok ${MAX_PRICE_PER_KG.toLocaleString('tr')} TL girin.`,
  },
};
