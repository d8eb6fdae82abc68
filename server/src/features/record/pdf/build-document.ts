import { recordLabels } from '@farm/core/record/display/record-labels';
import type { FieldRecord } from '@farm/core/record/schemas';
import { productName } from '@farm/core/text/product-name';
import type { Content, createPdf } from 'pdfmake';

import { buildBoundaryTable } from './list-tables';
import {
  createFooterBuilder,
  createHeaderBuilder,
  FOOTER_HEIGHT,
  HEADER_HEIGHT,
} from './page-frame';
import { pdfLabels } from './pdf-labels';
import { BLOCK_GAP, PAGE_MARGIN, textStyles } from './pdf-theme';
import type { RecordPdfInput } from './record-pdf-input';
import { buildFieldSummary, buildSeasonPages } from './season-pages';

export function buildDocument(input: RecordPdfInput): Parameters<typeof createPdf>[0] {
  const { language, records } = input;
  return {
    language,
    info: { title: recordLabels.title[language], creator: productName[language] },
    pageSize: 'A4',
    pageMargins: [PAGE_MARGIN, HEADER_HEIGHT + BLOCK_GAP, PAGE_MARGIN, FOOTER_HEIGHT],
    defaultStyle: textStyles.body,
    content: records.map((record) => ({
      header: createHeaderBuilder(input, record),
      footer: createFooterBuilder(input, record),
      section: [...buildSeasons(input, record), buildBoundaryTable(record.field.polygon, language)],
    })),
  };
}

function buildSeasons(input: RecordPdfInput, record: FieldRecord): Content[] {
  if (record.seasons.length === 0) {
    return [buildFieldSummary(input, record, pdfLabels.noSeason[input.language], [])];
  }
  return record.seasons.map((season, index) => ({
    stack: buildSeasonPages(input, record, season),
    ...(index > 0 && { pageBreak: 'before' }),
  }));
}
