import { scaleLinear, scaleUtc } from 'd3-scale';

import { type CalendarDate, countDaysBetween, type DateRange } from '../calendar/calendar-date';
import { type ChartSeries, listDefinedPoints } from './chart-series';

const PLOT_HEIGHT = 160;
/** Room for the selected point's marker, and for half of the top label. */
const PLOT_INSET = 12;
const VALUE_TICK_COUNT = 4;
const TICK_LENGTH = 4;
// SVG text cannot be measured before it is drawn, so these are estimates, in font sizes.
const CHARACTER_WIDTH_EM = 0.55;
const DATE_TICK_SPACING_EM = 4.5;
const DATE_AXIS_HEIGHT_EM = 1.8;
const DATE_LABEL_HALF_WIDTH_EM = 1.7;

export interface ChartData {
  series: ChartSeries[];
  /** The date axis. It must include every point. */
  period: DateRange;
  /** Values that the value axis includes whatever the data, such as 0. */
  includedValues?: number[];
  formatValue: (value: number) => string;
  /** For the value axis. Defaults to `formatValue`. */
  formatTick?: (value: number) => string;
}

export type ChartLayout = ReturnType<typeof computeChartLayout>;

export function estimateTextWidth(text: string, fontSize: number): number {
  return text.length * CHARACTER_WIDTH_EM * fontSize;
}

/** Scales and ticks, in dp from the chart's top left corner. */
export function computeChartLayout(data: ChartData, width: number, fontSize: number) {
  const { series, period, includedValues = [], formatTick = data.formatValue } = data;
  const values = [
    ...includedValues,
    ...series.flatMap(listDefinedPoints).map(({ value }) => value),
  ];
  const top = PLOT_INSET;
  const bottom = top + PLOT_HEIGHT;
  const getY = scaleLinear([Math.min(...values), Math.max(...values)], [bottom, top]).nice(
    VALUE_TICK_COUNT,
  );
  const valueTicks = getY
    .ticks(VALUE_TICK_COUNT)
    .map((value) => ({ y: getY(value), label: formatTick(value) }));

  const labelWidth = Math.max(...valueTicks.map(({ label }) => estimateTextWidth(label, fontSize)));
  const left = labelWidth + PLOT_INSET;
  const right = width - PLOT_INSET;
  const dateScale = scaleUtc([Date.parse(period.start), Date.parse(period.end)], [left, right]);
  const tickCount = Math.max((right - left) / (DATE_TICK_SPACING_EM * fontSize), 1);
  const candidateTicks = dateScale
    .ticks(tickCount)
    // Over a few days, d3 also places ticks between midnights.
    .filter((tick) => tick.getUTCHours() === 0)
    .map((tick): CalendarDate => tick.toISOString().slice(0, 'YYYY-MM-DD'.length));
  // d3 has no interval between a week and a month, so it may return twice `tickCount`.
  const tickStride = Math.ceil(candidateTicks.length / Math.ceil(tickCount));
  const dateTicks = candidateTicks.filter((_tick, index) => index % tickStride === 0);
  const dateStyle = dateTicks.every((date) => date.endsWith('-01'))
    ? ('month' as const)
    : ('dayMonth' as const);
  const getX = (date: CalendarDate) => dateScale(Date.parse(date));

  return {
    width,
    height: bottom + DATE_AXIS_HEIGHT_EM * fontSize,
    plot: { left, right, top, bottom },
    fontSize,
    labelWidth,
    dayWidth: (right - left) / Math.max(countDaysBetween(period.start, period.end), 1),
    valueTicks,
    dateTicks,
    dateStyle,
    tickBottom: bottom + TICK_LENGTH,
    getX,
    getLabelX: (date: CalendarDate) =>
      Math.min(getX(date), width - DATE_LABEL_HALF_WIDTH_EM * fontSize),
    getY,
  };
}
