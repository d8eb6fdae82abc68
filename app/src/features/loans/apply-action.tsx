import type { Campaign } from '@farm/core/campaigns/schemas';
import { findEligibilityProblem } from '@farm/core/loans/application-input';
import type { LoanApplication } from '@farm/core/loans/schemas';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useToday } from '../../api/use-today';
import { useFormats } from '../../i18n/use-formats';
import { Button } from '../../ui/button';
import { Note } from '../../ui/note';
import { useScore } from '../score/score-queries';
import { findOpenApplication, useApplications } from './application-queries';

/** The Apply button, or the reason why the user cannot apply and what they can do instead. */
export function ApplyAction({ campaign }: { campaign: Campaign | null }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: applications = [] } = useApplications();
  const openApplication = findOpenApplication(applications, campaign?.id ?? null);

  if (openApplication) return <OpenApplicationAction application={openApplication} />;
  if (campaign) return <CampaignAction campaign={campaign} />;
  return (
    <Button
      label={t('loans.apply.withoutCampaign')}
      onPress={() => navigation.navigate('LoanApplication', { campaignId: null })}
    />
  );
}

function OpenApplicationAction({ application }: { application: LoanApplication }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isDraft = application.status === 'draft';

  return (
    <>
      <Note
        icon="file-document-outline"
        text={t(isDraft ? 'loans.apply.hasDraft' : 'loans.apply.hasSubmitted')}
      />
      <Button
        label={t(isDraft ? 'loans.apply.viewDraft' : 'loans.apply.viewSubmitted')}
        onPress={() => navigation.navigate('ApplicationDetail', { applicationId: application.id })}
      />
    </>
  );
}

function CampaignAction({ campaign }: { campaign: Campaign }) {
  const { t } = useTranslation();
  const { formatDate } = useFormats();
  const navigation = useNavigation();
  // While the score is unknown, the server alone checks the tier.
  const tier = useScore().data?.tier ?? campaign.minTier;
  const problem = findEligibilityProblem(campaign, tier, useToday());

  if (problem === 'tierTooLow') {
    const tierNames = {
      minTier: t(`score.tiers.${campaign.minTier}`),
      tier: t(`score.tiers.${tier}`),
    };
    return (
      <>
        <Note icon="lock-outline" text={t('loans.apply.tierTooLow', tierNames)} />
        <Button
          label={t('loans.apply.viewScore')}
          onPress={() => navigation.navigate('Tabs', { screen: 'Score' }, { pop: true })}
        />
      </>
    );
  }

  return (
    <>
      {problem === 'campaignNotStarted' && (
        <Note
          icon="clock-outline"
          text={t('loans.apply.opensOn', { date: formatDate(campaign.validFrom) })}
        />
      )}
      {problem === 'campaignEnded' && (
        <Note icon="calendar-remove-outline" text={t('campaigns.ended')} />
      )}
      <Button
        kind="main"
        label={t('loans.apply.button')}
        isDisabled={problem !== null}
        onPress={() => navigation.navigate('LoanApplication', { campaignId: campaign.id })}
      />
    </>
  );
}
