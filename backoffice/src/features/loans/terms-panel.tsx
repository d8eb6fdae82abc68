import { estimateRepayment } from '@farm/core/loans/repayment';
import type { StaffApplication } from '@farm/core/loans/staff-schemas';

import { useFormats } from '../../i18n/use-formats';
import { useLanguage } from '../../i18n/use-language';
import { useText } from '../../i18n/use-text';
import { Fact, Facts } from '../../ui/facts';
import { Panel } from '../../ui/panel';

export function TermsPanel({ application }: { application: StaffApplication }) {
  const t = useText();
  const language = useLanguage();
  const { formatDateTime } = useFormats();
  const { terms } = application.submission;

  return (
    <Panel title={t('loans.frozenTerms')}>
      <Facts>
        <RepaymentFacts application={application} />
        {terms && (
          <Fact label={t('loans.campaignTerms')} isWide>
            {terms.texts[language].terms}
          </Fact>
        )}
        <Fact label={t('loans.consent', { time: formatDateTime(application.consentAt) })} isWide>
          {application.consentText[language]}
        </Fact>
      </Facts>
    </Panel>
  );
}

function RepaymentFacts({ application }: { application: StaffApplication }) {
  const t = useText();
  const { formatLira, formatPercent } = useFormats();
  const { amount, termMonths, repaymentPlan, submission } = application;
  if (typeof submission.terms?.monthlyRatePct !== 'number') return null;

  const { monthlyRatePct, bsmvPct, kkdfPct } = submission.terms;
  const plan = repaymentPlan ?? 'monthly';
  const estimate = estimateRepayment({
    amount,
    termMonths,
    plan,
    monthlyRatePct,
    bsmvPct,
    kkdfPct,
  });
  return (
    <>
      <Fact label={t('loans.monthlyRate', { tier: t(`tiers.${submission.tier}`) })}>
        {formatPercent(monthlyRatePct)}
      </Fact>
      <Fact label="BSMV / KKDF">
        {formatPercent(bsmvPct)} / {formatPercent(kkdfPct)}
      </Fact>
      <Fact label={t('loans.estimatedInstalments')}>
        {estimate.payments.length} × {formatLira(estimate.instalment)}
      </Fact>
      <Fact label={t('loans.estimatedTotal')}>{formatLira(estimate.totalRepayment)}</Fact>
    </>
  );
}
