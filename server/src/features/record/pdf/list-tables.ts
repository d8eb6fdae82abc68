import { listVertices, type Polygon } from '@farm/core/geometry/polygon';
import type {
  DisplayActivity,
  DisplayList,
  DisplayRow,
  DisplayZone,
} from '@farm/core/record/display/display-types';
import { describeHeading, recordLabels } from '@farm/core/record/display/record-labels';
import { formatCoordinates } from '@farm/core/text/formats';
import type { Language } from '@farm/core/text/language';
import { chunk, range } from 'es-toolkit';
import type { Content, TableCell } from 'pdfmake';

import { buildCaption, buildTable, getVerdictColor } from './pdf-blocks';
import { pdfLabels } from './pdf-labels';
import { textStyles } from './pdf-theme';

const CORNERS_PER_ROW = 4;
const CHECK_INDENT = 8;

export function buildZoneTable(zones: DisplayList<DisplayZone>, language: Language): Content {
  if (zones.entries.length === 0) return buildEmptyTable(zones);
  const { observed, declared } = recordLabels.origin;
  return buildTable({
    heading: zones,
    columnWeights: [1, 8, 10, 8],
    columnTitles: ['', observed[language], '', declared[language]].map(buildCaption),
    rows: zones.entries.map(({ number, rows, declaredRows }) => {
      const splitIndex = Math.ceil(rows.length / 2);
      return [
        { text: number, ...textStyles.heading },
        ...[rows.slice(0, splitIndex), rows.slice(splitIndex), declaredRows].map(buildFactStack),
      ];
    }),
  });
}

function buildFactStack(rows: DisplayRow[]): Content {
  const lines = rows.flatMap(({ label, value, note }) => [
    { text: [buildCaption(`${label}: `), value] },
    ...(note ? [buildCaption(note)] : []),
  ]);
  return { stack: lines, lineHeight: 1.15 };
}

export function buildActivityTable(
  activities: DisplayList<DisplayActivity>,
  language: Language,
): Content {
  if (activities.entries.length === 0) return buildEmptyTable(activities);
  return buildTable({
    heading: activities,
    columnWeights: [6, 17, 6, 7, 14],
    columnTitles: [
      buildCaption(recordLabels.date[language]),
      buildCaption(recordLabels.activity[language]),
      { ...buildCaption(recordLabels.quantity[language]), alignment: 'right' },
      { ...buildCaption(recordLabels.cost[language]), alignment: 'right' },
      { ...buildCaption(recordLabels.satelliteCheck[language]), marginLeft: CHECK_INDENT },
    ],
    rows: activities.entries.map(buildActivityCells),
  });
}

function buildActivityCells({
  date,
  title,
  note,
  quantity,
  cost,
  check,
}: DisplayActivity): TableCell[] {
  return [
    date,
    // pdfmake drops an unbreakable row that is taller than a page, as many line breaks would make it.
    [{ text: title, bold: true }, ...(note ? [buildCaption(note.replace(/\s+/g, ' '))] : [])],
    { text: quantity ?? '', alignment: 'right' },
    { text: cost ?? '', alignment: 'right' },
    {
      marginLeft: CHECK_INDENT,
      stack: check
        ? [
            { text: check.label, bold: true, color: getVerdictColor(check) },
            buildCaption(check.reason),
          ]
        : [],
    },
  ];
}

export function buildBoundaryTable({ coordinates }: Polygon, language: Language): Content {
  // Each ring starts a row and is numbered from 1, which tells a hole from the outer ring.
  const rows = coordinates.flatMap((ring) => {
    const corners = listVertices(ring).map(([longitude, latitude], index) => ({
      text: [buildCaption(`${index + 1}:  `), formatCoordinates({ latitude, longitude })],
    }));
    return chunk(corners, CORNERS_PER_ROW);
  });
  const columnIndexes = range(CORNERS_PER_ROW);
  return buildTable({
    heading: describeHeading(pdfLabels.boundary, 'declared', language),
    columnWeights: columnIndexes.map(() => 1),
    rows: rows.map((row) => columnIndexes.map((index) => row[index] ?? '')),
  });
}

function buildEmptyTable(list: DisplayList<unknown>): Content {
  return buildTable({ heading: list, columnWeights: [1], rows: [[list.emptyText]] });
}
