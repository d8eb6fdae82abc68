import type { ApplicationStatus } from '@farm/core/loans/status-rules';
import { Chip, type ChipProps } from '@mui/material';

import { useText } from '../../i18n/use-text';

const STYLE_BY_STATUS: Record<ApplicationStatus, Pick<ChipProps, 'color' | 'variant'>> = {
  draft: { variant: 'outlined' },
  submitted: { color: 'warning' },
  underReview: { color: 'info', variant: 'outlined' },
  approved: { color: 'primary' },
  rejected: { color: 'error', variant: 'outlined' },
  withdrawn: { variant: 'outlined' },
};

export function StatusChip({ status }: { status: ApplicationStatus }) {
  const t = useText();
  return <Chip size="small" label={t(`loans.statuses.${status}`)} {...STYLE_BY_STATUS[status]} />;
}
