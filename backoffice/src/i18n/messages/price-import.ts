import type { SkipReason } from '@farm/core/prices/import-schemas';
import { MAX_SHEET_ROW_COUNT, MAX_SHEET_SIZE_MB } from '@farm/core/prices/sheet-limits';
import type { Message } from '@farm/core/text/message-tree';

export const priceImportMessages = {
  title: { en: 'Import a sheet', tr: 'Dosyadan aktar' },
  backToPrices: { en: 'Back to prices', tr: 'Fiyatlara dön' },
  savedMarkets: { en: 'Markets', tr: 'Borsalar' },
  lastImport: { en: 'Last import: %{time}', tr: 'Son aktarım: %{time}' },
  newMarket: { en: 'New market', tr: 'Yeni borsa' },
  newMarketHint: {
    en: 'Match a market’s columns and products once. After that, its files go straight to the preview.',
    tr: 'Borsanın sütunlarını ve ürünlerini bir kez eşleştirin. Sonraki dosyaları doğrudan önizlemede açılır.',
  },
  marketName: { en: 'Market name', tr: 'Borsa veya hal adı' },
  marketNameHint: { en: 'Producers see this name.', tr: 'Üreticiler bu adı görür.' },
  chooseFile: { en: 'Choose file', tr: 'Dosya seç' },
  replaceFile: { en: 'Replace file', tr: 'Dosyayı değiştir' },
  fileHint: {
    en: `CSV or XLSX, up to ${MAX_SHEET_SIZE_MB} MB and ${MAX_SHEET_ROW_COUNT.toLocaleString('en')} rows.`,
    tr: `CSV veya XLSX; en çok ${MAX_SHEET_SIZE_MB} MB ve ${MAX_SHEET_ROW_COUNT.toLocaleString('tr')} satır.`,
  },
  reading: { en: 'Reading the file', tr: 'Dosya okunuyor' },
  uploadExpired: {
    en: 'The uploaded file has expired. Choose it again with “Replace file”; your choices stay.',
    tr: 'Yüklenen dosyanın süresi doldu. “Dosyayı değiştir” ile yeniden seçin; seçimleriniz korunur.',
  },
  refused: { en: 'This sheet cannot be imported as it is', tr: 'Dosya bu haliyle aktarılamıyor' },
  refusedHint: {
    en: 'Nothing was saved. Your choices stay when you replace the file or change the mapping.',
    tr: 'Hiçbir şey kaydedilmedi. Dosyayı veya eşleştirmeyi değiştirdiğinizde seçimleriniz korunur.',
  },

  sheetDate: { en: 'Date of these prices', tr: 'Fiyatların tarihi' },
  sheetDateFound: { en: 'The sheet is dated %{date}.', tr: 'Dosyadaki tarih: %{date}' },
  sheetDateMissing: { en: 'Enter it to see the preview.', tr: 'Önizleme için tarihi girin.' },
  newProducts: { en: 'New product names: %{count}', tr: '%{count} yeni ürün adı var' },
  newProductsHint: {
    en: 'Skipped until they are matched: %{names}',
    tr: 'Eşleştirilene kadar atlanır: %{names}',
  },
  matchProducts: { en: 'Match them', tr: 'Eşleştir' },

  preview: { en: 'Preview', tr: 'Önizleme' },
  groups: {
    added: { en: 'To add', tr: 'Eklenecek' },
    changed: { en: 'To change', tr: 'Değişecek' },
    unchanged: { en: 'Already saved', tr: 'Zaten kayıtlı' },
    skipped: { en: 'To skip', tr: 'Atlanacak' },
  },
  emptyGroup: { en: 'No row of this sheet is in this group.', tr: 'Bu grupta satır yok.' },
  firstRowsOnly: {
    en: 'The first %{listedCount} of %{count} are listed.',
    tr: '%{count} satırdan ilk %{listedCount} tanesi listeleniyor.',
  },
  row: { en: 'Row', tr: 'Satır' },
  rowCount: { en: 'Rows', tr: 'Satır sayısı' },
  productName: { en: 'Name in the sheet', tr: 'Dosyadaki ad' },
  series: { en: 'Crop and grade', tr: 'Ürün ve sınıf' },
  storedPrice: { en: 'Saved now: %{price}', tr: 'Şu an kayıtlı: %{price}' },
  skipReason: { en: 'Reason', tr: 'Neden' },
  skipExamples: { en: 'For example', tr: 'Örnekler' },
  skipExample: { en: '%{product} (row %{rowNumber})', tr: '%{product} (satır %{rowNumber})' },
  skipReasons: {
    newProduct: { en: 'Name not matched yet', tr: 'Ad henüz eşleştirilmedi' },
    ignoredProduct: { en: 'Product set not to be imported', tr: 'Aktarılmayan ürün' },
    soldByPiece: { en: 'Not priced by weight', tr: 'Ağırlıkla satılmıyor' },
    noPrice: { en: 'No price', tr: 'Fiyatı yok' },
    duplicateRow: { en: 'Repeats an earlier row', tr: 'Önceki bir satırın tekrarı' },
    notAProduct: { en: 'A total, note or header', tr: 'Toplam, not veya başlık' },
  } satisfies Record<SkipReason, Message>,

  queried: { en: 'Unusual prices', tr: 'Şüpheli fiyatlar' },
  queriedHint: {
    en: 'These are far from the last price, as when a tonne is typed as a kilo. Skip each or import it as written. If most prices are here, check the unit in the mapping.',
    tr: 'Bunlar son fiyattan çok farklı; ton fiyatı kilo fiyatı diye yazılmış olabilir. Her birini atlayın veya olduğu gibi aktarın. Fiyatların çoğu buradaysa eşleştirmedeki birimi kontrol edin.',
  },
  referencePrice: { en: 'Compared with', tr: 'Karşılaştırılan fiyat' },
  decision: { en: 'Decision', tr: 'Karar' },
  decisions: { skip: { en: 'Skip', tr: 'Atla' }, accept: { en: 'Import', tr: 'Aktar' } },
  skipAll: { en: 'Skip all', tr: 'Tümünü atla' },
  acceptAll: { en: 'Import all', tr: 'Tümünü aktar' },
  acceptUnlisted: {
    en: 'Also import the %{count} that are not listed. Otherwise they are skipped.',
    tr: 'Listelenmeyen %{count} fiyatı da aktar. Seçilmezse bunlar atlanır.',
  },
  undecided: {
    en: 'Unusual prices left to decide: %{count}',
    tr: '%{count} şüpheli fiyat kararınızı bekliyor',
  },

  nothingToImport: {
    en: 'This file changes no price.',
    tr: 'Bu dosya hiçbir fiyatı değiştirmiyor.',
  },
  changeMapping: { en: 'Change mapping', tr: 'Eşleştirmeyi değiştir' },
  saveMapping: { en: 'Save mapping', tr: 'Eşleştirmeyi kaydet' },
  importPrices: { en: 'Import prices (%{count})', tr: '%{count} fiyatı aktar' },
  imported: {
    en: 'Prices saved: %{addedCount} added, %{changedCount} changed.',
    tr: '%{addedCount} fiyat eklendi, %{changedCount} fiyat değişti.',
  },
  importedInPart: {
    en: 'Prices saved: %{addedCount} added, %{changedCount} changed, %{queriedCount} skipped as unusual.',
    tr: '%{addedCount} fiyat eklendi, %{changedCount} fiyat değişti, %{queriedCount} şüpheli fiyat atlandı.',
  },
};
