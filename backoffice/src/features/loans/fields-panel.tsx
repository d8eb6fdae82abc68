import type { Submission } from '@farm/core/loans/schemas';
import { Typography } from '@mui/material';

import { useFormats } from '../../i18n/use-formats';
import { useText } from '../../i18n/use-text';
import { Panel } from '../../ui/panel';
import { PlainTable } from '../../ui/plain-table';

export function FieldsPanel({ fields }: Pick<Submission, 'fields'>) {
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
          { label: t('loans.field'), render: ({ name }) => name },
          { label: t('loans.crop'), render: ({ crop }) => t(`crops.${crop}`) },
          {
            label: t('loans.sowingDate'),
            render: ({ sowingDate }) => (sowingDate ? formatDate(sowingDate) : '–'),
          },
          {
            label: t('loans.irrigated'),
            render: ({ irrigated }) => t(irrigated ? 'ui.yes' : 'ui.no'),
          },
          { label: t('loans.area'), align: 'right', render: ({ areaHa }) => formatArea(areaHa) },
        ]}
      />
    </Panel>
  );
}
