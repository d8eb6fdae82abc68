import type { CalendarDate } from '@farm/core/calendar/calendar-date';
import {
  type ChartSeries,
  findValueOn,
  listDefinedDates,
  listDefinedPoints,
} from '@farm/core/chart/chart-series';
import { greatest, least } from 'd3-array';
import { useTranslation } from 'react-i18next';
import { type AccessibilityActionEvent, StyleSheet, View } from 'react-native';

import { useFormats } from '../../i18n/use-formats';
import { Text } from '../text';
import { spacing } from '../theme';
import { type AnnotatedChartData, ChartPlot } from './chart-plot';
import { ChartReading } from './chart-selection';

interface ChartProps extends AnnotatedChartData {
  /** The date whose values are shown. Unless a series has a point on it, the latest date is. */
  selectedDate: CalendarDate | undefined;
  onSelectDate: (date: CalendarDate) => void;
}

/** Lines and bars over a date axis. A touch, or a screen reader's swipe, selects a date. */
export function Chart({ selectedDate, onSelectDate, ...data }: ChartProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormats();
  const dates = listDefinedDates(data.series);
  const allPoints = data.series.flatMap(({ points }) => points);
  const date = allPoints.find((point) => point.date === selectedDate)?.date ?? dates.at(-1);
  if (date === undefined || dates.length === 0) {
    return <Text color="mutedText">{t('chart.empty')}</Text>;
  }

  const previousDate = dates.filter((candidate) => candidate < date).at(-1);
  const nextDate = dates.find((candidate) => candidate > date);
  const readings = data.series.map((series) => {
    const value = findValueOn(series, date);
    return { series, valueText: value === null ? t('chart.noData') : data.formatValue(value) };
  });
  const readingTexts = readings.map(({ series, valueText }) => `${series.label} ${valueText}`);

  function summarizeSeries(series: ChartSeries): string[] {
    const points = listDefinedPoints(series);
    const lowest = least(points, ({ value }) => value);
    const highest = greatest(points, ({ value }) => value);
    if (!lowest || !highest) return [];
    return [
      t('chart.summary', {
        label: series.label,
        lowest: data.formatValue(lowest.value),
        lowestDate: formatDate(lowest.date),
        highest: data.formatValue(highest.value),
        highestDate: formatDate(highest.date),
      }),
    ];
  }

  function selectAdjacentDate({ nativeEvent }: AccessibilityActionEvent) {
    const adjacentDate = nativeEvent.actionName === 'increment' ? nextDate : previousDate;
    if (adjacentDate !== undefined) onSelectDate(adjacentDate);
  }

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={data.series.flatMap(summarizeSeries).join(' ')}
      aria-valuetext={[formatDate(date), ...readingTexts].join(', ')}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={selectAdjacentDate}
    >
      <View style={styles.readings}>
        <Text variant="label" style={styles.date}>
          {formatDate(date)}
        </Text>
        {readings.map((reading) => (
          <ChartReading key={reading.series.label} {...reading} />
        ))}
      </View>
      <ChartPlot data={data} selectedDate={date} onSelectDate={onSelectDate} />
    </View>
  );
}

const styles = StyleSheet.create({
  readings: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    columnGap: spacing.md,
    marginBottom: spacing.xs,
  },
  date: { flex: 1 },
});
