import { type Crop, CROPS, isSpecificCrop } from '@farm/core/crops/crop';
import { cropNames } from '@farm/core/crops/crop-names';
import { type ProductMapping, productMappingSchema } from '@farm/core/prices/mapping-schemas';
import { MAX_SHEET_PRODUCT_COUNT } from '@farm/core/prices/sheet-limits';
import { foldText } from '@farm/core/text/fold-text';

import { SheetError } from './sheet-error';
import type { SheetCell } from './sheet-rows';

const TOTAL_LABEL = /^(genel |ara |grand |sub ?)?(toplam|totals?|ortalama|average)\b/;
/** Words that may precede a crop's name. After any other, as in "turp fındık", it names a variety. */
const QUALIFIERS = [
  'ekmeklik',
  'makarnalik',
  'yemlik',
  'yaglik',
  'kutlu',
  'kirmizi',
  'yesil',
  'durum',
];
const CITRUS_FRUITS = ['portakal', 'mandalina', 'limon', 'greyfurt', 'oranges', 'lemons'];

const CROP_BY_NAME = new Map<string, Crop>(
  CROPS.filter(isSpecificCrop).flatMap((crop) =>
    Object.values(cropNames[crop]).map((name) => [foldText(name), crop] as const),
  ),
);

export function isTotalLabel(cell: SheetCell): boolean {
  return TOTAL_LABEL.test(foldText(String(cell)));
}

export function checkProductCount(productCount: number, column: string): void {
  if (productCount <= MAX_SHEET_PRODUCT_COUNT) return;
  throw new SheetError({ cause: 'tooManyProducts', column, limit: MAX_SHEET_PRODUCT_COUNT });
}

/** The crop that `name` starts with, and its other words as the grade. */
export function suggestProduct(name: string): Omit<ProductMapping, 'name'> {
  const words = name.split(/[\s(),]+/).filter(Boolean);
  const firstWord = foldText(words[0] ?? '');
  if (CITRUS_FRUITS.includes(firstWord)) return { crop: 'citrus', grade: toGrade(words) };

  const start = QUALIFIERS.includes(firstWord) ? 1 : 0;
  for (const wordCount of [2, 1]) {
    const crop = CROP_BY_NAME.get(foldText(words.slice(start, start + wordCount).join(' ')));
    if (crop) return { crop, grade: toGrade(words.toSpliced(start, wordCount)) };
  }
  return { crop: null, grade: '' };
}

function toGrade(words: string[]): string {
  return productMappingSchema.shape.grade.safeParse(words.join(' ')).data ?? '';
}
