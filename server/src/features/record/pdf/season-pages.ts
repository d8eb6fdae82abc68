import { computeCenter } from '@farm/core/geometry/bounds';
import { lightPalette } from '@farm/core/look/palette';
import { describeSeason } from '@farm/core/record/display/describe-season';
import type { DisplaySection, DisplayVerdict } from '@farm/core/record/display/display-types';
import { describeHeading, recordLabels } from '@farm/core/record/display/record-labels';
import { drawCurveSvg } from '@farm/core/record/drawing/draw-curve';
import { drawOutlineSvg } from '@farm/core/record/drawing/draw-outline';
import type { FieldRecord, RecordedSeason, RecordedZone } from '@farm/core/record/schemas';
import { formatCoordinates, formatsByLanguage } from '@farm/core/text/formats';
import type { Language } from '@farm/core/text/language';
import type { Content } from 'pdfmake';

import { buildActivityTable, buildZoneTable } from './list-tables';
import { buildCaption, buildTable, getVerdictColor } from './pdf-blocks';
import { pdfLabels } from './pdf-labels';
import { BLOCK_GAP, BODY_FONT, CONTENT_WIDTH, textStyles } from './pdf-theme';
import type { RecordPdfInput } from './record-pdf-input';

const OUTLINE_SIZE = 160;

const drawingStyle = { fontFamily: BODY_FONT, palette: lightPalette };

export function buildSeasonPages(
  input: RecordPdfInput,
  record: FieldRecord,
  season: RecordedSeason,
): Content[] {
  const { language } = input;
  const { title, period, cropCheck, sections, zones, activities } = describeSeason(
    season,
    record.asOf,
    language,
  );
  const { fontSize } = textStyles.caption;
  return [
    buildFieldSummary(input, record, `${title} · ${period}`, season.observed.zones),
    record.isReadingImagery
      ? { text: recordLabels.readingImagery[language], background: lightPalette.noticeTint }
      : [],
    buildCropCheck(cropCheck, language),
    { ...buildCaption(recordLabels.curve[language]), marginTop: BLOCK_GAP / 2 },
    {
      svg: drawCurveSvg(season, { ...drawingStyle, language, width: CONTENT_WIDTH, fontSize }).svg,
    },
    buildSections(sections),
    buildZoneTable(zones, language),
    buildActivityTable(activities, language),
  ];
}

export function buildFieldSummary(
  { language, producerName }: RecordPdfInput,
  { field: { name, polygon, areaHa, irrigated } }: FieldRecord,
  subtitle: string,
  zones: RecordedZone[],
): Content {
  const width = CONTENT_WIDTH - OUTLINE_SIZE - BLOCK_GAP;
  const rows = [
    [buildCaption(pdfLabels.owner[language]), producerName],
    [buildCaption(recordLabels.area[language]), formatsByLanguage[language].formatArea(areaHa)],
    [
      buildCaption(pdfLabels.irrigation[language]),
      pdfLabels[irrigated ? 'irrigated' : 'notIrrigated'][language],
    ],
    [buildCaption(pdfLabels.center[language]), formatCoordinates(computeCenter(polygon))],
  ];
  const heading = describeHeading(pdfLabels.field, 'declared', language);
  return {
    columnGap: BLOCK_GAP,
    columns: [
      {
        width,
        stack: [
          { text: name, ...textStyles.title },
          { text: subtitle, fontSize: 12 },
          buildTable({ heading, columnWeights: [1, 4], rows, width }),
        ],
      },
      {
        width: OUTLINE_SIZE,
        svg: drawOutlineSvg(polygon, zones, { ...drawingStyle, size: OUTLINE_SIZE }),
      },
    ],
  };
}

function buildCropCheck(check: DisplayVerdict, language: Language): Content {
  return buildTable({
    heading: describeHeading(recordLabels.cropCheck, 'observed', language),
    columnWeights: [1, 3],
    rows: [
      [
        { text: check.label, ...textStyles.heading, color: getVerdictColor(check) },
        { text: check.reason, marginTop: 3 },
      ],
    ],
  });
}

function buildSections(sections: DisplaySection[]): Content {
  const width = (CONTENT_WIDTH + BLOCK_GAP) / sections.length - BLOCK_GAP;
  const columns = sections.map((section) => {
    const rows = section.rows.map(({ label, value, note }) => [
      {
        stack: [
          buildCaption(label),
          { text: [{ text: value, bold: true }, buildCaption(note ? `   ${note}` : '')] },
        ],
      },
    ]);
    return buildTable({ heading: section, columnWeights: [1], rows, width });
  });
  return { columns, columnGap: BLOCK_GAP, unbreakable: true };
}
