import type { ChartData } from '../../chart/chart-layout';
import { insertGaps } from '../../chart/chart-series';
import { MAX_CURVE_GAP_DAYS } from '../../imagery/curve-gap';
import { formatsByLanguage } from '../../text/formats';
import type { Language } from '../../text/language';
import type { RecordedSeason } from '../schemas';
import { recordLabels } from './record-labels';

export function describeCurve(
  { start, end, declared, observed }: RecordedSeason,
  language: Language,
): ChartData {
  const { formatNumber } = formatsByLanguage[language];
  const { curve, greenUp, peak, harvestWindow } = observed;
  const points = curve.map(({ date, index }) => ({ date, value: index }));
  // Scenes, stages and even a harvest can lie outside the declared season.
  const dates = [
    ...[start, end, greenUp, peak?.date, harvestWindow?.start, harvestWindow?.end].flatMap(
      (date) => date ?? [],
    ),
    ...[...curve, ...declared.activities].map(({ date }) => date),
  ].sort();

  return {
    series: [
      {
        label: recordLabels.index[language],
        color: 'text',
        points: insertGaps(points, MAX_CURVE_GAP_DAYS),
      },
    ],
    period: { start: dates[0] ?? start, end: dates.at(-1) ?? end },
    includedValues: [0, 1],
    formatValue: (index) => formatNumber(index, 2),
    formatTick: (index) => formatNumber(index, 1),
  };
}
