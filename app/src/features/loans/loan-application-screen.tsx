import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '../../navigation/routes';
import { LoadingScreen } from '../../ui/loading-screen';
import { useCampaign } from '../campaigns/campaign-queries';
import { EndedCampaignMessage } from '../campaigns/ended-campaign-message';
import { useFields } from '../fields/field-queries';
import { ApplicationForm } from './application-form';
import { useApplications, useLoanConfig } from './application-queries';
import type { ApplicationFormContext } from './form-values';

export function LoanApplicationScreen({ route }: ScreenProps<'LoanApplication'>) {
  const { campaignId, draftId } = route.params;
  return campaignId === null ? (
    <FormLoader campaign={null} draftId={draftId} />
  ) : (
    <CampaignLoader campaignId={campaignId} draftId={draftId} />
  );
}

function CampaignLoader({ campaignId, draftId }: { campaignId: string; draftId?: string }) {
  const { t } = useTranslation();
  const query = useCampaign(campaignId);
  if (query.data) return <FormLoader campaign={query.data} draftId={draftId} />;

  return (
    <LoadingScreen
      title={t('loans.form.title')}
      query={query}
      errorTitle={t('campaigns.unavailable')}
      missing={<EndedCampaignMessage />}
    />
  );
}

function FormLoader({
  campaign,
  draftId,
}: Pick<ApplicationFormContext, 'campaign'> & { draftId?: string }) {
  const { t } = useTranslation();
  const config = useLoanConfig();
  const fields = useFields();
  const applications = useApplications();

  if (config.data && fields.data && applications.data) {
    const draft = applications.data.find(({ id }) => id === draftId);
    return (
      <ApplicationForm
        campaign={campaign}
        draft={draft}
        fields={fields.data}
        config={config.data}
      />
    );
  }

  const unloadedQuery = [config, fields].find(({ data }) => !data) ?? applications;
  return <LoadingScreen title={t('loans.form.title')} query={unloadedQuery} />;
}
