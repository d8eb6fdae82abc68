import { activityLabels } from '@farm/core/activities/activity-labels';
import type { MessageTree } from '@farm/core/text/message-tree';

export const activityMessages = {
  add: { en: 'Add activity', tr: 'İşlem ekle' },
  newTitle: { en: 'New activity', tr: 'Yeni işlem' },
  editTitle: { en: 'Edit activity', tr: 'İşlemi düzenle' },
  saved: { en: 'Activity saved', tr: 'İşlem kaydedildi' },
  ...activityLabels,
  empty: {
    title: { en: 'No activities yet', tr: 'Henüz işlem yok' },
    message: {
      en: 'Note each sowing, irrigation and harvest here, even with no signal.',
      tr: 'Ekimi, sulamayı ve hasadı buraya yazın. Telefon çekmese de olur.',
    },
  },
  unsentOnly: {
    en: 'Earlier activities have not loaded yet.',
    tr: 'Önceki işlemler henüz yüklenmedi.',
  },
  status: {
    local: { en: 'Saved on this phone', tr: 'Bu telefonda kayıtlı' },
    synced: { en: 'Synced', tr: 'Gönderildi' },
    refused: { en: 'Not sent. See why', tr: 'Gönderilemedi. Nedenine bakın' },
    photoWaiting: { en: 'Photo waiting', tr: 'Fotoğraf bekliyor' },
    photoRefused: { en: 'Photo not sent. See why', tr: 'Fotoğraf gönderilemedi' },
    syncedWithPhoto: { en: 'Synced with its photo', tr: 'Fotoğrafıyla gönderildi' },
  },
  form: {
    type: { en: 'What was done?', tr: 'Ne yapıldı?' },
    date: { en: 'Date', tr: 'Tarih' },
    qty: { en: 'Quantity', tr: 'Miktar' },
    unit: { en: 'Unit', tr: 'Birim' },
    cost: { en: 'Cost (TL)', tr: 'Masraf (TL)' },
    amountHint: { en: 'Optional. For the whole field.', tr: 'İsteğe bağlı. Tarlanın tamamı için.' },
    note: { en: 'Note', tr: 'Not' },
    isFinalHarvest: { en: 'Is this the final harvest?', tr: 'Bu son hasat mı?' },
    finalHarvestHint: {
      en: 'A final harvest ends the season of an annual crop.',
      tr: 'Son hasat, tek yıllık ürünün sezonunu kapatır.',
    },
  },
  photo: {
    label: { en: 'Photo', tr: 'Fotoğraf' },
    description: { en: 'Photo of the activity', tr: 'İşlemin fotoğrafı' },
    camera: { en: 'Camera', tr: 'Kamera' },
    library: { en: 'Gallery', tr: 'Galeri' },
    remove: { en: 'Remove photo', tr: 'Fotoğrafı kaldır' },
    denied: {
      en: 'The app is not allowed to use the camera. Allow it in Settings, or choose a photo from the gallery.',
      tr: 'Kamera izni verilmedi. Ayarlardan izin verin ya da galeriden bir fotoğraf seçin.',
    },
    openSettings: { en: 'Open Settings', tr: 'Ayarları aç' },
    failed: {
      en: 'The photo could not be added. Try again, or choose another.',
      tr: 'Fotoğraf eklenemedi. Tekrar deneyin ya da başka bir fotoğraf seçin.',
    },
    unavailable: {
      en: 'The photo is saved. Connect to see it.',
      tr: 'Fotoğraf kayıtlı. Görmek için internete bağlanın.',
    },
  },
  deletion: {
    action: { en: 'Delete activity', tr: 'İşlemi sil' },
    title: { en: 'Delete this activity?', tr: 'Bu işlem silinsin mi?' },
    message: {
      en: 'Its photo is deleted too, and the points it earned are taken back. This cannot be undone.',
      tr: 'Fotoğrafı da silinir, kazandırdığı puanlar geri alınır. Silinen kayıt geri getirilemez.',
    },
    done: { en: 'Activity deleted', tr: 'İşlem silindi' },
  },
  errors: {
    fieldDeleted: { en: 'Its field has been deleted.', tr: 'Bu kaydın tarlası silinmiş.' },
    activityDeleted: {
      en: 'This activity was deleted on another phone.',
      tr: 'Bu işlem başka bir telefondan silinmiş.',
    },
    photoTooLarge: { en: 'A photo can be at most 15 MB.', tr: 'Fotoğraf en fazla 15 MB olabilir.' },
    photoTooManyPixels: {
      en: 'A photo can be at most 50 megapixels.',
      tr: 'Fotoğraf en fazla 50 megapiksel olabilir.',
    },
    invalidPhoto: {
      en: 'This photo cannot be read. Choose another.',
      tr: 'Bu fotoğraf okunamıyor. Başka bir fotoğraf seçin.',
    },
  },
} as const satisfies MessageTree;
