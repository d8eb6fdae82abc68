import type { PreviewPrice, SkipReason } from '@farm/core/prices/import-schemas';
import { foldText } from '@farm/core/text/fold-text';
import { memoize, sortBy } from 'es-toolkit';

import type { SheetRecord } from './list-records';
import { isTotalLabel } from './product-names';
import { createRecordParser, type ParseOptions } from './record-parser';
import { SheetError } from './sheet-error';

export type SheetPrice = Pick<PreviewPrice, 'rowNumber' | 'product' | 'date' | 'pricePerKg'>;

export interface SheetSeries extends Pick<PreviewPrice, 'crop' | 'grade'> {
  /** One a day, oldest first, and never empty. */
  prices: SheetPrice[];
}

type OpenSeries = Omit<SheetSeries, 'prices'> & { priceByDate: Map<string, SheetPrice> };

export function createSeriesCollector(records: SheetRecord[], options: ParseOptions) {
  const { products, productColumn } = options.mapping;
  const parseRecord = createRecordParser(records, options);
  const toKey = memoize(foldText);
  const productByKey = new Map(products.map((product) => [toKey(product.name), product]));
  const newProductByKey = new Map<string, string>();
  const seriesByKey = new Map<string, OpenSeries>();

  /** Returns the reason if it skips `record`, and throws a `SheetError` for a faulty one. */
  function addRecord(record: SheetRecord): SkipReason | null {
    const { rowNumber } = record;
    const name = String(record.product);
    const product = productByKey.get(toKey(name));
    if (!product) return skipUnmappedRecord(record);
    const { crop, grade } = product;
    if (crop === null) return 'ignoredProduct';

    const price = parseRecord(record);
    if (typeof price === 'string') return price;

    const seriesKey = `${crop}/${toKey(grade)}`;
    const series: OpenSeries = seriesByKey.get(seriesKey) ?? {
      crop,
      grade,
      priceByDate: new Map(),
    };
    seriesByKey.set(seriesKey, series);
    const earlier = series.priceByDate.get(price.date);
    if (earlier?.pricePerKg === price.pricePerKg) return 'duplicateRow';
    if (earlier) {
      const value = String(record.price);
      throw new SheetError({
        cause: 'conflictingPrices',
        rowNumber,
        value,
        otherRowNumber: earlier.rowNumber,
      });
    }
    series.priceByDate.set(price.date, { rowNumber, product: product.name, ...price });
    return null;
  }

  function skipUnmappedRecord({
    rowNumber,
    product,
    price,
    date,
    year,
    unit,
  }: SheetRecord): SkipReason {
    const hasPrice = /\d/.test(String(price));
    const hasDetails = [date, year, unit].some((cell) => cell !== '');
    if (product === '') {
      if (!hasPrice || !hasDetails || [date, year, unit].some(isTotalLabel)) return 'notAProduct';
      throw new SheetError({ cause: 'emptyCell', rowNumber, column: productColumn });
    }
    if (isTotalLabel(product) || (!hasPrice && !hasDetails)) return 'notAProduct';
    newProductByKey.set(toKey(String(product)), String(product));
    return 'newProduct';
  }

  return {
    addRecord,
    listNewProducts: () => [...newProductByKey.values()],
    listSeries: (): SheetSeries[] =>
      Array.from(seriesByKey.values(), ({ priceByDate, ...series }) => ({
        ...series,
        prices: sortBy([...priceByDate.values()], ['date']),
      })),
  };
}
