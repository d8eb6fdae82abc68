import { campaignLabels } from '@farm/core/campaigns/campaign-labels';
import { getLoanLimits } from '@farm/core/campaigns/campaign-limits';
import { listTierRates } from '@farm/core/campaigns/campaign-rules';
import { Card, Stack, Typography } from '@mui/material';

import { allMessages } from '../../i18n/all-messages';
import { createFormats } from '../../i18n/formats';
import { useFormats } from '../../i18n/use-formats';
import { Panel } from '../../ui/panel';
import type { PreviewProps } from './preview-schema';

export function PreviewTerms({ campaign, language }: PreviewProps) {
  const { formatNumber, formatPercent } = createFormats(language, useFormats().timeZone);
  const { minAmount, maxAmount, minTermMonths, maxTermMonths } = getLoanLimits(campaign);
  const tierRates = listTierRates(campaign);

  return (
    <>
      <Card sx={{ display: 'grid', gap: 1.5, p: 2 }}>
        <TermRow
          label={campaignLabels.amount[language]}
          value={`${formatNumber(minAmount)} TL – ${formatNumber(maxAmount)} TL`}
        />
        <TermRow
          label={campaignLabels.term[language]}
          value={`${minTermMonths} – ${maxTermMonths} ${allMessages.campaigns.months[language]}`}
        />
        {campaign.minTier !== 'bronze' && (
          <TermRow
            label={campaignLabels.minTier[language]}
            value={allMessages.tiers[campaign.minTier][language]}
          />
        )}
      </Card>
      {tierRates.length > 0 && (
        <Panel title={campaignLabels.ratesByTier[language]}>
          {tierRates.map(({ tier, ratePct }) => (
            <TermRow
              key={tier}
              label={allMessages.tiers[tier][language]}
              value={formatPercent(ratePct)}
            />
          ))}
        </Panel>
      )}
      <Panel title={campaignLabels.terms[language]}>
        <Typography>{campaign.texts[language].terms}</Typography>
      </Panel>
    </>
  );
}

function TermRow({ label, value }: { label: string; value: string }) {
  return (
    <Stack direction="row" spacing={1} sx={{ justifyContent: 'space-between' }}>
      <Typography color="textSecondary">{label}</Typography>
      <Typography sx={{ fontWeight: 600 }}>{value}</Typography>
    </Stack>
  );
}
