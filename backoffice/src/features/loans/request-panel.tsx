import type { StaffApplication } from '@farm/core/loans/staff-schemas';
import { Typography } from '@mui/material';

import { useFormats } from '../../i18n/use-formats';
import { useLanguage } from '../../i18n/use-language';
import { useText } from '../../i18n/use-text';
import { Fact, Facts } from '../../ui/facts';
import { Panel } from '../../ui/panel';

export function RequestPanel({ application }: { application: StaffApplication }) {
  const t = useText();
  const language = useLanguage();
  const { formatDateTime, formatLira } = useFormats();
  const { amount, termMonths, campaignTitle, repaymentPlan, submittedAt, purpose } = application;

  return (
    <Panel title={t('loans.request')}>
      <Typography variant="h4" component="p">
        {formatLira(amount)} · {t('loans.months', { termMonths })}
      </Typography>
      <Facts>
        <Fact label={t('loans.campaign')}>
          {campaignTitle?.[language] ?? t('loans.noCampaign')}
        </Fact>
        <Fact label={t('loans.submittedAt')}>{formatDateTime(submittedAt)}</Fact>
        {repaymentPlan && (
          <Fact label={t('loans.preferredPlan')}>{t(`loans.plans.${repaymentPlan}`)}</Fact>
        )}
        <Fact label={t('loans.purpose')} isWide>
          {purpose}
        </Fact>
      </Facts>
    </Panel>
  );
}
