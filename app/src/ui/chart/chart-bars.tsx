import type { ChartLayout } from '@farm/core/chart/chart-layout';
import { type ChartSeries, listDefinedPoints } from '@farm/core/chart/chart-series';
import { Path } from 'react-native-svg';

import { useColors } from '../theme';

const BAR_SHARE_OF_DAY = 0.7;
const MIN_BAR_WIDTH = 1.5;
const MAX_BAR_WIDTH = 16;
/** A zero keeps a visible stub, which tells it from a missing value. */
const MIN_BAR_HEIGHT = 1.5;

/** One bar a day, rising from zero. A day with a null value is shaded from top to bottom. */
export function ChartBars({ series, layout }: { series: ChartSeries; layout: ChartLayout }) {
  const colors = useColors();
  const { plot, dayWidth, getX, getY } = layout;
  const baseY = getY(0);
  const barWidth = Math.min(Math.max(dayWidth * BAR_SHARE_OF_DAY, MIN_BAR_WIDTH), MAX_BAR_WIDTH);

  // Two paths in all, because each SVG element is a native view and a year has 365 bars.
  const gapCommands = series.points
    .filter(({ value }) => value === null)
    .map(({ date }) => `M${getX(date)} ${plot.bottom}V${plot.top}`);
  const barCommands = listDefinedPoints(series).map(
    ({ date, value }) => `M${getX(date)} ${baseY}V${Math.min(getY(value), baseY - MIN_BAR_HEIGHT)}`,
  );

  return (
    <>
      <Path
        d={gapCommands.join('')}
        stroke={colors.divider}
        strokeOpacity={0.6}
        strokeWidth={Math.min(dayWidth, MAX_BAR_WIDTH)}
      />
      <Path d={barCommands.join('')} stroke={colors[series.color]} strokeWidth={barWidth} />
    </>
  );
}
