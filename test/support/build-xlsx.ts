import { DAY_MS } from '@farm/core/calendar/durations';
import { escape, mapValues } from 'es-toolkit';
import { strToU8, zipSync } from 'fflate';

const NAMESPACE = 'http://schemas.openxmlformats.org/spreadsheetml/2006/main';
const RELATIONSHIPS = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
const SERIAL_EPOCH_MS = Date.UTC(1899, 11, 30);

/** A `Date` is stored as a formatted serial number. `d` is an ISO date cell, and `e` an error cell. */
type XlsxValue = string | number | Date | { type: 'd' | 'e'; text: string };

/** A minimal workbook with the given rows, of at most 26 columns, for each worksheet name. */
export function buildXlsx(worksheets: Record<string, XlsxValue[][]>): Uint8Array {
  const sheets = Object.entries(worksheets).map(([name, rows], index) => ({
    id: index + 1,
    name,
    rows,
  }));
  const sheetTags = sheets.map(
    ({ id, name }) => `<sheet name="${name}" sheetId="${id}" r:id="rId${id}"/>`,
  );
  const relationshipTags = sheets.map(
    ({ id }) =>
      `<Relationship Id="rId${id}" Type="${RELATIONSHIPS}/worksheet" Target="worksheets/sheet${id}.xml"/>`,
  );
  const files: Record<string, string> = {
    'xl/workbook.xml': `<workbook xmlns="${NAMESPACE}" xmlns:r="${RELATIONSHIPS}"><sheets>${sheetTags.join('')}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships xmlns="http://schemas.openxmlformats.org/package/2006/relationships">${relationshipTags.join('')}</Relationships>`,
    'xl/styles.xml': `<styleSheet xmlns="${NAMESPACE}"><cellXfs><xf numFmtId="0"/><xf numFmtId="14"/></cellXfs></styleSheet>`,
  };
  for (const { id, rows } of sheets) {
    files[`xl/worksheets/sheet${id}.xml`] =
      `<worksheet xmlns="${NAMESPACE}"><sheetData>${rows.map(buildRow).join('')}</sheetData></worksheet>`;
  }
  return zipSync(
    mapValues(files, (xml) => strToU8(xml)),
    { level: 1 },
  );
}

function buildRow(values: XlsxValue[], rowIndex: number): string {
  const cells = values.map((value, columnIndex) =>
    buildCell(value, `${String.fromCharCode(65 + columnIndex)}${rowIndex + 1}`),
  );
  return `<row r="${rowIndex + 1}">${cells.join('')}</row>`;
}

function buildCell(value: XlsxValue, address: string): string {
  if (typeof value === 'number') return `<c r="${address}"><v>${value}</v></c>`;
  if (typeof value === 'string') {
    return `<c r="${address}" t="inlineStr"><is><t>${escape(value)}</t></is></c>`;
  }
  if (value instanceof Date) {
    return `<c r="${address}" s="1"><v>${(value.getTime() - SERIAL_EPOCH_MS) / DAY_MS}</v></c>`;
  }
  return `<c r="${address}" t="${value.type}"><v>${value.text}</v></c>`;
}
