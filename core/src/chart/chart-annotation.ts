import type { Palette } from '../look/palette';

/** An SVG path in a chart's coordinates. Without `fill` it is only outlined. */
export interface ChartAnnotation {
  d: string;
  transform?: string;
  fill?: keyof Palette;
  stroke: keyof Palette;
  dashArray?: string;
}

export interface ChartAnnotations {
  /** Drawn under the axes and the series. */
  background: ChartAnnotation[];
  foreground: ChartAnnotation[];
}
