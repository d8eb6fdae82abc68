import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '../../navigation/routes';
import { Note } from '../../ui/note';
import { QueryView } from '../../ui/query-view';
import { Screen } from '../../ui/screen';
import { ScrollContent } from '../../ui/scroll-content';
import { CampaignCard } from '../campaigns/campaign-card';
import { useCampaign } from '../campaigns/campaign-queries';
import { CampaignTerms } from '../campaigns/campaign-terms';
import { EndedCampaignMessage } from '../campaigns/ended-campaign-message';
import { ApplyAction } from './apply-action';

export function CampaignDetailScreen({ route }: ScreenProps<'CampaignDetail'>) {
  const { t } = useTranslation();
  const query = useCampaign(route.params.campaignId);

  return (
    <Screen
      title={t('campaigns.detailTitle')}
      footer={query.data && <ApplyAction campaign={query.data} />}
    >
      <QueryView
        query={query}
        errorTitle={t('campaigns.unavailable')}
        missing={<EndedCampaignMessage />}
      >
        {(campaign) => (
          <ScrollContent>
            <CampaignCard campaign={campaign} />
            <CampaignTerms campaign={campaign} />
            <Note icon="information-outline" text={t('loans.apply.openToAll')} />
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
