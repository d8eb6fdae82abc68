import { Readable } from 'node:stream';

import { MAX_SHEET_ROW_COUNT, MAX_UNPACKED_SHEET_SIZE_MB } from '@farm/core/prices/sheet-limits';
import readXlsxFile, { type Row } from 'read-excel-file/node';
import { ZipFile } from 'yazl';

import { unpackZip } from '../../../zip/unpack-zip';
import { SheetError } from './sheet-error';
import {
  createRowLimitError,
  createSheetRow,
  HEADER_SEARCH_ROW_COUNT,
  type SheetCell,
} from './sheet-rows';

const MAX_UNPACKED_BYTES = MAX_UNPACKED_SHEET_SIZE_MB * 1024 * 1024;
const MAX_CHUNK_BYTES = 64 * 1024;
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
async function repackWithinLimits(bytes: Uint8Array): Promise<Readable> {
  const files = await unpackZip(Buffer.from(bytes), MAX_UNPACKED_BYTES);
  if (!files) throw new SheetError({ cause: 'unpackedTooLarge' });

  const zip = new ZipFile();
  for (const [path, content] of files) {
    if (!/\.(xml|rels)$/.test(path)) continue;
    checkRowCount(content);
    zip.addBuffer(retypeCellsAsText(content), path, { compress: false });
  }
  zip.end();
  return Readable.from(splitChunks(Readable.from(zip.outputStream)));
}

/** yazl emits each file as one chunk, which read-excel-file would copy several times over. */
async function* splitChunks(chunks: AsyncIterable<Buffer>): AsyncGenerator<Buffer> {
  for await (const chunk of chunks) {
    for (let offset = 0; offset < chunk.length; offset += MAX_CHUNK_BYTES) {
      yield chunk.subarray(offset, offset + MAX_CHUNK_BYTES);
    }
  }
}

/** A lower bound of the row count, which refuses a long sheet before its XML is parsed. */
function checkRowCount(xml: Buffer): void {
  let offset = xml.indexOf(FILLED_ROW_END);
  for (let rowCount = 1; offset !== -1; rowCount += 1) {
    if (rowCount > MAX_SHEET_ROW_COUNT + HEADER_SEARCH_ROW_COUNT) throw createRowLimitError();
    offset = xml.indexOf(FILLED_ROW_END, offset + 1);
  }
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
