import { Circle, G, Polyline } from 'react-native-svg';

import { useColors } from '../theme';
import type { ChartLayout } from './chart-layout';
import { type ChartSeries, splitAtGaps } from './chart-series';

const DOT_RADIUS = 2.75;
/** With more points than this, dots would merge into a thick line. */
const MAX_DOT_COUNT = 60;

export function useLineStroke({ color, isDashed }: ChartSeries) {
  return {
    stroke: useColors()[color],
    strokeWidth: 2,
    strokeDasharray: isDashed ? '6 4' : undefined,
  };
}

export function ChartLine({ series, layout }: { series: ChartSeries; layout: ChartLayout }) {
  const stroke = useLineStroke(series);
  const { getX, getY } = layout;
  const hasDots = series.points.length <= MAX_DOT_COUNT;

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
