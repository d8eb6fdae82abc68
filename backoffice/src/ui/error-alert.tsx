import { Alert, Button } from '@mui/material';
import { useTranslate } from 'react-admin';

import { useText } from '../i18n/use-text';

/**
 * Query options for a page that shows its own `ErrorAlert`. By default react-admin adds a toast,
 * and on a record's page it reports any failure as "not found" and leaves.
 */
export const SILENT_QUERY_OPTIONS = { onError: () => undefined };

interface ErrorAlertProps {
  /** A `RequestError`, whose message is a problem code. A newer server may send an unknown one. */
  error: Error | null;
  onRetry?: () => unknown;
}

export function ErrorAlert({ error, onRetry }: ErrorAlertProps) {
  const t = useText();
  const translate = useTranslate();
  if (!error) return null;

  const retryButton = onRetry && (
    <Button size="small" onClick={() => void onRetry()}>
      {t('ui.retry')}
    </Button>
  );
  return (
    <Alert severity="error" action={retryButton}>
      {translate(error.message, { _: t('unexpected') })}
    </Alert>
  );
}
