import { getForecastRange } from '@farm/core/weather/forecast-range';
import type { WeatherReport } from '@farm/core/weather/schemas';
import { scaleLinear } from 'd3-scale';
import { View } from 'react-native';

import { useToday } from '../../api/use-today';
import { ForecastRow } from './forecast-row';
import { listReportDays } from './report-days';

export function ForecastList({ report }: { report: WeatherReport }) {
  const today = useToday();
  const days = listReportDays(report, getForecastRange(today));
  const temperaturesC = days
    .flatMap((day) => [day.minTemperatureC, day.maxTemperatureC])
    .filter((temperatureC) => temperatureC !== null);
  const getPositionPct = scaleLinear(
    [Math.min(...temperaturesC), Math.max(...temperaturesC)],
    [0, 100],
  );

  return (
    <View role="list">
      {days.map((day) => (
        <ForecastRow
          key={day.date}
          day={day}
          isToday={day.date === today}
          getPositionPct={getPositionPct}
        />
      ))}
    </View>
  );
}
