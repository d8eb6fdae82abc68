import { describeSheetFault, type SheetFault } from '@farm/core/prices/sheet-fault';
import { Alert, AlertTitle, Box, Button } from '@mui/material';
import { useTranslate } from 'react-admin';

import { hasProblemCode } from '../../../api/request-error';
import { useLanguage } from '../../../i18n/use-language';
import { useText } from '../../../i18n/use-text';
import { ErrorAlert } from '../../../ui/error-alert';

const MAX_LISTED_NAME_COUNT = 8;

export function FaultAlert({ faults }: { faults: SheetFault[] }) {
  const t = useText();
  const language = useLanguage();
  return (
    <Alert severity="error" sx={{ overflowWrap: 'anywhere' }}>
      <AlertTitle>{t('priceImport.refused')}</AlertTitle>
      <Box component="ul" sx={{ my: 1, pl: 2.5 }}>
        {faults.map((fault, index) => (
          <li key={index}>{describeSheetFault(fault, language)}</li>
        ))}
      </Box>
      {t('priceImport.refusedHint')}
    </Alert>
  );
}

/** A failed request about an uploaded sheet. */
export function SheetErrorAlert({ error, onRetry }: Parameters<typeof ErrorAlert>[0]) {
  const t = useText();
  const translate = useTranslate();
  const dateErrorCode = hasProblemCode(error, 'invalidInput') && error.body?.errors.sheetDate;
  if (dateErrorCode) return <Alert severity="error">{translate(dateErrorCode)}</Alert>;
  if (hasProblemCode(error, 'notFound')) {
    return <Alert severity="error">{t('priceImport.uploadExpired')}</Alert>;
  }
  return <ErrorAlert error={error} onRetry={onRetry} />;
}

export function NewProductsAlert({ names, onMatch }: { names: string[]; onMatch: () => void }) {
  const t = useText();
  if (names.length === 0) return null;

  const listedNames = names.slice(0, MAX_LISTED_NAME_COUNT).join(', ');
  const ellipsis = names.length > MAX_LISTED_NAME_COUNT ? ', …' : '';
  const matchButton = (
    <Button variant="outlined" sx={{ whiteSpace: 'nowrap', alignSelf: 'center' }} onClick={onMatch}>
      {t('priceImport.matchProducts')}
    </Button>
  );
  return (
    <Alert severity="warning" action={matchButton}>
      <AlertTitle>{t('priceImport.newProducts', { count: names.length })}</AlertTitle>
      {t('priceImport.newProductsHint', { names: listedNames + ellipsis })}
    </Alert>
  );
}
