import { addDays } from '@farm/core/calendar/calendar-date';
import type { WeatherReport } from '@farm/core/weather/schemas';
import { scaleLinear } from 'd3-scale';
import { View } from 'react-native';

import { useToday } from '../../api/use-today';
import { ForecastRow } from './forecast-row';
import { listReportDays } from './report-days';

const ROW_COUNT = 7;

export function ForecastList({ report }: { report: WeatherReport }) {
  const today = useToday();
  const days = listReportDays(report, { start: today, end: addDays(today, ROW_COUNT - 1) });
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
