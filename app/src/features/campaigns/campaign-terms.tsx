import { getLoanLimits } from '@farm/core/campaigns/campaign-limits';
import { listTierRates } from '@farm/core/campaigns/campaign-rules';
import type { Campaign } from '@farm/core/campaigns/schemas';
import { useTranslation } from 'react-i18next';

import { useFormats } from '../../i18n/use-formats';
import { useLanguage } from '../../i18n/use-language';
import { Fact } from '../../ui/fact';
import { Panel } from '../../ui/panel';
import { Text } from '../../ui/text';
import { useScore } from '../score/score-queries';
import { useLimitTexts } from './use-limit-texts';

/** A campaign's limits, its rate at each tier and the bank's text. */
export function CampaignTerms({ campaign }: { campaign: Campaign }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { amountRange, termRange } = useLimitTexts(getLoanLimits(campaign));

  return (
    <>
      <Panel>
        <Fact label={t('campaigns.amount')} value={amountRange} />
        <Fact label={t('campaigns.term')} value={termRange} />
        {campaign.minTier !== 'bronze' && (
          <Fact label={t('campaigns.minTier')} value={t(`score.tiers.${campaign.minTier}`)} />
        )}
      </Panel>
      <TierRates campaign={campaign} />
      <Panel title={t('campaigns.terms')}>
        <Text>{campaign.texts[language].terms}</Text>
      </Panel>
    </>
  );
}

function TierRates({ campaign }: { campaign: Campaign }) {
  const { t } = useTranslation();
  const { formatPercent } = useFormats();
  const ownTier = useScore().data?.tier;
  const rates = listTierRates(campaign);
  if (rates.length === 0) return null;

  return (
    <Panel title={t('campaigns.ratesByTier')}>
      {rates.map(({ tier, ratePct }) => {
        const tierName = t(`score.tiers.${tier}`);
        const label = tier === ownTier ? t('campaigns.ownTier', { tier: tierName }) : tierName;
        return <Fact key={tier} label={label} value={formatPercent(ratePct)} />;
      })}
    </Panel>
  );
}
