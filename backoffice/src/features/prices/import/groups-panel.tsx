import type { ImportPreview } from '@farm/core/prices/import-schemas';
import { Tab, Tabs, Typography } from '@mui/material';
import { useState } from 'react';

import { useFormats } from '../../../i18n/use-formats';
import { useText } from '../../../i18n/use-text';
import { Panel } from '../../../ui/panel';
import { PlainTable } from '../../../ui/plain-table';
import { PriceTable } from './price-table';

const GROUP_NAMES = ['added', 'changed', 'unchanged', 'skipped'] as const;
const MAX_EXAMPLE_COUNT = 6;

type GroupName = (typeof GROUP_NAMES)[number];

export function GroupsPanel({ preview }: { preview: ImportPreview }) {
  const t = useText();
  const { formatNumber } = useFormats();
  const countRows = (name: GroupName) =>
    name === 'skipped'
      ? preview.skipped.reduce((sum, { count }) => sum + count, 0)
      : preview[name].count;
  const [selectedName, setSelectedName] = useState(
    GROUP_NAMES.find((name) => countRows(name) > 0) ?? 'added',
  );

  function renderGroup(name: GroupName) {
    if (countRows(name) === 0) return <Typography>{t('priceImport.emptyGroup')}</Typography>;
    if (name === 'skipped') return <SkippedTable skipped={preview.skipped} />;
    return <PriceTable key={name} group={preview[name]} />;
  }

  return (
    <Panel title={t('priceImport.preview')}>
      <Tabs
        variant="fullWidth"
        value={selectedName}
        sx={{ borderBottom: 1, borderColor: 'divider' }}
        onChange={(_event, name: GroupName) => setSelectedName(name)}
      >
        {GROUP_NAMES.map((name) => (
          <Tab
            key={name}
            value={name}
            label={
              <>
                <Typography variant="h4" component="span">
                  {formatNumber(countRows(name))}
                </Typography>
                {t(`priceImport.groups.${name}`)}
              </>
            }
          />
        ))}
      </Tabs>
      {renderGroup(selectedName)}
    </Panel>
  );
}

function SkippedTable({ skipped }: Pick<ImportPreview, 'skipped'>) {
  const t = useText();
  const { formatNumber } = useFormats();
  return (
    <PlainTable
      rows={skipped}
      columns={[
        {
          label: t('priceImport.skipReason'),
          isSingleLine: true,
          render: ({ reason }) => t(`priceImport.skipReasons.${reason}`),
        },
        {
          label: t('priceImport.rowCount'),
          align: 'right',
          widthPx: 120,
          render: ({ count }) => formatNumber(count),
        },
        {
          label: t('priceImport.skipExamples'),
          render: ({ rows }) =>
            rows
              .slice(0, MAX_EXAMPLE_COUNT)
              .map((row) => t('priceImport.skipExample', row))
              .join(', '),
        },
      ]}
    />
  );
}
