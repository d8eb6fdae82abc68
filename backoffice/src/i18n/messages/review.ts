export const reviewMessages = {
  applicationTab: { en: 'Application', tr: 'Başvuru' },
  recordsTab: { en: 'Field records (%{fieldCount})', tr: 'Tarla kayıtları (%{fieldCount})' },
  downloadExport: { en: 'Download export', tr: 'Başvuru dosyasını indir' },
  frozenOn: { en: 'As submitted on %{date}', tr: '%{date} tarihinde sunulduğu haliyle' },

  notices: { en: 'Flags and changes', tr: 'Uyarılar ve değişiklikler' },
  noticesHint: {
    en: 'For information. None of them blocks a decision.',
    tr: 'Bilgi amaçlıdır, karar vermenize engel değildir.',
  },
  sameNationalId: {
    en: 'The same national ID on another account',
    tr: 'Aynı kimlik numarası başka hesapta da var',
  },
  noticeTitles: {
    foreignOverlap: {
      en: 'Overlaps another account’s field',
      tr: 'Başka bir hesabın tarlasıyla çakışıyor',
    },
    ownOverlap: {
      en: 'Overlaps the applicant’s own field',
      tr: 'Başvuranın başka tarlasıyla çakışıyor',
    },
    deleted: { en: 'Deleted since submission', tr: 'Başvurudan sonra silindi' },
    redrawn: { en: 'Redrawn since submission', tr: 'Başvurudan sonra yeniden çizildi' },
    changed: { en: 'Other changes since submission', tr: 'Başvurudan sonra kaydı değişti' },
  },
  noticeLabels: {
    foreignOverlap: { en: 'Overlap', tr: 'Çakışma' },
    ownOverlap: { en: 'Own overlap', tr: 'Kendi tarlasıyla çakışma' },
    deleted: { en: 'Deleted', tr: 'Silindi' },
    redrawn: { en: 'Redrawn', tr: 'Yeniden çizildi' },
    changed: { en: 'Changed', tr: 'Değişti' },
  },

  overlaps: { en: 'Overlaps today', tr: 'Bugünkü çakışmalar' },
  foreignOverlap: {
    en: '%{share} of the submitted boundary lies in a field of another account.',
    tr: 'Başvurudaki sınır, başka bir hesabın tarlasıyla %{share} oranında çakışıyor.',
  },
  ownOverlap: {
    en: '%{share} of the submitted boundary lies in the applicant’s field “%{name}”.',
    tr: 'Başvurudaki sınır, başvuranın “%{name}” tarlasıyla %{share} oranında çakışıyor.',
  },

  changes: { en: 'Changes since submission', tr: 'Başvurudan sonraki değişiklikler' },
  recordKept: {
    en: 'The submitted record is kept.',
    tr: 'Başvuruyla sunulan kayıt saklanıyor.',
  },
  changeKinds: {
    deleted: { en: 'Field deleted', tr: 'Tarla silindi' },
    redrawn: { en: 'Boundary redrawn', tr: 'Sınır yeniden çizildi' },
    cropChanged: { en: 'Crop changed', tr: 'Ürün değiştirildi' },
    sowingDateChanged: { en: 'Sowing date changed', tr: 'Ekim tarihi değiştirildi' },
    seasonStarted: { en: 'New season started', tr: 'Yeni sezon başlatıldı' },
    activityAdded: { en: 'Activity added', tr: 'İşlem eklendi' },
    activityEdited: { en: 'Activity edited', tr: 'İşlem düzenlendi' },
    activityRemoved: { en: 'Activity deleted', tr: 'İşlem silindi' },
    zoneAdded: { en: 'New red zone', tr: 'Yeni kırmızı bölge' },
    cropCheckChanged: { en: 'Crop check changed', tr: 'Ürün kontrolü değişti' },
    activityCheckChanged: { en: 'Satellite check changed', tr: 'Uydu kontrolü değişti' },
  },
};
