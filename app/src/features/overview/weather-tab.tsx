import type { Field } from '@farm/core/fields/schemas';
import { useTranslation } from 'react-i18next';

import { useToday } from '../../api/use-today';
import { ScrollContent } from '../../ui/scroll-content';
import { getFieldKey } from '../fields/field-queries';
import { ForecastList } from '../weather/forecast-list';
import { useWeatherSource } from '../weather/use-weather-source';
import { WeatherCredit } from '../weather/weather-credit';
import { WeatherHistory } from '../weather/weather-history';
import { WeatherPanel } from '../weather/weather-panel';
import { buildWeatherQueries } from '../weather/weather-queries';

export function WeatherTab({ field }: { field: Field }) {
  const { t } = useTranslation();
  const today = useToday();
  const { forecast, history } = buildWeatherQueries(useWeatherSource(), {
    keyPrefix: getFieldKey(field.id),
    center: field.center,
    today,
  });

  return (
    <ScrollContent>
      <WeatherPanel
        title={t('weather.forecast.title')}
        dailyQuery={forecast}
        Content={ForecastList}
      />
      <WeatherPanel
        title={t('weather.history.title')}
        dailyQuery={history}
        Content={WeatherHistory}
      />
      <WeatherCredit />
    </ScrollContent>
  );
}
