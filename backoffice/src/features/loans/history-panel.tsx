import type { StaffApplication } from '@farm/core/loans/staff-schemas';
import { Typography } from '@mui/material';

import { useFormats } from '../../i18n/use-formats';
import { useText } from '../../i18n/use-text';
import { Fact, Facts } from '../../ui/facts';
import { Panel } from '../../ui/panel';

export function HistoryPanel({ history }: Pick<StaffApplication, 'history'>) {
  const t = useText();
  const { formatDateTime } = useFormats();

  return (
    <Panel title={t('loans.history')}>
      <Facts>
        {history.toReversed().map(({ status, at, reason }) => (
          <Fact key={status} label={formatDateTime(at)} isWide>
            <Typography sx={{ fontWeight: 'fontWeightBold' }}>
              {t(`loans.statuses.${status}`)}
            </Typography>
            {reason}
          </Fact>
        ))}
      </Facts>
    </Panel>
  );
}
