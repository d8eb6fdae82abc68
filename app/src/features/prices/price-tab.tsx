import { type Crop, isSpecificCrop } from '@farm/core/crops/crop';
import type { Field } from '@farm/core/fields/schemas';
import { useTranslation } from 'react-i18next';

import { QueryView } from '../../ui/query-view';
import { ScrollContent } from '../../ui/scroll-content';
import { StateMessage } from '../../ui/state-message';
import { usePriceSeries, useSeriesChoice } from './price-queries';
import { SeriesPanels } from './series-panels';
import { SeriesSelect } from './series-select';

export function PriceTab({ field: { crop } }: { field: Field }) {
  const { t } = useTranslation();
  if (isSpecificCrop(crop)) return <CropPrices crop={crop} />;

  return (
    <StateMessage
      icon="tag-off-outline"
      title={t('prices.noCrop.title')}
      message={t('prices.noCrop.message', { crop: t(`crops.${crop}`) })}
    />
  );
}

function CropPrices({ crop }: { crop: Crop }) {
  const { t } = useTranslation();
  const query = usePriceSeries(crop);
  const { chosenKey, isPending, chooseSeries } = useSeriesChoice(crop);
  // Another market's price must not flash before the chosen one.
  if (isPending) return null;

  return (
    <QueryView query={query}>
      {(allSeries) => {
        const series = allSeries.find(({ key }) => key === chosenKey) ?? allSeries[0];
        return series ? (
          <ScrollContent>
            <SeriesSelect allSeries={allSeries} value={series.key} onChange={chooseSeries} />
            <SeriesPanels key={series.key} series={series} />
          </ScrollContent>
        ) : (
          <StateMessage
            icon="tag-outline"
            title={t('prices.empty.title')}
            message={t('prices.empty.message', { crop: t(`crops.${crop}`) })}
          />
        );
      }}
    </QueryView>
  );
}
