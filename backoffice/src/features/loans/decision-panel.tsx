import type { StaffApplication } from '@farm/core/loans/staff-schemas';
import { listNextStatuses } from '@farm/core/loans/status-rules';
import { Alert, Box, Button, Typography } from '@mui/material';
import { useState } from 'react';
import { useRefresh } from 'react-admin';

import { useText } from '../../i18n/use-text';
import { Panel } from '../../ui/panel';
import { useDraftState } from '../../ui/use-draft';
import { type Decision, DecisionDialog, DECISIONS } from './decision-dialog';

export function DecisionPanel({ application }: { application: StaffApplication }) {
  const t = useText();
  const refresh = useRefresh();
  const [openDecision, setOpenDecision] = useDraftState<Decision | null>('openDecision', null);
  const [hasConflict, setHasConflict] = useState(false);
  const nextStatuses = listNextStatuses('staff', application.status);
  const decisions = DECISIONS.filter((decision) => nextStatuses.includes(decision));

  function closeDialog(result: { hasConflict: boolean }) {
    setOpenDecision(null);
    setHasConflict(result.hasConflict);
    refresh();
  }

  return (
    <Panel title={t('loans.decision')}>
      {hasConflict && <Alert severity="error">{t('statusMoveNotAllowed')}</Alert>}
      {decisions.length === 0 ? (
        <Typography color="textSecondary">{t('loans.closed')}</Typography>
      ) : (
        <Box sx={{ display: 'grid', gridTemplateColumns: '1fr 1fr', gap: 1 }}>
          {decisions.map((decision) => (
            <Button
              key={decision}
              variant={decision === 'approved' ? 'contained' : 'outlined'}
              color={decision === 'rejected' ? 'error' : 'primary'}
              onClick={() => setOpenDecision(decision)}
            >
              {t(`loans.decisions.${decision}`)}
            </Button>
          ))}
        </Box>
      )}
      {openDecision && (
        <DecisionDialog application={application} status={openDecision} onClose={closeDialog} />
      )}
    </Panel>
  );
}
