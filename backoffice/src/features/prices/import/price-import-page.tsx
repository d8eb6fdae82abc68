import ArrowBackIcon from '@mui/icons-material/ArrowBack';
import { IconButton, LinearProgress, Stack, Typography } from '@mui/material';
import { Title, useRequireAccess } from 'react-admin';
import { Link } from 'react-router';

import { useText } from '../../../i18n/use-text';
import { ErrorAlert } from '../../../ui/error-alert';
import { ImportSteps } from './import-steps';
import { MarketStep } from './market-step';
import { FaultAlert } from './sheet-alerts';
import { SheetFileButton } from './sheet-file-button';
import { useSheetUpload } from './use-sheet-upload';

export function PriceImportPage() {
  const t = useText();
  const { sheet, isTooLarge, isUploading, error, uploadFile } = useSheetUpload();
  useRequireAccess({ resource: 'prices', action: 'create' });

  return (
    <Stack spacing={2} inert={isUploading} sx={{ pt: 1.5, maxWidth: 1280 }}>
      <Title title={t('resources.prices.name')} />
      <Stack
        direction="row"
        sx={{ alignItems: 'center', flexWrap: 'wrap', gap: 1.5, overflowWrap: 'anywhere' }}
      >
        <IconButton component={Link} to="/prices" aria-label={t('priceImport.backToPrices')}>
          <ArrowBackIcon />
        </IconButton>
        <Typography variant="h4" component="h1" sx={{ flexGrow: 1 }}>
          {sheet?.market ?? t('priceImport.title')}
        </Typography>
        {sheet && (
          <>
            <Typography color="textSecondary">{sheet.fileName}</Typography>
            <SheetFileButton onChoose={(file) => uploadFile(sheet.market, file)}>
              {t('priceImport.replaceFile')}
            </SheetFileButton>
          </>
        )}
      </Stack>
      {isUploading && <LinearProgress aria-label={t('priceImport.reading')} />}
      {isTooLarge ? (
        <FaultAlert faults={[{ cause: 'fileTooLarge' }]} />
      ) : (
        <ErrorAlert error={error} />
      )}
      {sheet ? <ImportSteps sheet={sheet} /> : <MarketStep onChoose={uploadFile} />}
    </Stack>
  );
}
