import { Button, LinearProgress } from '@mui/material';

import { useApiQuery } from '../../../api/use-api-query';
import { useText } from '../../../i18n/use-text';
import { ActionBar } from './action-bar';
import { ImportReview, type ImportReviewProps } from './import-review';
import { FaultAlert, SheetErrorAlert } from './sheet-alerts';

export function PreviewStep(props: Omit<ImportReviewProps, 'preview'>) {
  const { sheetId, request, onEditMapping } = props;
  const t = useText();
  const lacksDate = request.mapping.date.kind === 'sheet' && request.sheetDate === undefined;
  const { data, error, isFetching, refetch } = useApiQuery(
    ['importPreview', sheetId, request],
    (api) =>
      lacksDate
        ? Promise.resolve(null)
        : api.previewPriceImport({ params: { id: sheetId }, body: request }),
  );

  if (isFetching) return <LinearProgress aria-label={t('priceImport.reading')} />;
  if (!error && data?.status === 'ready') return <ImportReview {...props} preview={data} />;
  return (
    <>
      <SheetErrorAlert error={error} onRetry={refetch} />
      {data?.status === 'refused' && <FaultAlert faults={data.faults} />}
      <ActionBar>
        <Button variant="outlined" onClick={onEditMapping}>
          {t('priceImport.changeMapping')}
        </Button>
      </ActionBar>
    </>
  );
}
