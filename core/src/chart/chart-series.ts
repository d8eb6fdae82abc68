import { addDays, type CalendarDate, countDaysBetween } from '../calendar/calendar-date';
import type { Palette } from '../look/palette';

export interface ChartPoint {
  date: CalendarDate;
  /** Null is a missing value. It breaks a line, and is shaded among bars. */
  value: number | null;
}

export interface ChartSeries {
  label: string;
  color: keyof Palette;
  /** Defaults to `line`. A dashed line tells a second series from the first without colour. */
  shape?: 'line' | 'dashedLine' | 'bars';
  /** Oldest first. */
  points: ChartPoint[];
}

type DefinedPoint = ChartPoint & { value: number };

function isDefinedPoint(point: ChartPoint): point is DefinedPoint {
  return point.value !== null;
}

export function listDefinedPoints({ points }: ChartSeries): DefinedPoint[] {
  return points.filter(isDefinedPoint);
}

export function findValueOn({ points }: ChartSeries, date: CalendarDate): number | null {
  return points.find((point) => point.date === date)?.value ?? null;
}

/** The dates on which any series has a value, oldest first. */
export function listDefinedDates(series: ChartSeries[]): CalendarDate[] {
  return [...new Set(series.flatMap(listDefinedPoints).map(({ date }) => date))].sort();
}

/** The runs of points between null values. */
export function splitAtGaps(points: ChartPoint[]): DefinedPoint[][] {
  const segments: DefinedPoint[][] = [[]];
  for (const point of points) {
    if (isDefinedPoint(point)) segments.at(-1)?.push(point);
    else segments.push([]);
  }
  return segments.filter((segment) => segment.length > 0);
}

/** Breaks the line wherever consecutive `points` are more than `maxGapDays` apart. */
export function insertGaps(points: ChartPoint[], maxGapDays: number): ChartPoint[] {
  return points.flatMap((point, index) => {
    const next = points[index + 1];
    const hasGap = next !== undefined && countDaysBetween(point.date, next.date) > maxGapDays;
    return hasGap ? [point, { date: addDays(point.date, 1), value: null }] : [point];
  });
}
