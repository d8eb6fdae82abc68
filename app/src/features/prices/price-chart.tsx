import type { CalendarDate } from '@farm/core/calendar/calendar-date';
import { insertGaps } from '@farm/core/chart/chart-series';
import type { PriceHistory } from '@farm/core/prices/price-series';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormats } from '../../i18n/use-formats';
import { Chart } from '../../ui/chart/chart';

/** Spans a holiday and a weekly bulletin's missed week, but not a season without trading. */
const MAX_GAP_DAYS = 14;

export function PriceChart({ history: { period, prices } }: { history: PriceHistory }) {
  const { t } = useTranslation();
  const { formatLira } = useFormats();
  const [selectedDate, setSelectedDate] = useState<CalendarDate>();
  const points = insertGaps(
    prices.map(({ date, pricePerKg }) => ({ date, value: pricePerKg })),
    MAX_GAP_DAYS,
  );

  return (
    <Chart
      series={[{ label: t('prices.chart.series'), color: 'text', points }]}
      period={period}
      formatValue={formatLira}
      selectedDate={selectedDate}
      onSelectDate={setSelectedDate}
    />
  );
}
