import type { Activity } from '@farm/core/activities/schemas';
import type { Field } from '@farm/core/fields/schemas';
import { toLira } from '@farm/core/money/money';
import { toDekar } from '@farm/core/numbers/dekar';
import type { Period } from '@farm/core/record/production-history';
import { type Cell, formatSpreadsheetCsv } from '@farm/core/record/spreadsheet-csv';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../services/services';
import { useErrorToast } from '../../ui/toast';
import { useActivityText } from '../activities/use-activity-text';
import { buildFileName } from './file-name';

/** A season with no activities has one row, with no `activity`. */
type Row = Period & { activity?: Activity };

/** Shares `periods` as one CSV table, with a row for each activity. */
export function useHistoryExport(field: Field, periods: Period[]) {
  const { t } = useTranslation();
  const { files } = useServices();
  const { getTitle, getUnitLabel } = useActivityText();

  const columns: [heading: string, getCell: (row: Row) => Cell][] = [
    [t('record.export.field'), () => field.name],
    [t('record.export.area'), ({ areaHa }) => roundToHundredths(toDekar(areaHa))],
    [t('fields.details.crop'), ({ season }) => season && t(`crops.${season.crop}`)],
    [t('record.export.seasonStart'), ({ season }) => season && { date: season.start }],
    [t('activities.form.date'), ({ activity }) => activity && { date: activity.date }],
    [t('record.export.activity'), ({ activity }) => activity && getTitle(activity)],
    [t('activities.form.qty'), ({ activity }) => activity?.qty],
    [t('activities.form.unit'), ({ activity }) => activity && getUnitLabel(activity.unit)],
    [t('activities.form.cost'), ({ activity }) => activity?.cost],
    [t('activities.form.note'), ({ activity }) => activity?.note],
    [
      t('record.export.seasonYield'),
      ({ totals }) => totals.harvest && roundToHundredths(totals.harvest.kgPerDekar),
    ],
    [
      t('record.export.seasonCost'),
      ({ totals }) => totals.cost && toLira(totals.cost.kurusPerDekar),
    ],
  ];

  function shareHistory() {
    const headings = columns.map(([heading]) => heading);
    const rows = periods.flatMap(listRows).map((row) => columns.map(([, getCell]) => getCell(row)));
    return files.shareFile({
      name: buildFileName([t('record.title'), field.name], 'csv'),
      mediaType: 'text/csv',
      content: formatSpreadsheetCsv([headings, ...rows]),
    });
  }

  return useMutation({ mutationFn: shareHistory, onError: useErrorToast() });
}

function listRows(period: Period): Row[] {
  if (period.activities.length === 0) return [period];
  return period.activities.map((activity) => ({ ...period, activity }));
}

function roundToHundredths(value: number): number {
  return Number(value.toFixed(2));
}
