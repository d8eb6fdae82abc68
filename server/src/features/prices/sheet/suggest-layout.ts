import type { SheetInspection } from '@farm/core/prices/import-schemas';
import { listMappedColumns } from '@farm/core/prices/mapped-columns';

import { findColumnIndexes, suggestColumn } from './columns';
import { parseUnitCell } from './parse-price-cell';

type Layout = SheetInspection['suggestedLayout'];
type Sample = Pick<SheetInspection, 'columns' | 'sampleRows'>;

/** Keeps each of `choices` whose columns the sheet has, and suggests the rest. */
export function suggestLayout(sample: Sample, choices: Layout): Layout {
  const { columns } = sample;

  function getValidChoice<Key extends keyof Layout>(key: Key): Layout[Key] | undefined {
    const isValid = listMappedColumns({ [key]: choices[key] }).every(
      ({ name }) => findColumnIndexes(columns, name).length > 0,
    );
    return isValid ? choices[key] : undefined;
  }

  return {
    productColumn: getValidChoice('productColumn') ?? suggestColumn('product', columns),
    priceColumn: getValidChoice('priceColumn') ?? suggestColumn('price', columns),
    date: getValidChoice('date') ?? suggestDate(columns),
    unit: getValidChoice('unit') ?? suggestUnit(sample),
  };
}

function suggestDate(columns: string[]): Layout['date'] {
  const column = suggestColumn('date', columns);
  if (column) return { kind: 'column', column };
  const yearColumn = suggestColumn('year', columns);
  const monthColumn = suggestColumn('month', columns);
  return yearColumn && monthColumn
    ? { kind: 'yearMonth', yearColumn, monthColumn }
    : { kind: 'sheet' };
}

/** A fixed unit is never suggested: a wrong one is an error of a factor of 1000. */
function suggestUnit({ columns, sampleRows }: Sample): Layout['unit'] {
  const column = suggestColumn('unit', columns);
  if (!column) return undefined;
  const hasUnits = sampleRows.some(({ cells }) =>
    parseUnitCell(cells[columns.indexOf(column)] ?? ''),
  );
  return hasUnits ? { kind: 'column', column } : undefined;
}
