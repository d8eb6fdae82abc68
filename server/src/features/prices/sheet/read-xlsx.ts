import { MAX_UNPACKED_SHEET_SIZE_MB } from '@farm/core/prices/sheet-limits';
import { zipSync } from 'fflate';
// The streams of the `node` entry point hold copies of the XML until it has been parsed.
import readXlsxFile, { type Row } from 'read-excel-file/universal';

import { unpackZip } from '../../../zip/unpack-zip';
import { SheetError } from './sheet-error';
import { checkRowCount, createSheetRow, type SheetCell } from './sheet-rows';

const MAX_UNPACKED_BYTES = MAX_UNPACKED_SHEET_SIZE_MB * 1024 * 1024;
const FILLED_ROW_END = '</c></row>';

export async function readXlsx(bytes: Uint8Array) {
  const worksheets = await repackWithinLimits(bytes)
    .then((workbook) => readXlsxFile(workbook))
    .catch((error: unknown) => {
      throw error instanceof SheetError ? error : new SheetError({ cause: 'unreadableFile' });
    });
  return worksheets.map(({ sheet, data }) => ({
    name: sheet,
    rows: data.flatMap((values, index) => createSheetRow(values.map(toCell), index + 1) ?? []),
  }));
}

/** read-excel-file inflates without a limit, so it receives only bytes that were counted. */
async function repackWithinLimits(bytes: Uint8Array): Promise<Uint8Array> {
  const files = await unpackZip(Buffer.from(bytes), MAX_UNPACKED_BYTES);
  if (!files) throw new SheetError({ cause: 'unpackedTooLarge' });

  const xmlByPath: Record<string, Buffer> = {};
  for (const [path, content] of files) {
    if (!/\.(xml|rels)$/.test(path)) continue;
    checkRowCount(countFilledRows(content));
    xmlByPath[path] = retypeCellsAsText(content);
  }
  return zipSync(xmlByPath, { level: 0 });
}

/** A lower bound, taken before parsing because read-excel-file cannot stop at a row. */
function countFilledRows(xml: Buffer): number {
  let rowCount = 0;
  let offset = xml.indexOf(FILLED_ROW_END);
  while (offset !== -1) {
    rowCount += 1;
    offset = xml.indexOf(FILLED_ROW_END, offset + 1);
  }
  return rowCount;
}

/**
 * read-excel-file reads an error cell (`e`) as empty, and an ISO date cell (`d`) in the process's
 * time zone, which can change its day. Both are therefore read as text.
 */
function retypeCellsAsText(xml: Buffer): Buffer {
  if (!xml.includes(' t="d"') && !xml.includes(' t="e"')) return xml;
  return Buffer.from(xml.toString().replace(/ t="[de]"/g, ' t="str"'));
}

function toCell(value: Row[number]): SheetCell {
  if (typeof value === 'number') return value;
  // A date cell has no time zone, and the library returns it as UTC.
  if (value instanceof Date && !Number.isNaN(value.getTime()))
    return value.toISOString().slice(0, 10);
  return String(value ?? '');
}
