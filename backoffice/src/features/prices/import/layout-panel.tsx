import type { InspectionRequest, SheetInspection } from '@farm/core/prices/import-schemas';
import { SHEET_ENCODINGS, type SheetLayout } from '@farm/core/prices/mapping-schemas';
import { Stack } from '@mui/material';

import { useText } from '../../../i18n/use-text';
import { Panel } from '../../../ui/panel';
import { ChoiceSelect } from './choice-select';
import { ColumnSelects } from './column-selects';

interface LayoutPanelProps {
  /** Undefined for a sheet that could not be read. */
  inspection: SheetInspection | undefined;
  layout: InspectionRequest;
  onChange: (change: Partial<SheetLayout>) => void;
}

export function LayoutPanel({ inspection, layout, onChange }: LayoutPanelProps) {
  const t = useText();
  const worksheets = inspection?.worksheets ?? [];
  const automaticChoice = { value: null, label: t('priceMapping.automatic') };

  return (
    <Panel title={t('priceMapping.columns')}>
      <Stack spacing={2} sx={{ pt: 0.5 }}>
        {worksheets.length === 0 && (
          <ChoiceSelect
            label={t('priceMapping.encoding')}
            hint={t('priceMapping.encodingHint')}
            choices={SHEET_ENCODINGS.map((value) => ({
              value,
              label: t(`priceMapping.encodings.${value}`),
            }))}
            value={layout.encoding}
            onChange={(encoding) => onChange({ encoding })}
          />
        )}
        {(worksheets.length > 1 || layout.worksheet) && (
          <ChoiceSelect
            label={t('priceMapping.worksheet')}
            choices={[automaticChoice, ...worksheets.map((name) => ({ value: name, label: name }))]}
            value={layout.worksheet}
            onChange={(worksheet) => onChange({ worksheet })}
          />
        )}
        {inspection && (
          <>
            <ColumnSelects inspection={inspection} layout={layout} onChange={onChange} />
            <Stack direction="row" spacing={1.5}>
              <ChoiceSelect
                label={t('priceMapping.dateOrder')}
                choices={[
                  automaticChoice,
                  { value: 'dayFirst', label: t('priceMapping.dayFirst') },
                  { value: 'monthFirst', label: t('priceMapping.monthFirst') },
                ]}
                value={layout.dateOrder}
                onChange={(dateOrder) => onChange({ dateOrder })}
              />
              <ChoiceSelect
                label={t('priceMapping.decimalMark')}
                choices={[
                  automaticChoice,
                  { value: 'comma', label: t('priceMapping.comma') },
                  { value: 'point', label: t('priceMapping.point') },
                ]}
                value={layout.decimalMark}
                onChange={(decimalMark) => onChange({ decimalMark })}
              />
            </Stack>
          </>
        )}
      </Stack>
    </Panel>
  );
}
