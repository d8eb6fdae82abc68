import { GLOBAL_LIMITS, type LoanLimits } from '@farm/core/campaigns/campaign-limits';
import { tierSchema } from '@farm/core/score/score-rules';
import { Typography } from '@mui/material';

import { useFormats } from '../../i18n/use-formats';
import { useText } from '../../i18n/use-text';
import { InputRow } from '../../ui/input-row';
import { TierInput } from '../../ui/tier-input';
import { TypedNumberInput } from '../../ui/typed-number-input';

export function RateInputs() {
  const t = useText();
  const { formatNumber, formatPercent } = useFormats();
  return (
    <>
      <Typography variant="h6" component="h2">
        {t('campaigns.rate')}
      </Typography>
      <TypedNumberInput
        source="monthlyRatePct"
        label={`${t('campaigns.monthlyRate')} (%)`}
        hint={t('campaigns.rateHint')}
        formatEcho={formatPercent}
      />
      <InputRow>
        {tierSchema.options.map((tier) => (
          <TypedNumberInput
            key={tier}
            source={`discountPctByTier.${tier}`}
            label={t('campaigns.discount', { tier: t(`tiers.${tier}`) })}
            formatEcho={(points) => t('campaigns.discountEcho', { points: formatNumber(points) })}
          />
        ))}
      </InputRow>
    </>
  );
}

export function LimitInputs() {
  const t = useText();
  const { formatLira, formatNumber } = useFormats();
  const formatMonths = (months: number) => `${formatNumber(months)} ${t('campaigns.months')}`;
  return (
    <>
      <Typography variant="h6" component="h2">
        {t('campaigns.limits')}
      </Typography>
      <TierInput source="minTier" label={t('campaigns.minTier')} />
      <InputRow>
        <LimitInput source="minAmount" formatEcho={formatLira} />
        <LimitInput source="maxAmount" formatEcho={formatLira} />
      </InputRow>
      <InputRow>
        <LimitInput source="minTermMonths" formatEcho={formatMonths} />
        <LimitInput source="maxTermMonths" formatEcho={formatMonths} />
      </InputRow>
    </>
  );
}

function LimitInput({
  source,
  formatEcho,
}: {
  source: keyof LoanLimits;
  formatEcho: (value: number) => string;
}) {
  const t = useText();
  const hint = t('campaigns.limitHint', { limit: formatEcho(GLOBAL_LIMITS[source]) });
  return (
    <TypedNumberInput
      source={source}
      label={t(`campaigns.${source}`)}
      hint={hint}
      formatEcho={formatEcho}
    />
  );
}
