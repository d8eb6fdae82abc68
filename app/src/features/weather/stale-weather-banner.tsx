import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useFormats } from '../../i18n/use-formats';
import { RetryBanner } from '../../ui/retry-banner';

interface StaleWeatherBannerProps {
  /** When the provider last answered the server. */
  fetchedAt: string;
  query: UseQueryResult;
}

export function StaleWeatherBanner({ fetchedAt, query }: StaleWeatherBannerProps) {
  const { t } = useTranslation();
  const time = useFormats().formatDateTime(Date.parse(fetchedAt));
  return <RetryBanner message={t('weather.providerFailed', { time })} query={query} />;
}
