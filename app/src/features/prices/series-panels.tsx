import { getPriceHistory, type PriceSeries } from '@farm/core/prices/price-series';
import { PRICE_HISTORY_DAYS } from '@farm/core/prices/schemas';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useToday } from '../../api/use-today';
import { useFormats } from '../../i18n/use-formats';
import { Banner } from '../../ui/banner';
import { Panel } from '../../ui/panel';
import { Text } from '../../ui/text';
import { PriceChange } from './price-change';
import { PriceChart } from './price-chart';

export function SeriesPanels({ series }: { series: PriceSeries }) {
  const { t } = useTranslation();
  const { formatDate, formatLira } = useFormats();
  const history = getPriceHistory(series, useToday());
  const isOutdated = history.prices.length === 0;
  const dayCount = PRICE_HISTORY_DAYS;

  return (
    <>
      <Panel>
        <View accessible>
          <Text color="mutedText">
            {t('prices.latestOn', { date: formatDate(series.latest.date) })}
          </Text>
          <Text variant="figure">
            {formatLira(series.latest.pricePerKg)}{' '}
            <Text variant="figure" color="mutedText">
              {t('prices.perKg')}
            </Text>
          </Text>
        </View>
        <PriceChange series={series} />
        {isOutdated && (
          <Banner isCompact icon="history" message={t('prices.outdated', { dayCount })} />
        )}
      </Panel>
      {!isOutdated && (
        <Panel title={t('prices.chart.title', { dayCount })}>
          <PriceChart history={history} />
        </Panel>
      )}
    </>
  );
}
