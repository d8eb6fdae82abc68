import type { CalendarDate } from '@farm/core/calendar/calendar-date';
import type { ChartLayout } from '@farm/core/chart/chart-layout';
import { type ChartSeries, findValueOn } from '@farm/core/chart/chart-series';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';

import { Text } from '../text';
import { spacing, useColors } from '../theme';
import { useLineStroke } from './chart-line';

const MARKER_RADIUS = 6;
const SAMPLE_SIZE = 16;

interface ChartCursorProps {
  series: ChartSeries[];
  date: CalendarDate;
  layout: ChartLayout;
}

export function ChartCursor({ series, date, layout }: ChartCursorProps) {
  const colors = useColors();
  const x = layout.getX(date);
  return (
    <>
      <Line x1={x} x2={x} y1={layout.plot.top} y2={layout.plot.bottom} stroke={colors.outline} />
      {series.map((line) => {
        const value = findValueOn(line, date);
        return (
          value !== null && (
            <Circle
              key={line.label}
              cx={x}
              cy={layout.getY(value)}
              r={MARKER_RADIUS}
              fill={colors.signal}
              stroke={colors[line.color]}
              strokeWidth={2}
            />
          )
        );
      })}
    </>
  );
}

/** A series' value on the selected date. It is also the series' legend. */
export function ChartReading({ series, valueText }: { series: ChartSeries; valueText: string }) {
  const stroke = useLineStroke(series);
  const middle = SAMPLE_SIZE / 2;
  const sample =
    series.shape === 'bars'
      ? { x1: middle, x2: middle, y1: 2, y2: SAMPLE_SIZE - 2, strokeWidth: middle }
      : { x2: SAMPLE_SIZE, y1: middle, y2: middle };

  return (
    <View style={styles.reading}>
      <View style={styles.legend}>
        <Svg width={SAMPLE_SIZE} height={SAMPLE_SIZE}>
          <Line {...stroke} {...sample} />
        </Svg>
        <Text variant="caption" color="mutedText">
          {series.label}
        </Text>
      </View>
      <Text variant="panelTitle">{valueText}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  reading: { alignItems: 'flex-end' },
  legend: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
