import type { CalendarDate } from '@farm/core/calendar/calendar-date';
import { greatest, least } from 'd3-array';
import { useTranslation } from 'react-i18next';
import { type AccessibilityActionEvent, StyleSheet, View } from 'react-native';

import { useFormats } from '../../i18n/use-formats';
import { Text } from '../text';
import { spacing } from '../theme';
import type { ChartData } from './chart-layout';
import { ChartPlot } from './chart-plot';
import { ChartReading } from './chart-selection';
import { type ChartSeries, findValueOn, listDefinedDates, listDefinedPoints } from './chart-series';

const MISSING_VALUE_TEXT = '–';

interface ChartProps extends ChartData {
  /** The date whose values are shown. Unless a series has a value on it, the latest date is. */
  selectedDate: CalendarDate | undefined;
  onSelectDate: (date: CalendarDate) => void;
}

/** Lines over a date axis. A touch, or a screen reader's swipe, selects the date to read. */
export function Chart({ selectedDate, onSelectDate, ...data }: ChartProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormats();
  const dates = listDefinedDates(data.series);
  const date = dates.find((candidate) => candidate === selectedDate) ?? dates.at(-1);
  if (date === undefined) return <Text color="mutedText">{t('chart.empty')}</Text>;

  const dateIndex = dates.indexOf(date);
  const readings = data.series.map((series) => {
    const value = findValueOn(series, date);
    return { series, valueText: value === null ? MISSING_VALUE_TEXT : data.formatValue(value) };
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
    const adjacentDate = dates[dateIndex + (nativeEvent.actionName === 'increment' ? 1 : -1)];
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
        <Text variant="label">{formatDate(date)}</Text>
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
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    marginBottom: spacing.xs,
  },
});
