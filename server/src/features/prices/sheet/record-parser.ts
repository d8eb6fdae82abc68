import type { CalendarDate } from '@farm/core/calendar/calendar-date';
import { type ColumnRole, listMappedColumns } from '@farm/core/prices/mapped-columns';
import type { PriceMapping } from '@farm/core/prices/mapping-schemas';
import { MAX_PRICE_DECIMAL_COUNT, MAX_PRICE_PER_KG } from '@farm/core/prices/schemas';
import type { SheetFault } from '@farm/core/prices/sheet-fault';
import { Decimal } from 'decimal.js';
import { mapValues, memoize } from 'es-toolkit';

import { createColumnParser } from './column-parser';
import type { SheetRecord } from './list-records';
import { parseDateCell } from './parse-date-cell';
import { parsePriceCell, parseUnitCell } from './parse-price-cell';
import { SheetError } from './sheet-error';

const KG_PER_UNIT = { kg: 1, tonne: 1000 };
const DATE_ROLES: ColumnRole[] = ['date', 'year', 'month'];

export interface ParseOptions {
  mapping: PriceMapping;
  /** The date of every price, where the mapping has no date column. */
  sheetDate: CalendarDate | null;
  today: CalendarDate;
  timeZone: string;
}

/** The parser returns a record's price or the reason to skip it, or throws a `SheetError`. */
export function createRecordParser(records: SheetRecord[], options: ParseOptions) {
  const { mapping, sheetDate, today, timeZone } = options;
  const parseUnit = memoize(parseUnitCell);
  const converterByUnit = mapValues(KG_PER_UNIT, createPriceConverter);
  const parsePrice = createColumnParser({
    cells: records.map(({ price }) => price),
    notations: ['comma', 'point'],
    chosenNotation: mapping.decimalMark,
    parseCell: parsePriceCell,
  });
  const parseDate = createColumnParser({
    cells: records.map(getDateCell),
    notations: ['dayFirst', 'monthFirst'],
    chosenNotation: mapping.dateOrder,
    parseCell: (cell, order) => parseDateCell(cell, order, timeZone),
  });

  function createCellError(
    record: SheetRecord,
    roles: ColumnRole[],
    cause: SheetFault['cause'],
    limit?: number,
  ) {
    const columns = listMappedColumns(mapping).filter(({ role }) => roles.includes(role));
    const emptyColumn = columns.find(({ role }) => record[role] === '');
    const { rowNumber } = record;
    if (emptyColumn)
      return new SheetError({ cause: 'emptyCell', rowNumber, column: emptyColumn.name });

    const column = columns.map(({ name }) => name).join(' + ');
    const value = columns.map(({ role }) => record[role]).join(' ');
    return new SheetError({ cause, rowNumber, column, value, limit });
  }

  function readDate(record: SheetRecord): CalendarDate {
    const date = parseDate(getDateCell(record));
    if ('problem' in date) throw createCellError(record, DATE_ROLES, `${date.problem}Date`);
    if (date.value > today) throw createCellError(record, DATE_ROLES, 'futureDate');
    return date.value;
  }

  return (record: SheetRecord) => {
    const unit = mapping.unit.kind === 'fixed' ? mapping.unit.unit : parseUnit(record.unit);
    if (unit === 'piece') return 'soldByPiece';

    const price = parsePrice(record.price);
    if ('problem' in price) throw createCellError(record, ['price'], `${price.problem}Price`);
    if (price.value === 0) return 'noPrice';
    if (unit === null) throw createCellError(record, ['unit'], 'unknownUnit');

    const { pricePerKg, decimalCount } = converterByUnit[unit](price.value);
    if (pricePerKg > MAX_PRICE_PER_KG) {
      throw createCellError(record, ['price'], 'priceOutOfRange', MAX_PRICE_PER_KG);
    }
    if (decimalCount > MAX_PRICE_DECIMAL_COUNT) {
      throw createCellError(record, ['price'], 'tooManyDecimals', MAX_PRICE_DECIMAL_COUNT);
    }
    return { date: sheetDate ?? readDate(record), pricePerKg };
  };
}

/** Memoized, because prices repeat and decimal arithmetic is the largest cost of a record. */
function createPriceConverter(kgPerUnit: number) {
  return memoize((price: number) => {
    const pricePerKg = new Decimal(price).dividedBy(kgPerUnit);
    return { pricePerKg: pricePerKg.toNumber(), decimalCount: pricePerKg.decimalPlaces() };
  });
}

function getDateCell({ date, year, month }: SheetRecord) {
  // Data tools export a whole number as `2024.0`.
  return year === '' ? date : `${year} ${month}`.replace(/[.,]0\b/g, '');
}
