import type { ImportPreview, PreviewPrice } from '@farm/core/prices/import-schemas';
import { Typography } from '@mui/material';

import { useFormats } from '../../../i18n/use-formats';
import { useText } from '../../../i18n/use-text';
import { type PlainColumn, PlainTable } from '../../../ui/plain-table';
import { useRowPages } from '../../../ui/use-row-pages';

const PAGE_SIZE = 10;

interface PriceTableProps {
  group: ImportPreview['added'];
  extraColumns?: PlainColumn<PreviewPrice>[];
}

export function PriceTable({ group, extraColumns = [] }: PriceTableProps) {
  const t = useText();
  const { formatDate, formatLira, formatNumber } = useFormats();
  const { pageRows, pagination } = useRowPages(group.rows, PAGE_SIZE);

  const columns: PlainColumn<PreviewPrice>[] = [
    { label: t('priceImport.row'), render: ({ rowNumber }) => rowNumber },
    { label: t('priceImport.productName'), render: ({ product }) => product },
    {
      label: t('priceImport.series'),
      render: ({ crop, grade }) => [t(`crops.${crop}`), grade].filter(Boolean).join(' · '),
    },
    { label: t('prices.date'), isSingleLine: true, render: ({ date }) => formatDate(date) },
    {
      label: t('prices.pricePerKg'),
      align: 'right',
      isSingleLine: true,
      render: ({ pricePerKg, storedPricePerKg }) => (
        <>
          <strong>{formatLira(pricePerKg)}</strong>
          {storedPricePerKg !== null && storedPricePerKg !== pricePerKg && (
            <Typography component="div" variant="caption" color="textSecondary">
              {t('priceImport.storedPrice', { price: formatLira(storedPricePerKg) })}
            </Typography>
          )}
        </>
      ),
    },
  ];

  return (
    <>
      <PlainTable rows={pageRows} columns={[...columns, ...extraColumns]} />
      {pagination}
      {group.count > group.rows.length && (
        <Typography variant="caption" color="textSecondary" align="right">
          {t('priceImport.firstRowsOnly', {
            listedCount: formatNumber(group.rows.length),
            count: formatNumber(group.count),
          })}
        </Typography>
      )}
    </>
  );
}
