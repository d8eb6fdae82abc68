import type { ProductMapping } from '@farm/core/prices/mapping-schemas';
import { foldText } from '@farm/core/text/fold-text';
import { Button, Chip, Stack, TextField, Typography } from '@mui/material';
import { useState } from 'react';

import { useText } from '../../../i18n/use-text';
import { Panel } from '../../../ui/panel';
import { type PlainColumn, PlainTable } from '../../../ui/plain-table';
import { useRowPages } from '../../../ui/use-row-pages';
import type { ProductRow } from './mapping-draft';
import { CropInput, GradeInput } from './product-inputs';

const PAGE_SIZE = 25;

interface ProductsPanelProps {
  rows: ProductRow[];
  onChange: (updates: ProductMapping[]) => void;
}

export function ProductsPanel({ rows, onChange }: ProductsPanelProps) {
  const t = useText();
  const [search, setSearch] = useState('');
  const foundRows = rows.filter(({ mapping }) => foldText(mapping.name).includes(foldText(search)));
  const { pageRows, pagination, showFirstPage } = useRowPages(foundRows, PAGE_SIZE);
  const products = rows.map(({ mapping }) => mapping);
  const matchedCount = products.filter(({ crop }) => crop !== null).length;
  const bulkLabel = t('priceMapping.cropOfResults', { count: foundRows.length });

  function changeSearch(text: string) {
    setSearch(text);
    showFirstPage();
  }

  function setCropOfFoundRows(crop: ProductMapping['crop']) {
    onChange(foundRows.map(({ mapping }) => ({ ...mapping, crop })));
  }

  const columns: PlainColumn<ProductRow>[] = [
    {
      label: t('priceImport.productName'),
      render: ({ mapping, isNew }) => (
        <>
          {mapping.name}
          {isNew && (
            <Chip
              size="small"
              color="warning"
              label={t('priceMapping.newProduct')}
              sx={{ ml: 1 }}
            />
          )}
        </>
      ),
    },
    { label: t('priceMapping.samplePrice'), align: 'right', render: (row) => row.samplePrice },
    {
      label: t('prices.crop'),
      widthPx: 280,
      render: ({ mapping }) => (
        <CropInput
          key={mapping.name}
          label={t('priceMapping.cropOf', { name: mapping.name })}
          placeholder={t('priceMapping.ignored')}
          value={mapping.crop}
          onChange={(crop) => onChange([{ ...mapping, crop }])}
        />
      ),
    },
    {
      label: t('prices.grade'),
      widthPx: 300,
      render: ({ mapping }) =>
        mapping.crop && (
          <GradeInput
            product={mapping}
            sheetProducts={products}
            onChange={(grade) => onChange([{ ...mapping, grade }])}
          />
        ),
    },
  ];

  return (
    <Panel title={t('priceMapping.products')}>
      <Typography variant="body2" color="textSecondary">
        {t('priceMapping.productsHint', { matchedCount, count: rows.length })}
      </Typography>
      <Stack direction={{ xs: 'column', sm: 'row' }} spacing={1.5}>
        <TextField
          type="search"
          label={t('priceMapping.search')}
          value={search}
          sx={{ maxWidth: 326 }}
          onChange={(event) => changeSearch(event.target.value)}
        />
        {search.trim() !== '' && foundRows.length > 1 && (
          <>
            <CropInput
              key={search}
              label={bulkLabel}
              placeholder={bulkLabel}
              value={null}
              onChange={setCropOfFoundRows}
            />
            <Button onClick={() => setCropOfFoundRows(null)}>
              {t('priceMapping.ignoreResults')}
            </Button>
          </>
        )}
      </Stack>
      {foundRows.length > 0 ? (
        <PlainTable rows={pageRows} columns={columns} />
      ) : (
        <Typography>{t('priceMapping.noSearchResult')}</Typography>
      )}
      {pagination}
    </Panel>
  );
}
