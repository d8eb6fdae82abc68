import type { ChartAnnotation } from '../../chart/chart-annotation';
import type { Palette } from '../../look/palette';
import { createElement } from './svg-element';

export function drawAnnotation(
  { d, transform, fill, stroke, dashArray }: ChartAnnotation,
  palette: Palette,
): string {
  return createElement('path', {
    d,
    fill: fill ? palette[fill] : 'none',
    stroke: palette[stroke],
    ...(transform && { transform }),
    ...(dashArray && { 'stroke-dasharray': dashArray }),
  });
}
