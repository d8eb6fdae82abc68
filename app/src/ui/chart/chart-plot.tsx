import type { CalendarDate } from '@farm/core/calendar/calendar-date';
import type { ChartAnnotation, ChartAnnotations } from '@farm/core/chart/chart-annotation';
import {
  type ChartData,
  type ChartLayout,
  computeChartLayout,
} from '@farm/core/chart/chart-layout';
import { listDefinedDates } from '@farm/core/chart/chart-series';
import { least } from 'd3-array';
import { useRef, useState } from 'react';
import { type GestureResponderEvent, StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg from 'react-native-svg';

import { typography } from '../theme';
import { AnnotationPath } from './annotation-path';
import { ChartAxes } from './chart-axes';
import { ChartBars } from './chart-bars';
import { ChartLine } from './chart-line';
import { ChartCursor } from './chart-selection';

export interface AnnotatedChartData extends ChartData {
  computeAnnotations?: (layout: ChartLayout) => ChartAnnotations;
}

interface ChartPlotProps {
  data: AnnotatedChartData;
  selectedDate: CalendarDate;
  onSelectDate: (date: CalendarDate) => void;
}

export function ChartPlot({ data, selectedDate, onSelectDate }: ChartPlotProps) {
  const { fontScale } = useWindowDimensions();
  const [width, setWidth] = useState(0);
  const pageLeftRef = useRef(0);
  const layout = computeChartLayout(data, width, typography.caption.fontSize * fontScale);
  const annotations = data.computeAnnotations?.(layout);

  function selectTouchedDate({ nativeEvent }: GestureResponderEvent) {
    const x = nativeEvent.pageX - pageLeftRef.current;
    const nearestDate = least(listDefinedDates(data.series), (date) =>
      Math.abs(layout.getX(date) - x),
    );
    if (nearestDate !== undefined) onSelectDate(nearestDate);
  }

  function startGesture(event: GestureResponderEvent) {
    // During a move, Android measures `locationX` from whichever view is under the finger.
    pageLeftRef.current = event.nativeEvent.pageX - event.nativeEvent.locationX;
    selectTouchedDate(event);
  }

  return (
    <View
      style={[styles.plot, { height: layout.height }]}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderGrant={startGesture}
      onResponderMove={selectTouchedDate}
    >
      {width > 0 && (
        <Svg width={width} height={layout.height}>
          {annotations?.background.map(renderAnnotation)}
          <ChartAxes layout={layout} />
          {data.series.map((series) => {
            const Shape = series.shape === 'bars' ? ChartBars : ChartLine;
            return <Shape key={series.label} series={series} layout={layout} />;
          })}
          {annotations?.foreground.map(renderAnnotation)}
          <ChartCursor series={data.series} date={selectedDate} layout={layout} />
        </Svg>
      )}
    </View>
  );
}

function renderAnnotation(annotation: ChartAnnotation, index: number) {
  return <AnnotationPath key={index} {...annotation} />;
}

const styles = StyleSheet.create({
  plot: { pointerEvents: 'box-only' },
});
