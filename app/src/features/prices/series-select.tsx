import type { PriceSeries } from '@farm/core/prices/price-series';
import { foldText } from '@farm/core/text/fold-text';
import { sort } from 'd3-array';
import { useTranslation } from 'react-i18next';

import { useFormats } from '../../i18n/use-formats';
import { Select } from '../../ui/form/select';

interface SeriesSelectProps {
  allSeries: PriceSeries[];
  /** A series' `key`. */
  value: string;
  onChange: (key: string) => void;
}

/** Each option shows its latest price, so the list also compares the markets. */
export function SeriesSelect({ allSeries, value, onChange }: SeriesSelectProps) {
  const { t } = useTranslation();
  const { formatDate, formatLira } = useFormats();
  const options = allSeries.map(({ key, latest: { market, grade, date, pricePerKg } }) => ({
    value: key,
    label: grade === '' ? market : `${market} · ${grade}`,
    description: `${formatLira(pricePerKg)} ${t('prices.perKg')} · ${formatDate(date)}`,
  }));

  return (
    <Select
      label={t('prices.marketAndGrade')}
      options={sort(options, ({ label }) => foldText(label))}
      value={value}
      onChange={onChange}
    />
  );
}
