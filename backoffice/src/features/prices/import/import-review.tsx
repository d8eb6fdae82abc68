import type { ImportPreview, PreviewRequest } from '@farm/core/prices/import-schemas';
import { Button, Checkbox, FormControlLabel } from '@mui/material';
import { useState } from 'react';
import { Link } from 'react-router';

import { useApiMutation } from '../../../api/use-api-mutation';
import { useFormats } from '../../../i18n/use-formats';
import { useText } from '../../../i18n/use-text';
import { ActionBar } from './action-bar';
import { GroupsPanel } from './groups-panel';
import { getDecision, type PriceDecisions } from './price-decisions';
import { QueriedPanel } from './queried-panel';
import { FaultAlert, NewProductsAlert, SheetErrorAlert } from './sheet-alerts';

export interface ImportReviewProps {
  sheetId: string;
  request: PreviewRequest;
  preview: ImportPreview;
  isMappingEdited: boolean;
  decisions: PriceDecisions;
  onDecide: (decisions: PriceDecisions) => void;
  onEditMapping: () => void;
  onImported: (result: ImportPreview) => void;
}

export function ImportReview(props: ImportReviewProps) {
  const { sheetId, request, preview, isMappingEdited, decisions } = props;
  const { onDecide, onEditMapping, onImported } = props;
  const t = useText();
  const { formatNumber } = useFormats();
  // Not a draft: it applies to this preview only, and a sign-in loads a new one.
  const [acceptsUnlisted, setAcceptsUnlisted] = useState(false);

  const { added, changed, queried } = preview;
  const acceptedKeys = queried.rows
    .filter((price) => getDecision(decisions, price) === 'accept')
    .map(({ key }) => key);
  const undecidedCount = queried.rows.filter((price) => !getDecision(decisions, price)).length;
  const unlistedCount = queried.count - queried.rows.length;
  const canAcceptAll = unlistedCount > 0 && acceptedKeys.length === queried.rows.length;
  const acceptsAll = canAcceptAll && acceptsUnlisted;
  const priceCount =
    added.count + changed.count + (acceptsAll ? queried.count : acceptedKeys.length);

  const { mutate, data, error, isPending } = useApiMutation((api) =>
    api.importPrices({
      params: { id: sheetId },
      body: { ...request, acceptedKeys: acceptsAll ? 'all' : acceptedKeys },
    }),
  );

  function submitImport() {
    mutate(undefined, {
      onSuccess: (result) => {
        if (result.status === 'ready') onImported(result);
      },
    });
  }

  function renderStatus() {
    if (error) return <SheetErrorAlert error={error} />;
    if (data?.status === 'refused') return <FaultAlert faults={data.faults} />;
    if (undecidedCount > 0)
      return t('priceImport.undecided', { count: formatNumber(undecidedCount) });
    return priceCount === 0 && t('priceImport.nothingToImport');
  }

  const hasPrices = priceCount + undecidedCount > 0;
  return (
    <>
      <NewProductsAlert names={preview.newProducts} onMatch={onEditMapping} />
      {queried.count > 0 && (
        <QueriedPanel queried={queried} decisions={decisions} onDecide={onDecide}>
          {canAcceptAll && (
            <FormControlLabel
              label={t('priceImport.acceptUnlisted', { count: formatNumber(unlistedCount) })}
              control={<Checkbox checked={acceptsUnlisted} />}
              onChange={(_event, isChecked) => setAcceptsUnlisted(isChecked)}
            />
          )}
        </QueriedPanel>
      )}
      <GroupsPanel preview={preview} />
      <ActionBar status={renderStatus()}>
        <Button variant="outlined" disabled={isPending} onClick={onEditMapping}>
          {t('priceImport.changeMapping')}
        </Button>
        {hasPrices || isMappingEdited ? (
          <Button
            variant="contained"
            disabled={undecidedCount > 0}
            loading={isPending}
            onClick={submitImport}
          >
            {hasPrices
              ? t('priceImport.importPrices', { count: formatNumber(priceCount) })
              : t('priceImport.saveMapping')}
          </Button>
        ) : (
          <Button variant="contained" component={Link} to="/prices">
            {t('priceImport.backToPrices')}
          </Button>
        )}
      </ActionBar>
    </>
  );
}
