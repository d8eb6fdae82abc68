import { type PriceMapping, priceMappingSchema } from '@farm/core/prices/mapping-schemas';
import { Box, Button, LinearProgress, Typography } from '@mui/material';
import { useState } from 'react';

import { useText } from '../../../i18n/use-text';
import { ActionBar } from './action-bar';
import { LayoutPanel } from './layout-panel';
import { listProductRows, type MappingDraft, mergeProducts } from './mapping-draft';
import { ProductsPanel } from './products-panel';
import { SamplePanel } from './sample-panel';
import { FaultAlert, SheetErrorAlert } from './sheet-alerts';
import { useSheetInspection } from './use-sheet-inspection';
import type { UploadedSheet } from './use-sheet-upload';

interface MappingStepProps {
  sheet: UploadedSheet;
  draft: MappingDraft;
  onChange: (draft: MappingDraft) => void;
  onConfirm: (mapping: PriceMapping) => void;
}

export function MappingStep({ sheet, draft, onChange, onConfirm }: MappingStepProps) {
  const t = useText();
  const [isSubmitted, setIsSubmitted] = useState(false);
  const { inspection, faults, error, isFetching, refetch } = useSheetInspection(
    sheet.id,
    draft.layout,
  );
  if (!inspection && !faults && !error)
    return <LinearProgress aria-label={t('priceImport.reading')} />;

  const layout = { ...inspection?.suggestedLayout, ...draft.layout };
  const productRows = listProductRows(
    inspection?.products ?? [],
    draft.products,
    sheet.savedMapping?.products,
  );
  const products = mergeProducts(
    draft.products,
    productRows.map((row) => row.mapping),
  );
  const mapping = priceMappingSchema.safeParse({ ...layout, products }).data;

  function submitMapping() {
    setIsSubmitted(true);
    if (mapping) onConfirm(mapping);
  }

  return (
    <>
      <SheetErrorAlert error={error} onRetry={refetch} />
      {faults && <FaultAlert faults={faults} />}
      <Box
        sx={{
          display: 'grid',
          gridTemplateColumns: { xs: 'minmax(0, 1fr)', md: '360px minmax(0, 1fr)' },
          gap: 2,
        }}
      >
        <LayoutPanel
          inspection={inspection}
          layout={layout}
          onChange={(change) => onChange({ ...draft, layout: { ...draft.layout, ...change } })}
        />
        {inspection && <SamplePanel inspection={inspection} layout={layout} />}
      </Box>
      {productRows.length > 0 && (
        <ProductsPanel
          rows={productRows}
          onChange={(updates) =>
            onChange({ ...draft, products: mergeProducts(draft.products, updates) })
          }
        />
      )}
      <ActionBar
        status={
          isSubmitted &&
          !mapping && <Typography color="error">{t('priceMapping.incomplete')}</Typography>
        }
      >
        <Button
          variant="contained"
          disabled={Boolean(faults ?? error)}
          loading={isFetching}
          onClick={submitMapping}
        >
          {t('priceMapping.showPreview')}
        </Button>
      </ActionBar>
    </>
  );
}
