import type { MessageTree } from '@farm/core/text/message-tree';

export const fieldMessages = {
  newTitle: { en: 'New field', tr: 'Yeni tarla' },
  editTitle: { en: 'Edit field', tr: 'Tarlayı düzenle' },
  continue: { en: 'Continue', tr: 'Devam et' },
  saved: { en: 'Field saved', tr: 'Tarla kaydedildi' },
  boundary: {
    point: { en: 'Point {{number}}', tr: '{{number}}. nokta' },
    undo: { en: 'Undo', tr: 'Geri al' },
    removePoint: { en: 'Remove point', tr: 'Noktayı sil' },
    clear: { en: 'Start over', tr: 'Baştan çiz' },
    startHint: {
      en: 'Find your field on the map, zoom in and tap its corners in order.',
      tr: 'Tarlanızı haritada bulun, yakınlaştırın ve köşelerine sırayla dokunun.',
    },
    drawHint: {
      en: 'Tap the next corner, or drag a point.',
      tr: 'Sıradaki köşeye dokunun ya da noktayı sürükleyin.',
    },
    editHint: {
      en: 'Drag a point, or tap an edge to add one.',
      tr: 'Noktayı sürükleyin; eklemek için kenara dokunun.',
    },
  },
  search: {
    title: { en: 'Find place', tr: 'Yer bul' },
    hint: {
      en: 'Type your district, or paste coordinates or a link copied from a maps app.',
      tr: 'İlçenizi yazın ya da harita uygulamasından kopyaladığınız koordinatı veya bağlantıyı yapıştırın.',
    },
    goToPoint: { en: 'Go to this point', tr: 'Bu noktaya git' },
    noMatches: {
      en: 'Nothing found. Type a district’s name, or coordinates such as 37.5735, 32.7745.',
      tr: 'Bulunamadı. Bir ilçe adı ya da 37.5735, 32.7745 gibi bir koordinat yazın.',
    },
    unreadableLink: {
      en: 'This link has no coordinates in it; short links never do. Open it in your maps app, press and hold on your field, and copy the two numbers shown, such as 37.5735, 32.7745.',
      tr: 'Bu bağlantıda koordinat yok; kısa bağlantılarda olmaz. Bağlantıyı harita uygulamanızda açın, tarlanızın üstüne basılı tutun ve çıkan iki sayıyı kopyalayın. Örnek: 37.5735, 32.7745',
    },
  },
  details: {
    title: { en: 'Field details', tr: 'Tarla bilgileri' },
    name: { en: 'Field name', tr: 'Tarla adı' },
    crop: { en: 'Crop', tr: 'Ürün' },
    sowingDate: { en: 'Sowing date (optional)', tr: 'Ekim tarihi (isteğe bağlı)' },
    irrigated: { en: 'Irrigated', tr: 'Sulanıyor mu?' },
  },
  deletion: {
    action: { en: 'Delete field', tr: 'Tarlayı sil' },
    title: { en: 'Delete “{{name}}”?', tr: '“{{name}}” silinsin mi?' },
    message: {
      en: 'Its images, red zones and records are deleted too, and the points it earned are taken back. This cannot be undone.',
      tr: 'Görüntüleri, kırmızı bölgeleri ve kayıtları da silinir, kazandırdığı puanlar geri alınır. Bu işlem geri alınamaz.',
    },
    done: { en: 'Field deleted', tr: 'Tarla silindi' },
  },
  errors: {
    tooFewVertices: { en: 'At least 3 points', tr: 'En az 3 nokta gerekli' },
    tooManyVertices: {
      en: 'At most 100 points. Remove some.',
      tr: 'En fazla 100 nokta olabilir. Birkaçını silin.',
    },
    selfCrossing: {
      en: 'The boundary crosses itself. Move a point or undo.',
      tr: 'Sınır kendini kesiyor. Bir noktayı taşıyın ya da geri alın.',
    },
    invalidHole: {
      en: 'The parts left out of the field must stay inside its boundary.',
      tr: 'Tarladan çıkarılan kısımlar sınırın içinde kalmalı.',
    },
    areaTooSmall: {
      en: 'A field must be at least 0.1 ha (1 dekar).',
      tr: 'Tarla en az 0,1 ha (1 dekar) olmalı.',
    },
    areaTooLarge: {
      en: 'A field can be at most 1,000 ha (10,000 dekar).',
      tr: 'Tarla en fazla 1.000 ha (10.000 dekar) olabilir.',
    },
    boundaryTooLong: {
      en: 'A field can be at most 20 km from end to end.',
      tr: 'Tarla bir uçtan bir uca en fazla 20 km olabilir.',
    },
    ringNotClosed: {
      en: 'The boundary is not closed. Draw it again.',
      tr: 'Sınır kapalı değil. Yeniden çizin.',
    },
    invalidPolygon: {
      en: 'This boundary is not valid. Draw it again.',
      tr: 'Bu sınır geçerli değil. Yeniden çizin.',
    },
    unknownCrop: { en: 'Choose a crop from the list', tr: 'Listeden bir ürün seçin' },
    sowingDateTooLate: {
      en: 'Choose a date at most 12 months ahead',
      tr: 'En fazla 12 ay sonrası için bir tarih seçin',
    },
    beforePreviousSeason: {
      en: 'Choose a date after the previous season’s start',
      tr: 'Önceki sezonun başlangıcından sonraki bir tarih seçin',
    },
    tooManyFields: {
      en: 'You can hold at most 500 fields. Delete one to add another.',
      tr: 'En fazla 500 tarlanız olabilir. Yenisini eklemek için birini silin.',
    },
    totalAreaTooLarge: {
      en: 'Your fields can total at most 20,000 ha. Make this one smaller or delete another.',
      tr: 'Tarlalarınızın toplamı en fazla 20.000 ha olabilir. Bunu küçültün ya da birini silin.',
    },
  },
} as const satisfies MessageTree;
