import type { ChartLayout } from '@farm/core/chart/chart-layout';
import { type ChartSeries, splitAtGaps } from '@farm/core/chart/chart-series';
import { Circle, G, Polyline } from 'react-native-svg';

import { useColors } from '../theme';

const DOT_RADIUS = 2.75;
/** On average. Closer dots would merge into a thick line. */
const MIN_DOT_SPACING = 10;

export function useLineStroke({ color, shape }: ChartSeries) {
  return {
    stroke: useColors()[color],
    strokeWidth: 2,
    strokeDasharray: shape === 'dashedLine' ? '6 4' : undefined,
  };
}

export function ChartLine({ series, layout }: { series: ChartSeries; layout: ChartLayout }) {
  const stroke = useLineStroke(series);
  const { plot, getX, getY } = layout;
  const hasDots = (plot.right - plot.left) / series.points.length >= MIN_DOT_SPACING;

  return splitAtGaps(series.points).map((segment, index) => (
    <G key={index}>
      <Polyline
        {...stroke}
        points={segment.map(({ date, value }) => `${getX(date)},${getY(value)}`).join(' ')}
        fill="none"
        strokeLinejoin="round"
      />
      {(hasDots || segment.length === 1) &&
        segment.map(({ date, value }) => (
          <Circle key={date} cx={getX(date)} cy={getY(value)} r={DOT_RADIUS} fill={stroke.stroke} />
        ))}
    </G>
  ));
}
