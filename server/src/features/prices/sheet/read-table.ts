import type { InspectionRequest } from '@farm/core/prices/import-schemas';
import { listMappedColumns, type MappedColumn } from '@farm/core/prices/mapped-columns';
import { foldText } from '@farm/core/text/fold-text';
import { maxBy } from 'es-toolkit';

import { COMPLETE_HEADER_SCORE, findHeader } from './columns';
import { readCsv } from './read-csv';
import { readXlsx } from './read-xlsx';
import { SheetError } from './sheet-error';
import { checkRowCount, type SheetRow } from './sheet-rows';

const ZIP_SIGNATURE = '504b0304';
/** XLS, which is also the container of an XLSX with a password, and PDF. */
const UNSUPPORTED_SIGNATURES = ['d0cf11e0', '25504446'];

export interface SheetTable {
  header: SheetRow;
  /** The rows below `header`. */
  rows: SheetRow[];
}

export async function readTable(bytes: Uint8Array, layout: InspectionRequest) {
  const columns = listMappedColumns(layout);
  const signature = Buffer.from(bytes.subarray(0, 4)).toString('hex');
  if (UNSUPPORTED_SIGNATURES.includes(signature)) throw new SheetError({ cause: 'unreadableFile' });

  const source =
    signature === ZIP_SIGNATURE
      ? await readWorksheet(bytes, layout.worksheet, columns)
      : { rows: readCsv(bytes, layout.encoding, columns), worksheets: [], matchingWorksheets: [] };
  const { index, score } = findHeader(source.rows, columns);
  const header = source.rows[index];
  const rows = source.rows.slice(index + 1);
  if (!header || score === 0 || rows.length === 0) throw new SheetError({ cause: 'noTable' });
  checkRowCount(source.rows.length, index + 1);
  return { ...source, titleRows: source.rows.slice(0, index), header, rows };
}

async function readWorksheet(
  bytes: Uint8Array,
  chosenName: InspectionRequest['worksheet'],
  columns: MappedColumn[],
) {
  const worksheets = await readXlsx(bytes);
  const candidates = worksheets
    .filter(({ name }) => !chosenName || foldText(name) === foldText(chosenName))
    .map((worksheet) => ({ ...worksheet, score: findHeader(worksheet.rows, columns).score }));
  const best = maxBy(candidates, ({ score }) => score);
  if (!best) throw new SheetError({ cause: 'missingWorksheet', value: chosenName ?? '' });
  return {
    rows: best.rows,
    worksheets: worksheets.map(({ name }) => name),
    matchingWorksheets: candidates
      .filter(({ score }) => score === COMPLETE_HEADER_SCORE)
      .map(({ name }) => name),
  };
}
