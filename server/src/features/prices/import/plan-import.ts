import type { ImportPreview, ImportRequest } from '@farm/core/prices/import-schemas';
import { foldText } from '@farm/core/text/fold-text';

import type { Database } from '../../../db/database';
import type { SheetPrices } from '../sheet/extract-prices';
import type { SheetPrice, SheetSeries } from '../sheet/series-collector';
import { compareSeries } from './compare-series';
import { listStoredPrices } from './series-store';

const MAX_LISTED_ROW_COUNTS = { added: 200, changed: 200, unchanged: 200, queried: 500 };

/** Works one series at a time, so that other requests are served between the queries. */
export async function planImport(
  db: Database,
  { series: allSeries, ...summary }: SheetPrices,
  { market, acceptedKeys }: Pick<ImportRequest, 'market' | 'acceptedKeys'>,
) {
  const preview: ImportPreview = {
    ...summary,
    added: { count: 0, rows: [] },
    changed: { count: 0, rows: [] },
    unchanged: { count: 0, rows: [] },
    queried: { count: 0, rows: [] },
  };
  const acceptedKeySet = new Set(acceptedKeys === 'all' ? [] : acceptedKeys);
  const writes: SheetSeries[] = [];
  let acceptedQueryCount = 0;

  for (const series of allSeries) {
    const { crop, grade } = series;
    const seriesKey = `${crop}/${foldText(grade)}`;
    const storedPrices = await listStoredPrices(db, market, series);
    const prices: SheetPrice[] = [];
    for (const { price, storedPricePerKg, reference } of compareSeries(
      series.prices,
      storedPrices,
    )) {
      const key = `${seriesKey}/${price.date}`;
      const isAccepted = acceptedKeys === 'all' || acceptedKeySet.has(key);
      const outcome = reference && !isAccepted ? 'queried' : getOutcome(price, storedPricePerKg);
      if (reference && isAccepted) acceptedQueryCount += 1;
      if (outcome === 'added' || outcome === 'changed') prices.push(price);

      const group = preview[outcome];
      group.count += 1;
      if (group.count <= MAX_LISTED_ROW_COUNTS[outcome]) {
        group.rows.push({ ...price, key, crop, grade, storedPricePerKg, reference });
      }
    }
    if (prices.length > 0) writes.push({ crop, grade, prices });
  }
  return { preview, writes, acceptedQueryCount };
}

function getOutcome({ pricePerKg }: SheetPrice, storedPricePerKg: number | null) {
  if (storedPricePerKg === null) return 'added';
  return storedPricePerKg === pricePerKg ? 'unchanged' : 'changed';
}
