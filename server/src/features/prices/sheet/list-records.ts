import { toColumnKey } from '@farm/core/prices/column-key';
import type { ColumnRole, MappedColumn } from '@farm/core/prices/mapped-columns';
import { isEqual, uniqWith } from 'es-toolkit';

import { findColumnIndexes } from './columns';
import type { SheetTable } from './read-table';
import { SheetError } from './sheet-error';
import { isNumericCell, type SheetCell, type SheetRow } from './sheet-rows';

/** The mapped cells of one row of one table. The cell of an unmapped role is empty. */
export type SheetRecord = Record<ColumnRole, SheetCell> & { rowNumber: number };

/** `indexes` has one entry for each of the tables that stand side by side. */
type LocatedColumn = MappedColumn & { indexes: number[] };

export function listRecords(table: SheetTable, columns: MappedColumn[]): SheetRecord[] {
  const keys = columns.map(({ name }) => toColumnKey(name));
  const reused = columns.find(({ name }, index) => keys.indexOf(toColumnKey(name)) < index);
  if (reused) throw new SheetError({ cause: 'reusedColumn', column: reused.name });

  return splitAtHeaders(table, columns).flatMap((section) => {
    const located = locateColumns(section, columns);
    return section.rows.flatMap((row) => readRecords(row, section.header, located));
  });
}

/** A repeated header starts a new section, whose columns may be in another order. */
function splitAtHeaders({ header, rows }: SheetTable, columns: MappedColumn[]): SheetTable[] {
  const mainColumns = columns.filter(({ role }) => role === 'product' || role === 'price');
  const mainLabels = header.cells.filter((cell) => hasAnyColumn([cell], mainColumns));
  let section: SheetTable = { header, rows: [] };
  const sections = [section];
  for (const row of rows) {
    const { cells, rowNumber } = row;
    if (
      cells.some(isNumericCell) ? isEqual(cells, header.cells) : hasEveryColumn(cells, mainColumns)
    ) {
      section = { header: row, rows: [] };
      sections.push(section);
    } else if (mainLabels.length > 1 && mainLabels.every((label) => cells.includes(label))) {
      // The row has one table's values and another table's header.
      throw new SheetError({ cause: 'sideBySideTables', rowNumber });
    } else {
      section.rows.push(row);
    }
  }
  return sections;
}

function hasAnyColumn(cells: SheetCell[], columns: MappedColumn[]): boolean {
  return columns.some(({ name }) => findColumnIndexes(cells, name).length > 0);
}

function hasEveryColumn(cells: SheetCell[], columns: MappedColumn[]): boolean {
  return columns.every(({ name }) => findColumnIndexes(cells, name).length > 0);
}

function locateColumns(section: SheetTable, columns: MappedColumn[]): LocatedColumn[] {
  const { cells, rowNumber } = section.header;
  const located = columns.map(({ role, name }) => {
    const indexes = findColumnIndexes(cells, name);
    if (indexes.length === 0)
      throw new SheetError({ cause: 'missingColumn', rowNumber, column: name });
    if (role === 'product' && cells.some((cell) => isNumberedCopy(cell, name))) {
      throw new SheetError({ cause: 'sideBySideTables', rowNumber });
    }
    return { role, name, indexes };
  });
  return areCompleteTables(located)
    ? located
    : located.map((column) => selectOnlyCopy(column, section));
}

/** Spreadsheets and data tools rename a second `Product` to `Product2` or `Product.1`. */
function isNumberedCopy(cell: SheetCell, name: string): boolean {
  return /^(.+)\d$/.exec(toColumnKey(cell))?.[1] === toColumnKey(name);
}

/** True when every table has every column, and ends before the next one starts. */
function areCompleteTables(columns: LocatedColumn[]): boolean {
  return columns.every((column) =>
    columns.every(
      ({ indexes }) =>
        indexes.length === column.indexes.length &&
        column.indexes.every((index, tableIndex) => index < (indexes[tableIndex + 1] ?? Infinity)),
    ),
  );
}

/** Of several columns with one name, an empty one and an exact copy do not count. */
function selectOnlyCopy(column: LocatedColumn, { header, rows }: SheetTable): LocatedColumn {
  const filledIndexes = uniqWith(
    column.indexes.filter((index) => rows.some(({ cells }) => (cells[index] ?? '') !== '')),
    (left, right) => rows.every(({ cells }) => cells[left] === cells[right]),
  );
  if (filledIndexes.length > 1) {
    const cause = column.role === 'product' ? 'sideBySideTables' : 'repeatedColumn';
    throw new SheetError({ cause, rowNumber: header.rowNumber, column: column.name });
  }
  return {
    ...column,
    indexes: filledIndexes.length === 1 ? filledIndexes : column.indexes.slice(0, 1),
  };
}

function readRecords({ cells, rowNumber }: SheetRow, header: SheetRow, columns: LocatedColumn[]) {
  // An unquoted delimiter shifts the cells after it, even if the surplus cell is empty.
  if (cells.length > header.cells.length && cells.some(isNumericCell)) {
    throw new SheetError({ cause: 'extraCells', rowNumber });
  }
  const records: SheetRecord[] = [];
  for (const { role, indexes } of columns) {
    for (const [tableIndex, index] of indexes.entries()) {
      const record = (records[tableIndex] ??= createEmptyRecord(rowNumber));
      record[role] = cells[index] ?? '';
    }
  }
  return records.filter(
    (record, tableIndex) => tableIndex === 0 || record.product !== '' || record.price !== '',
  );
}

function createEmptyRecord(rowNumber: number): SheetRecord {
  return { rowNumber, product: '', price: '', date: '', year: '', month: '', unit: '' };
}
