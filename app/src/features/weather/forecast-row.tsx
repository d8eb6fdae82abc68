import type { DailyWeather } from '@farm/core/weather/daily-weather';
import { hasUnknownHazard, listHazards } from '@farm/core/weather/hazards';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useFormats } from '../../i18n/use-formats';
import { Badge } from '../../ui/badge';
import { Text } from '../../ui/text';
import { CORNER_RADIUS, spacing, useColors } from '../../ui/theme';
import { HazardBadge } from './hazard-badge';

const UNKNOWN_VALUE_TEXT = '–';
const DATE_WIDTH = 52;

interface ForecastRowProps {
  day: DailyWeather;
  isToday: boolean;
  /** A temperature's position, in percent, between the week's lowest and highest. */
  getPositionPct: (temperatureC: number) => number;
}

export function ForecastRow({ day, isToday, getPositionPct }: ForecastRowProps) {
  const { t } = useTranslation();
  const { formatDate, formatTemperature, formatRain } = useFormats();
  const colors = useColors();
  const dateWidth = DATE_WIDTH * useWindowDimensions().fontScale;
  const { date, minTemperatureC, maxTemperatureC, precipitationMm } = day;
  const hazards = listHazards(day);
  const isIncomplete = hasUnknownHazard(day);

  const formatValues = (unknownText: string) => ({
    low: minTemperatureC === null ? unknownText : formatTemperature(minTemperatureC),
    high: maxTemperatureC === null ? unknownText : formatTemperature(maxTemperatureC),
    rain: precipitationMm === null ? unknownText : formatRain(precipitationMm),
  });
  const { low, high, rain } = formatValues(UNKNOWN_VALUE_TEXT);
  const accessibleName = [
    `${formatDate(date, 'weekday')} ${formatDate(date, 'dayMonth')}`,
    t('weather.forecast.values', formatValues(t('chart.noData'))),
    ...hazards.map((hazard) => t(`weather.hazards.${hazard}`)),
    ...(isIncomplete ? [t('weather.forecast.riskUnknown')] : []),
  ].join(', ');

  return (
    <View
      accessible
      role="listitem"
      aria-label={accessibleName}
      style={[styles.row, { borderColor: colors.divider }]}
    >
      <View style={styles.values}>
        <View style={{ minWidth: dateWidth }}>
          <Text variant="label">
            {isToday ? t('weather.forecast.today') : formatDate(date, 'shortWeekday')}
          </Text>
          <Text variant="caption" color="mutedText">
            {formatDate(date, 'dayMonth')}
          </Text>
        </View>
        <Text variant="panelTitle" color="mutedText" style={styles.temperature}>
          {low}
        </Text>
        <View style={[styles.track, { backgroundColor: colors.background }]}>
          {minTemperatureC !== null && maxTemperatureC !== null && (
            <View
              style={[
                styles.range,
                {
                  backgroundColor: colors.text,
                  left: `${getPositionPct(minTemperatureC)}%`,
                  right: `${100 - getPositionPct(maxTemperatureC)}%`,
                },
              ]}
            />
          )}
        </View>
        <Text variant="panelTitle" style={styles.temperature}>
          {high}
        </Text>
        <Text variant="label" color={precipitationMm ? 'water' : 'mutedText'} style={styles.rain}>
          {rain}
        </Text>
      </View>
      {(hazards.length > 0 || isIncomplete) && (
        <View style={[styles.badges, { marginLeft: dateWidth + spacing.xs }]}>
          {hazards.map((hazard) => (
            <HazardBadge key={hazard} hazard={hazard} />
          ))}
          {isIncomplete && (
            <Badge
              tone="notice"
              icon="help-circle-outline"
              label={t('weather.forecast.riskUnknown')}
            />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.sm, borderTopWidth: 1 },
  values: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  temperature: { minWidth: 48, textAlign: 'center' },
  track: { flex: 1, height: 8, borderRadius: CORNER_RADIUS },
  range: { position: 'absolute', top: 0, bottom: 0, minWidth: 2, borderRadius: CORNER_RADIUS },
  rain: { minWidth: 68, textAlign: 'right' },
  badges: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.xs,
  },
});
