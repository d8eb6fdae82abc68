import { toColumnKey } from './column-key';
import type { SheetInspection } from './import-schemas';

type Layout = SheetInspection['suggestedLayout'];

export type ColumnRole = 'product' | 'price' | 'unit' | 'date' | 'year' | 'month';

export interface MappedColumn {
  role: ColumnRole;
  name: string;
}

export function listMappedColumns(layout: Layout): MappedColumn[] {
  const { productColumn, priceColumn, date, unit } = layout;
  const columns: MappedColumn[] = [];
  if (productColumn) columns.push({ role: 'product', name: productColumn });
  if (priceColumn) columns.push({ role: 'price', name: priceColumn });
  if (unit?.kind === 'column') columns.push({ role: 'unit', name: unit.column });
  if (date?.kind === 'column') columns.push({ role: 'date', name: date.column });
  if (date?.kind === 'yearMonth') {
    columns.push(
      { role: 'year', name: date.yearColumn },
      { role: 'month', name: date.monthColumn },
    );
  }
  return columns;
}

export function findColumnRole(layout: Layout, columnName: string): ColumnRole | undefined {
  const key = toColumnKey(columnName);
  return listMappedColumns(layout).find(({ name }) => toColumnKey(name) === key)?.role;
}
