import type { RouteTable } from '../api/route';
import { forecastQuerySchema, historyQuerySchema, weatherReportSchema } from './schemas';

export const weatherRoutes = {
  getWeatherForecast: {
    method: 'GET',
    path: '/weather/forecast',
    summary: 'Daily weather at a position for 7 days from today',
    access: 'producer',
    query: forecastQuerySchema,
    response: { kind: 'json', schema: weatherReportSchema },
  },
  getWeatherHistory: {
    method: 'GET',
    path: '/weather/history',
    summary: 'Daily weather at a position for up to a year, ending today at the latest',
    access: 'producer',
    query: historyQuerySchema,
    response: { kind: 'json', schema: weatherReportSchema },
  },
} as const satisfies RouteTable;
