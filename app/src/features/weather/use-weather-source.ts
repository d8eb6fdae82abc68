import { useApi } from '../../api/api-context';
import { useServices } from '../../services/services';
import type { WeatherSource } from '../../services/weather-source';

export function useWeatherSource(): WeatherSource {
  return useServices().createWeatherSource(useApi());
}
