import type { WeatherReport } from '@farm/core/weather/schemas';
import type { ComponentType } from 'react';

import { type DailyQuery, useDailyQuery } from '../../offline/daily-query';
import { Panel } from '../../ui/panel';
import { QueryView } from '../../ui/query-view';
import { StaleWeatherBanner } from './stale-weather-banner';

interface WeatherPanelProps {
  title: string;
  dailyQuery: DailyQuery<WeatherReport>;
  Content: ComponentType<{ report: WeatherReport }>;
}

export function WeatherPanel({ title, dailyQuery, Content }: WeatherPanelProps) {
  const query = useDailyQuery(dailyQuery);
  return (
    <Panel title={title}>
      {query.data?.isStale && <StaleWeatherBanner fetchedAt={query.data.fetchedAt} query={query} />}
      <QueryView query={query}>{(report) => <Content report={report} />}</QueryView>
    </Panel>
  );
}
