import type { ImportPreview, PreviewPrice } from '@farm/core/prices/import-schemas';
import {
  Alert,
  Button,
  FormControlLabel,
  Radio,
  RadioGroup,
  Stack,
  Typography,
} from '@mui/material';
import type { ReactNode } from 'react';

import { useFormats } from '../../../i18n/use-formats';
import { useText } from '../../../i18n/use-text';
import { Panel } from '../../../ui/panel';
import type { PlainColumn } from '../../../ui/plain-table';
import {
  addDecisions,
  getDecision,
  type PriceDecision,
  type PriceDecisions,
} from './price-decisions';
import { PriceTable } from './price-table';

const DECISIONS: PriceDecision[] = ['skip', 'accept'];

interface QueriedPanelProps {
  queried: ImportPreview['queried'];
  decisions: PriceDecisions;
  onDecide: (decisions: PriceDecisions) => void;
  children: ReactNode;
}

export function QueriedPanel({ queried, decisions, onDecide, children }: QueriedPanelProps) {
  const t = useText();
  const { formatDate, formatLira } = useFormats();
  const decidePrices = (prices: PreviewPrice[], decision: PriceDecision) =>
    onDecide(addDecisions(decisions, prices, decision));

  const columns: PlainColumn<PreviewPrice>[] = [
    {
      label: t('priceImport.referencePrice'),
      align: 'right',
      isSingleLine: true,
      render: ({ reference }) =>
        reference && (
          <>
            {formatLira(reference.pricePerKg)}
            <Typography component="div" variant="caption" color="textSecondary">
              {formatDate(reference.date)}
            </Typography>
          </>
        ),
    },
    {
      label: t('priceImport.decision'),
      widthPx: 200,
      render: (price) => (
        <RadioGroup
          row
          aria-label={`${price.product}, ${formatDate(price.date)}`}
          value={getDecision(decisions, price) ?? ''}
          sx={{ flexWrap: 'nowrap' }}
        >
          {DECISIONS.map((decision) => (
            <FormControlLabel
              key={decision}
              value={decision}
              label={t(`priceImport.decisions.${decision}`)}
              control={<Radio onChange={() => decidePrices([price], decision)} />}
            />
          ))}
        </RadioGroup>
      ),
    },
  ];

  return (
    <Panel title={t('priceImport.queried')}>
      <Alert severity="warning">{t('priceImport.queriedHint')}</Alert>
      {queried.count > 1 && (
        <Stack direction="row" spacing={1} sx={{ justifyContent: 'end' }}>
          <Button onClick={() => decidePrices(queried.rows, 'skip')}>
            {t('priceImport.skipAll')}
          </Button>
          <Button onClick={() => decidePrices(queried.rows, 'accept')}>
            {t('priceImport.acceptAll')}
          </Button>
        </Stack>
      )}
      {children}
      <PriceTable group={queried} extraColumns={columns} />
    </Panel>
  );
}
