import { lightPalette } from '@farm/core/look/palette';
import type { DisplayHeading, DisplayVerdict } from '@farm/core/record/display/display-types';
import { sum } from 'es-toolkit';
import type { Content, CustomTableLayout, TableCell } from 'pdfmake';

import { BLOCK_GAP, CONTENT_WIDTH, textStyles } from './pdf-theme';

const CELL_GAP = 6;
const CELL_PADDING = 3;
const NO_BREAK_SPACE = '\u00A0';

const originColors = { declared: lightPalette.background, observed: lightPalette.signal };

interface TableOptions {
  heading: DisplayHeading;
  /** Relative. Widths are fixed because pdfmake would widen a flexible column for a long word. */
  columnWeights: number[];
  columnTitles?: TableCell[];
  rows: TableCell[][];
  width?: number;
}

const tableLayout: CustomTableLayout = {
  hLineWidth: (index) => [0, 1][index] ?? 0.5,
  hLineColor: (index) => (index === 1 ? lightPalette.text : lightPalette.divider),
  vLineWidth: () => 0,
  paddingLeft: (index) => (index === 0 ? 0 : CELL_GAP),
  paddingRight: () => 0,
  paddingTop: () => CELL_PADDING,
  paddingBottom: () => CELL_PADDING,
};

/** The heading is a header row, so that it stays with the first row and repeats on each page. */
export function buildTable({
  heading,
  columnWeights,
  columnTitles,
  rows,
  width = CONTENT_WIDTH,
}: TableOptions): Content {
  const widthPerWeight = (width - CELL_GAP * (columnWeights.length - 1)) / sum(columnWeights);
  const headingRow = columnWeights.map((_weight, index): TableCell =>
    index === 0 ? { text: buildHeading(heading), colSpan: columnWeights.length } : '',
  );
  const headerRows = columnTitles ? [headingRow, columnTitles] : [headingRow];
  return {
    marginTop: BLOCK_GAP - CELL_PADDING,
    layout: tableLayout,
    table: {
      widths: columnWeights.map((weight) => weight * widthPerWeight),
      headerRows: headerRows.length,
      keepWithHeaderRows: 1,
      dontBreakRows: true,
      body: [...headerRows, ...rows],
    },
  };
}

function buildHeading({ title, origin, originLabel }: DisplayHeading): Content[] {
  const padding = NO_BREAK_SPACE.repeat(2);
  return [
    { text: `${title}  `, ...textStyles.heading },
    {
      text: padding + originLabel + padding,
      bold: true,
      fontSize: textStyles.caption.fontSize,
      background: originColors[origin],
    },
  ];
}

export function buildCaption(text: string) {
  return { text, ...textStyles.caption };
}

export function getVerdictColor({ verdict }: DisplayVerdict): string {
  return verdict === 'notSeen' ? lightPalette.danger : lightPalette.text;
}
