import type { BoundaryProblem } from '@farm/core/fields/boundary';
import type { Message, MessageTree } from '@farm/core/text/message-tree';

export const boundaryMessages = {
  title: { en: 'Add from a file', tr: 'Dosyadan ekle' },
  file: {
    heading: { en: 'Add fields without drawing', tr: 'Tarlalarınızı çizmeden ekleyin' },
    source: {
      en: 'Find your parcels in TKGM Parsel Sorgu, download them as GeoJSON or KML, and choose the files here, all at once.',
      tr: 'Parsellerinizi TKGM Parsel Sorgu’da bulun, GeoJSON ya da KML olarak indirin ve dosyaların hepsini buradan seçin.',
    },
    formats: {
      en: 'KMZ, GPX and zipped shapefiles work too. At most 10 MB.',
      tr: 'KMZ, GPX ve ZIP içinde shapefile da olur. En fazla 10 MB.',
    },
    choose: { en: 'Choose file', tr: 'Dosya seç' },
    reading: { en: 'Reading the file', tr: 'Dosya okunuyor' },
    tooLarge: {
      en: 'What you chose is over 10 MB. Choose a smaller file, or fewer files.',
      tr: 'Seçiminiz 10 MB’ı aşıyor. Daha küçük ya da daha az dosya seçin.',
    },
    openFailed: {
      en: 'The file could not be opened. Save it to your phone and choose it again.',
      tr: 'Dosya açılamadı. Telefonunuza indirip yeniden seçin.',
    },
  },
  selectedCount: {
    en: '{{selected}} of {{total}} selected',
    tr: '{{selected}} / {{total}} parsel seçili',
  },
  problemCount: { en: '{{number}} cannot be added', tr: '{{number}} parsel eklenemiyor' },
  selectAll: { en: 'Select all', tr: 'Tümünü seç' },
  selectNone: { en: 'Select none', tr: 'Seçimi kaldır' },
  showAll: { en: 'Show all parcels', tr: 'Tüm parselleri göster' },
  showOnMap: { en: 'Show on the map: {{name}}', tr: 'Haritada göster: {{name}}' },
  ada: { en: 'Ada {{ada}}', tr: 'Ada {{ada}}' },
  parsel: { en: 'Parsel {{parsel}}', tr: 'Parsel {{parsel}}' },
  registeredArea: { en: 'Registered {{area}}', tr: 'Tapuda {{area}}' },
  matches: {
    same: { en: 'Already added as “{{name}}”', tr: '“{{name}}” adıyla zaten ekli' },
    overlapping: { en: 'Overlaps your field “{{name}}”', tr: '“{{name}}” tarlanızla çakışıyor' },
  },
  limits: {
    fieldCount: {
      en: 'You can hold at most 500 fields. Select {{excess}} fewer.',
      tr: 'En fazla 500 tarlanız olabilir. Seçimden {{excess}} parsel çıkarın.',
    },
    totalArea: {
      en: 'Your fields can total at most 20,000 ha. Select {{excess}} less.',
      tr: 'Tarlalarınızın toplamı en fazla 20.000 ha olabilir. Seçimi {{excess}} azaltın.',
    },
  },
  sharedDetails: {
    en: 'These apply to all the selected parcels. You can change each field later.',
    tr: 'Bu bilgiler seçili parsellerin hepsine yazılır. Sonra tek tek değiştirebilirsiniz.',
  },
  save_one: { en: 'Save {{count}} field', tr: '{{count}} tarlayı kaydet' },
  save_other: { en: 'Save {{count}} fields', tr: '{{count}} tarlayı kaydet' },
  saved_one: { en: '{{count}} field saved', tr: '{{count}} tarla kaydedildi' },
  saved_other: { en: '{{count}} fields saved', tr: '{{count}} tarla kaydedildi' },
  problems: {
    invalidPolygon: {
      en: 'Its boundary is broken in the file. Draw it by hand.',
      tr: 'Sınırı dosyada bozuk. Elle çizin.',
    },
    tooFewVertices: {
      en: 'It has fewer than 3 corners, so it encloses no land.',
      tr: '3’ten az köşesi var; bir alanı çevrelemiyor.',
    },
    tooManyVertices: {
      en: 'Its boundary is too detailed to fit in 100 corners. Draw it by hand.',
      tr: 'Sınırı 100 köşeye sığmayacak kadar girintili. Elle çizin.',
    },
    ringNotClosed: {
      en: 'The track does not return to its start. Walk all the way round the field.',
      tr: 'İz başladığı yere dönmüyor. Tarlanın çevresini tam dolaşın.',
    },
    selfCrossing: {
      en: 'Its boundary crosses itself. Draw it by hand.',
      tr: 'Sınırı kendini kesiyor. Elle çizin.',
    },
    invalidHole: {
      en: 'A part left out of it runs over its boundary or over another such part. Draw it by hand.',
      tr: 'İçinden çıkarılan bir kısım sınırdan taşıyor ya da bir diğeriyle çakışıyor. Elle çizin.',
    },
    areaTooSmall: {
      en: 'Too small: a field is at least 0.1 ha (1 dekar).',
      tr: 'Çok küçük: tarla en az 1 dekar olmalı.',
    },
    areaTooLarge: {
      en: 'Too large: a field is at most 1,000 ha. Draw it in parts.',
      tr: 'Çok büyük: tarla en fazla 10.000 dekar olabilir. Parça parça çizin.',
    },
    boundaryTooLong: {
      en: 'Too long: a field is at most 20 km from end to end.',
      tr: 'Çok uzun: tarla bir uçtan bir uca en fazla 20 km olabilir.',
    },
  } satisfies Record<BoundaryProblem, Message>,
  errors: {
    boundaryFileTooLarge: {
      en: 'The file is over 10 MB. Choose a smaller one.',
      tr: 'Dosya 10 MB’ı aşıyor. Daha küçük bir dosya seçin.',
    },
    boundaryArchiveTooLarge: {
      en: 'The file is over 50 MB when unpacked. Choose one with only your own parcels.',
      tr: 'Dosya açıldığında 50 MB’ı aşıyor. Yalnızca kendi parsellerinizi içeren bir dosya seçin.',
    },
    boundaryFileTooComplex: {
      en: 'The file holds too much to read. Choose one with only your own parcels.',
      tr: 'Dosyada okunamayacak kadar çok çizim var. Yalnızca kendi parsellerinizi içeren bir dosya seçin.',
    },
    boundaryFileUnsupported: {
      en: 'This is not a boundary file. Choose a GeoJSON, KML, KMZ, GPX or zipped shapefile.',
      tr: 'Bu bir sınır dosyası değil. GeoJSON, KML, KMZ, GPX ya da ZIP içinde shapefile seçin.',
    },
    boundaryFileDamaged: {
      en: 'The file is damaged or incomplete. Download it again.',
      tr: 'Dosya bozuk ya da eksik. Yeniden indirin.',
    },
    boundaryFileEmpty: {
      en: 'There is no field boundary in this file. Choose another.',
      tr: 'Bu dosyada tarla sınırı yok. Başka bir dosya seçin.',
    },
    shapefileNotZipped: {
      en: 'A .shp file is not enough alone. Choose a ZIP that also holds its .dbf and .prj files.',
      tr: '.shp dosyası tek başına yetmez. .dbf ve .prj dosyalarını da içeren ZIP’i seçin.',
    },
    projectionFileMissing: {
      en: 'The ZIP lacks the .prj file that places the parcels on the map. Ask its sender for a complete one.',
      tr: 'ZIP’te parselleri haritaya yerleştiren .prj dosyası yok. Gönderenden eksiksiz halini isteyin.',
    },
    coordinateSystemMissing: {
      en: 'The file does not name its coordinate system. Ask its sender for it as KML.',
      tr: 'Dosyada koordinat sistemi yazmıyor. Gönderenden KML olarak isteyin.',
    },
    coordinateSystemUnknown: {
      en: 'We do not know this file’s coordinate system. Ask its sender for it as KML.',
      tr: 'Bu dosyanın koordinat sistemini tanımıyoruz. Gönderenden KML olarak isteyin.',
    },
    coordinateSystemMismatch: {
      en: 'The coordinates do not fit the system that the file names. Ask its sender for it as KML.',
      tr: 'Koordinatlar dosyada yazan sisteme uymuyor. Gönderenden KML olarak isteyin.',
    },
    datumShiftUnknown: {
      en: 'This file’s coordinate system could put the parcels in the wrong place. Ask its sender for it as KML.',
      tr: 'Bu dosyanın koordinat sistemiyle parseller yerinden kayabilir. Gönderenden KML olarak isteyin.',
    },
  },
} as const satisfies MessageTree;
