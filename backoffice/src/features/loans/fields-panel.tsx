import type { Submission } from '@farm/core/loans/schemas';
import type { FieldRecord } from '@farm/core/record/schemas';
import { Typography } from '@mui/material';

import { useFormats } from '../../i18n/use-formats';
import { useText } from '../../i18n/use-text';
import { Panel } from '../../ui/panel';
import { PlainTable } from '../../ui/plain-table';
import { CropCheckChip } from '../record/crop-check-chip';
import { RecordLink } from './record-link';

interface FieldsPanelProps extends Pick<Submission, 'fields'> {
  /** Empty until the records have loaded. */
  records: FieldRecord[];
}

export function FieldsPanel({ fields, records }: FieldsPanelProps) {
  const t = useText();
  const { formatArea, formatDate } = useFormats();
  const totalAreaHa = fields.reduce((sum, { areaHa }) => sum + areaHa, 0);

  return (
    <Panel title={t('loans.frozenFields')}>
      <Typography variant="caption" color="textSecondary">
        {t('loans.fieldsHint', { area: formatArea(totalAreaHa) })}
      </Typography>
      <PlainTable
        rows={fields}
        columns={[
          { label: t('loans.field'), render: (field) => <RecordLink field={field} /> },
          { label: t('loans.crop'), render: ({ crop }) => t(`crops.${crop}`) },
          {
            label: t('loans.sowingDate'),
            isSingleLine: true,
            render: ({ sowingDate }) => (sowingDate ? formatDate(sowingDate) : '–'),
          },
          {
            label: t('record.cropCheck'),
            render: ({ id }) => (
              <CropCheckChip record={records.find(({ field }) => field.id === id)} />
            ),
          },
          {
            label: t('loans.area'),
            align: 'right',
            isSingleLine: true,
            render: ({ areaHa }) => formatArea(areaHa),
          },
        ]}
      />
    </Panel>
  );
}
