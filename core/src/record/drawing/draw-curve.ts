import { type ChartLayout, computeChartLayout } from '../../chart/chart-layout';
import { type ChartSeries, listDefinedPoints, splitAtGaps } from '../../chart/chart-series';
import { formatsByLanguage } from '../../text/formats';
import { describeCurve } from '../display/describe-curve';
import { recordLabels } from '../display/record-labels';
import type { RecordedSeason } from '../schemas';
import { computeCurveAnnotations } from './curve-annotations';
import { drawAnnotation } from './draw-annotation';
import { drawLegend, type LegendOptions } from './draw-legend';
import { createElement, createSvg, createText } from './svg-element';

interface CurveOptions extends LegendOptions {
  fontFamily: string;
}

/** A season's index curve with its phenology, its activities and a legend. */
export function drawCurveSvg(
  season: RecordedSeason,
  options: CurveOptions,
): { svg: string; height: number } {
  const { language, width, fontSize, fontFamily, palette } = options;
  const data = describeCurve(season, language);
  const layout = computeChartLayout(data, width, fontSize);
  const { background, foreground } = computeCurveAnnotations(season, layout);
  const legend = drawLegend(layout.height, options);
  const height = legend.bottom;
  const svg = createSvg(
    { width, height, 'font-family': fontFamily, 'font-size': fontSize, fill: palette.mutedText },
    [
      ...background.map((annotation) => drawAnnotation(annotation, palette)),
      ...drawAxes(layout, options),
      ...data.series.flatMap((series) => drawSeries(series, layout, options)),
      ...foreground.map((annotation) => drawAnnotation(annotation, palette)),
      ...legend.elements,
    ],
  );
  return { svg, height };
}

function drawAxes(layout: ChartLayout, { language, fontSize, palette }: CurveOptions): string[] {
  const { plot, labelWidth, valueTicks, dateTicks, dateStyle, tickBottom, getX, getLabelX } =
    layout;
  const { formatDate } = formatsByLanguage[language];
  return [
    ...valueTicks.flatMap(({ y, label }) => [
      createElement('path', {
        d: `M${plot.left} ${y}H${plot.right}`,
        stroke: palette.divider,
        'stroke-width': 0.5,
      }),
      createText(label, { x: labelWidth, y: y + fontSize / 3, 'text-anchor': 'end' }),
    ]),
    ...dateTicks.flatMap((date) => [
      createElement('path', {
        d: `M${getX(date)} ${plot.bottom}V${tickBottom}`,
        stroke: palette.outline,
      }),
      createText(formatDate(date, dateStyle), {
        x: getLabelX(date),
        y: tickBottom + fontSize,
        'text-anchor': 'middle',
      }),
    ]),
  ];
}

function drawSeries(
  series: ChartSeries,
  { plot, getX, getY }: ChartLayout,
  { language, palette }: CurveOptions,
): string[] {
  const points = listDefinedPoints(series);
  if (points.length === 0) {
    const center = { x: (plot.left + plot.right) / 2, y: (plot.top + plot.bottom) / 2 };
    return [createText(recordLabels.noCurve[language], { ...center, 'text-anchor': 'middle' })];
  }
  return splitAtGaps(series.points).map((segment) =>
    createElement('polyline', {
      points: segment.map(({ date, value }) => `${getX(date)},${getY(value)}`).join(' '),
      fill: 'none',
      stroke: palette[series.color],
      'stroke-width': 1.5,
      'stroke-linejoin': 'round',
    }),
  );
}
