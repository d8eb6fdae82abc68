import type { InspectionRequest, SheetInspection } from '@farm/core/prices/import-schemas';
import {
  type PriceMapping,
  type ProductMapping,
  sheetLayoutSchema,
} from '@farm/core/prices/mapping-schemas';
import { foldText } from '@farm/core/text/fold-text';

/** What the editor has chosen, now or in an earlier import. The server's suggestions fill the rest. */
export interface MappingDraft {
  layout: InspectionRequest;
  products: ProductMapping[];
}

export interface ProductRow {
  mapping: ProductMapping;
  samplePrice: string;
  /** The market has a saved mapping, which lacks this name. */
  isNew: boolean;
}

export function createMappingDraft(savedMapping?: PriceMapping): MappingDraft {
  if (savedMapping) {
    return { layout: sheetLayoutSchema.parse(savedMapping), products: savedMapping.products };
  }
  return {
    layout: { encoding: 'utf-8', worksheet: null, dateOrder: null, decimalMark: null },
    products: [],
  };
}

/** `updates` replace the products of the same name, and the other products are kept. */
export function mergeProducts(products: ProductMapping[], updates: ProductMapping[]) {
  return [...indexByName([...products, ...updates]).values()];
}

/** New names come first, then those with a crop. The order ignores `choices`, so an edit moves no row. */
export function listProductRows(
  sheetProducts: SheetInspection['products'],
  choices: ProductMapping[],
  savedProducts?: ProductMapping[],
): ProductRow[] {
  const choicesByName = indexByName(choices);
  const savedByName = indexByName(savedProducts ?? []);
  return sheetProducts
    .map(({ name, suggestion, samplePrice, sampleUnit }) => {
      const saved = savedByName.get(foldText(name));
      return {
        mapping: choicesByName.get(foldText(name)) ?? saved ?? { name, ...suggestion },
        samplePrice: [samplePrice, sampleUnit].filter(Boolean).join(' / '),
        isNew: savedProducts !== undefined && saved === undefined,
        hadCrop: (saved ?? suggestion).crop !== null,
      };
    })
    .sort(
      (first, second) =>
        Number(second.isNew) - Number(first.isNew) ||
        Number(second.hadCrop) - Number(first.hadCrop) ||
        first.mapping.name.localeCompare(second.mapping.name, 'tr'),
    );
}

function indexByName(products: ProductMapping[]) {
  return new Map(products.map((product) => [foldText(product.name), product]));
}
