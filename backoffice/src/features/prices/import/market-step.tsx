import { priceInputSchema } from '@farm/core/prices/schemas';
import {
  LinearProgress,
  List,
  ListItem,
  ListItemText,
  Stack,
  TextField,
  Typography,
} from '@mui/material';
import { useTranslate } from 'react-admin';

import { useApiQuery } from '../../../api/use-api-query';
import { useFormats } from '../../../i18n/use-formats';
import { useLanguage } from '../../../i18n/use-language';
import { useText } from '../../../i18n/use-text';
import { ErrorAlert } from '../../../ui/error-alert';
import { Panel } from '../../../ui/panel';
import { useDraftState } from '../../../ui/use-draft';
import { SheetFileButton } from './sheet-file-button';

interface MarketStepProps {
  onChoose: (market: string, file: File) => void;
}

export function MarketStep({ onChoose }: MarketStepProps) {
  const t = useText();
  return (
    <Stack spacing={2} sx={{ maxWidth: 760 }}>
      <Typography color="textSecondary">{t('priceImport.fileHint')}</Typography>
      <SavedMarketsPanel onChoose={onChoose} />
      <NewMarketPanel onChoose={onChoose} />
    </Stack>
  );
}

function SavedMarketsPanel({ onChoose }: MarketStepProps) {
  const t = useText();
  const language = useLanguage();
  const { formatDateTime } = useFormats();
  const { data, error, refetch } = useApiQuery(['priceMarkets'], (api) => api.listPriceMarkets());
  if (!data)
    return error ? (
      <ErrorAlert error={error} onRetry={refetch} />
    ) : (
      <LinearProgress aria-label={t('ui.loading')} />
    );
  if (data.length === 0) return null;

  // By name, so that a market's button does not move from one import to the next.
  const markets = [...data].sort((first, second) =>
    first.market.localeCompare(second.market, language),
  );
  return (
    <Panel title={t('priceImport.savedMarkets')}>
      <List disablePadding>
        {markets.map(({ market, importedAt }, index) => (
          <ListItem key={market} disableGutters divider={index < markets.length - 1}>
            <ListItemText
              primary={market}
              secondary={t('priceImport.lastImport', { time: formatDateTime(importedAt) })}
            />
            <SheetFileButton
              aria-label={`${t('priceImport.chooseFile')}: ${market}`}
              onChoose={(file) => onChoose(market, file)}
            >
              {t('priceImport.chooseFile')}
            </SheetFileButton>
          </ListItem>
        ))}
      </List>
    </Panel>
  );
}

function NewMarketPanel({ onChoose }: MarketStepProps) {
  const t = useText();
  const translate = useTranslate();
  const [name, setName] = useDraftState('marketName', '');
  const errorCode = priceInputSchema.shape.market.safeParse(name).error?.issues[0]?.message;
  const errorText = errorCode && name !== '' ? translate(errorCode) : undefined;

  return (
    <Panel title={t('priceImport.newMarket')}>
      <Typography variant="body2" color="textSecondary">
        {t('priceImport.newMarketHint')}
      </Typography>
      <Stack direction="row" spacing={2} sx={{ alignItems: 'start', pt: 0.5 }}>
        <TextField
          label={t('priceImport.marketName')}
          value={name}
          error={errorText !== undefined}
          helperText={errorText ?? t('priceImport.marketNameHint')}
          onChange={(event) => setName(event.target.value)}
        />
        <SheetFileButton
          variant="contained"
          disabled={errorCode !== undefined}
          onChoose={(file) => onChoose(name.trim(), file)}
        >
          {t('priceImport.chooseFile')}
        </SheetFileButton>
      </Stack>
    </Panel>
  );
}
