import { lightPalette } from '@farm/core/look/palette';
import { recordLabels } from '@farm/core/record/display/record-labels';
import type { FieldRecord } from '@farm/core/record/schemas';
import { formatsByLanguage } from '@farm/core/text/formats';
import { productName } from '@farm/core/text/product-name';
import { weatherCredit } from '@farm/core/weather/weather-credit';
import type { Content } from 'pdfmake';

import { pdfLabels } from './pdf-labels';
import { PAGE_MARGIN, PAGE_WIDTH, textStyles } from './pdf-theme';
import type { RecordPdfInput } from './record-pdf-input';

export const HEADER_HEIGHT = 50;
export const FOOTER_HEIGHT = 62;
const STRIPE_HEIGHT = 3;
const FOOTER_FONT_SIZE = 7.5;

// pdfmake changes the nodes that it lays out, so a header or footer is built anew for each page.
export function createHeaderBuilder(
  { language, referenceNumber }: RecordPdfInput,
  { field, asOf }: FieldRecord,
) {
  const date = formatsByLanguage[language].formatDate(asOf);
  const lines =
    referenceNumber === undefined
      ? [`${pdfLabels.madeOn[language]}: ${date}`]
      : [
          `${pdfLabels.application[language]} ${referenceNumber}`,
          `${pdfLabels.frozenOn[language]}: ${date}`,
        ];

  return (): Content => [
    {
      absolutePosition: { x: 0, y: 0 },
      canvas: [
        { type: 'rect', x: 0, y: 0, w: PAGE_WIDTH, h: HEADER_HEIGHT, color: lightPalette.frame },
        {
          type: 'rect',
          x: 0,
          y: HEADER_HEIGHT,
          w: PAGE_WIDTH,
          h: STRIPE_HEIGHT,
          color: lightPalette.signal,
        },
      ],
    },
    {
      margin: [PAGE_MARGIN, 14, PAGE_MARGIN, 0],
      color: lightPalette.onFrame,
      fontSize: textStyles.caption.fontSize,
      columns: [
        [
          {
            text: `${productName[language]} · ${recordLabels.title[language]}`,
            ...textStyles.heading,
          },
          field.name,
        ],
        { width: 'auto', alignment: 'right', marginTop: 5, stack: [...lines] },
      ],
    },
  ];
}

export function createFooterBuilder(
  { language }: RecordPdfInput,
  { imageryCredit, weatherCreditUrl }: FieldRecord,
) {
  const credits = [imageryCredit[language], weatherCredit[language], weatherCreditUrl];

  return (pageNumber: number, pageCount: number): Content => ({
    margin: [PAGE_MARGIN, 10, PAGE_MARGIN, 0],
    columns: [
      {
        fontSize: FOOTER_FONT_SIZE,
        color: lightPalette.mutedText,
        stack: [
          { text: recordLabels.disclaimer[language], bold: true, color: lightPalette.text },
          pdfLabels.origins[language],
          credits.join(' · '),
        ],
      },
      { width: 'auto', text: `${pageNumber} / ${pageCount}`, bold: true },
    ],
  });
}
