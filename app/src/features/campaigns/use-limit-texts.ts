import type { LoanLimits } from '@farm/core/campaigns/campaign-limits';
import { useTranslation } from 'react-i18next';

import { useFormats } from '../../i18n/use-formats';

export function useLimitTexts({ minAmount, maxAmount, minTermMonths, maxTermMonths }: LoanLimits) {
  const { t } = useTranslation();
  const { formatShortLira } = useFormats();
  return {
    amountRange: formatRange(formatShortLira(minAmount), formatShortLira(maxAmount)),
    termRange: t('campaigns.months', { months: formatRange(minTermMonths, maxTermMonths) }),
  };
}

function formatRange(min: string | number, max: string | number): string {
  return min === max ? String(min) : `${min} – ${max}`;
}
