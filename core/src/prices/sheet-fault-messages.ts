import type { Message } from '../text/message-tree';
import {
  MAX_SHEET_COLUMN_COUNT,
  MAX_SHEET_SIZE_MB,
  MAX_UNPACKED_SHEET_SIZE_MB,
} from './sheet-limits';

/** The cause and the fix of each fault. `{name}` stands for the fault's property of that name. */
export const sheetFaultMessages = {
  fileTooLarge: {
    en: `The file is over the limit of ${MAX_SHEET_SIZE_MB} MB. Split it into smaller files.`,
    tr: `Dosya ${MAX_SHEET_SIZE_MB} MB sınırını aşıyor. Daha küçük dosyalara bölün.`,
  },
  unpackedTooLarge: {
    en: `The workbook unpacks to over the limit of ${MAX_UNPACKED_SHEET_SIZE_MB} MB. Split it, or save it as CSV.`,
    tr: `Çalışma kitabı açıldığında ${MAX_UNPACKED_SHEET_SIZE_MB} MB sınırını aşıyor. Bölün veya CSV olarak kaydedin.`,
  },
  tooComplex: {
    en: 'The file takes too much memory or time to read. Split it into smaller files.',
    tr: 'Dosyayı okumak çok fazla bellek veya zaman gerektiriyor. Daha küçük dosyalara bölün.',
  },
  tooManyRows: {
    en: 'The sheet is over the limit of {limit} rows. Split it into smaller files.',
    tr: 'Tablo {limit} satır sınırını aşıyor. Daha küçük dosyalara bölün.',
  },
  tooManyColumns: {
    en: `The sheet is over the limit of ${MAX_SHEET_COLUMN_COUNT} columns. Delete those that are not needed.`,
    tr: `Tablo ${MAX_SHEET_COLUMN_COUNT} sütun sınırını aşıyor. Gerekmeyen sütunları silin.`,
  },
  tooManyProducts: {
    en: 'Column “{column}” has over {limit} different names. Check that it is the product column.',
    tr: '“{column}” sütunu {limit} farklı ad sınırını aşıyor. Ürün sütunu olduğunu kontrol edin.',
  },
  unreadableFile: {
    en: 'The file is damaged, has a password, or is not CSV or XLSX. Save it again as CSV or XLSX.',
    tr: 'Dosya bozuk, parolalı ya da CSV veya XLSX değil. CSV veya XLSX olarak yeniden kaydedin.',
  },
  wrongEncoding: {
    en: 'The file is not {value} text. Choose the text encoding that it was saved in.',
    tr: 'Dosya {value} metni değil. Kaydedildiği metin kodlamasını seçin.',
  },
  brokenQuotes: {
    en: 'A quotation mark is unclosed or misplaced. Correct it in the file.',
    tr: 'Bir tırnak işareti kapatılmamış veya yanlış yerde. Dosyada düzeltin.',
  },
  noTable: {
    en: 'No header with rows below it was found. Check the file and its text encoding.',
    tr: 'Altında satır olan bir başlık bulunamadı. Dosyayı ve metin kodlamasını kontrol edin.',
  },
  missingWorksheet: {
    en: 'The workbook has no worksheet “{value}”. Choose another.',
    tr: 'Çalışma kitabında “{value}” sayfası yok. Başka bir sayfa seçin.',
  },
  severalWorksheets: {
    en: 'Several worksheets have these columns: {value}. Choose one.',
    tr: 'Bu sütunlar birden fazla sayfada var: {value}. Birini seçin.',
  },
  missingColumn: {
    en: 'The header has no column “{column}”. Check the text encoding, or match the columns again.',
    tr: 'Başlıkta “{column}” sütunu yok. Metin kodlamasını kontrol edin veya sütunları yeniden eşleştirin.',
  },
  reusedColumn: {
    en: 'Column “{column}” is matched twice. Choose a different column for each purpose.',
    tr: '“{column}” sütunu iki kez eşleştirilmiş. Her bilgi için ayrı bir sütun seçin.',
  },
  repeatedColumn: {
    en: 'Several columns are named “{column}”, and their values differ. Rename or delete all but one.',
    tr: '“{column}” adında, değerleri farklı birden fazla sütun var. Biri dışındakileri silin veya yeniden adlandırın.',
  },
  sideBySideTables: {
    en: 'Tables stand side by side, and their headers differ. Give them the same headers, or put one below the other.',
    tr: 'Başlıkları farklı tablolar yan yana duruyor. Başlıkları aynı yapın veya tabloları alt alta koyun.',
  },
  extraCells: {
    en: 'The row has more cells than the header. Put any value that holds the separator in quotation marks.',
    tr: 'Satırda başlıktan fazla hücre var. Ayırıcı içeren değerleri tırnak içine alın.',
  },
  emptyCell: {
    en: 'Column “{column}” is empty beside a price. Fill it in, and unmerge any merged cells.',
    tr: 'Fiyat var ama “{column}” sütunu boş. Doldurun ve birleştirilmiş hücreleri ayırın.',
  },
  invalidDate: {
    en: '“{value}” in column “{column}” is not a date. Write it like 2024-01-31.',
    tr: '“{column}” sütunundaki “{value}” bir tarih değil. 31.01.2024 gibi yazın.',
  },
  ambiguousDate: {
    en: '“{value}” in column “{column}” could start with the day or the month. Choose the date order.',
    tr: '“{column}” sütunundaki “{value}” günle de ayla da başlıyor olabilir. Tarih sırasını seçin.',
  },
  futureDate: {
    en: '“{value}” in column “{column}” is after today. Correct the date.',
    tr: '“{column}” sütunundaki “{value}” bugünden sonra. Tarihi düzeltin.',
  },
  invalidPrice: {
    en: '“{value}” in column “{column}” is not a price in lira. Write it like 12.50.',
    tr: '“{column}” sütunundaki “{value}” lira cinsinden bir fiyat değil. 12,50 gibi yazın.',
  },
  ambiguousPrice: {
    en: '“{value}” in column “{column}” could have decimals or thousands. Choose the decimal mark.',
    tr: '“{column}” sütunundaki “{value}” ondalıklı da binlik ayırıcılı da olabilir. Ondalık işaretini seçin.',
  },
  priceOutOfRange: {
    en: '“{value}” in column “{column}” is over {limit} lira a kg. Check the price and its unit.',
    tr: '“{column}” sütunundaki “{value}” kilo başına {limit} lirayı aşıyor. Fiyatı ve birimini kontrol edin.',
  },
  tooManyDecimals: {
    en: '“{value}” in column “{column}” has over {limit} decimals as a price a kg. Round it in the file.',
    tr: '“{column}” sütunundaki “{value}” kilo fiyatı olarak {limit} ondalık basamağı aşıyor. Dosyada yuvarlayın.',
  },
  unknownUnit: {
    en: '“{value}” in column “{column}” is not a known unit. Write kg or tonne, or choose one unit for the whole sheet.',
    tr: '“{column}” sütunundaki “{value}” bilinen bir birim değil. Kg veya ton yazın ya da tüm tablo için tek birim seçin.',
  },
  conflictingPrices: {
    en: '“{value}” differs from the price in row {otherRowNumber} for the same crop, grade and day. Delete one, or give the products different grades.',
    tr: '“{value}”, aynı ürün, sınıf ve gün için {otherRowNumber}. satırdaki fiyattan farklı. Birini silin veya ürünlere farklı sınıflar verin.',
  },
} satisfies Record<string, Message>;
