import type { InspectionRequest, SheetInspection } from '@farm/core/prices/import-schemas';
import type { SheetLayout } from '@farm/core/prices/mapping-schemas';
import { Stack } from '@mui/material';

import { useText } from '../../../i18n/use-text';
import { type Choice, ChoiceSelect } from './choice-select';

interface ColumnSelectsProps {
  inspection: SheetInspection;
  layout: InspectionRequest;
  onChange: (change: Partial<SheetLayout>) => void;
}

export function ColumnSelects({ inspection, layout, onChange }: ColumnSelectsProps) {
  const t = useText();
  const { date } = layout;
  const columnChoices = inspection.columns.map((column, index) => ({
    value: column,
    label: column,
    sample: inspection.sampleRows.map(({ cells }) => cells[index]).find(Boolean),
  }));
  const columnSourceChoices = columnChoices.map((choice) => ({
    ...choice,
    value: { kind: 'column' as const, column: choice.value },
  }));
  const unitChoices: Choice<SheetLayout['unit']>[] = [
    { value: { kind: 'fixed', unit: 'kg' }, label: t('priceMapping.fixedUnits.kg') },
    { value: { kind: 'fixed', unit: 'tonne' }, label: t('priceMapping.fixedUnits.tonne') },
    ...columnSourceChoices,
  ];
  const dateChoices: Choice<SheetLayout['date']>[] = [
    { value: { kind: 'sheet' }, label: t('priceMapping.sheetDate') },
    {
      value:
        date?.kind === 'yearMonth' ? date : { kind: 'yearMonth', yearColumn: '', monthColumn: '' },
      label: t('priceMapping.yearMonthDate'),
    },
    ...columnSourceChoices,
  ];

  return (
    <>
      <ChoiceSelect
        label={t('priceMapping.product')}
        choices={columnChoices}
        value={layout.productColumn}
        onChange={(productColumn) => onChange({ productColumn })}
      />
      <ChoiceSelect
        label={t('priceMapping.price')}
        choices={columnChoices}
        value={layout.priceColumn}
        onChange={(priceColumn) => onChange({ priceColumn })}
      />
      <ChoiceSelect
        label={t('priceMapping.unit')}
        choices={unitChoices}
        value={layout.unit}
        onChange={(unit) => onChange({ unit })}
      />
      <ChoiceSelect
        label={t('priceMapping.date')}
        choices={dateChoices}
        value={date}
        onChange={(nextDate) => onChange({ date: nextDate })}
      />
      {date?.kind === 'yearMonth' && (
        <Stack direction="row" spacing={1.5}>
          <ChoiceSelect
            label={t('priceMapping.year')}
            choices={columnChoices}
            value={date.yearColumn}
            onChange={(yearColumn) => onChange({ date: { ...date, yearColumn } })}
          />
          <ChoiceSelect
            label={t('priceMapping.month')}
            choices={columnChoices}
            value={date.monthColumn}
            onChange={(monthColumn) => onChange({ date: { ...date, monthColumn } })}
          />
        </Stack>
      )}
    </>
  );
}
