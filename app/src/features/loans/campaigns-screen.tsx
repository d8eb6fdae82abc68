import type { Campaign } from '@farm/core/campaigns/schemas';
import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../ui/button';
import { Panel } from '../../ui/panel';
import { QueryView } from '../../ui/query-view';
import { Screen } from '../../ui/screen';
import { ScrollContent } from '../../ui/scroll-content';
import { StateMessage } from '../../ui/state-message';
import { Text } from '../../ui/text';
import { Touchable } from '../../ui/touchable';
import { useRefresh } from '../../ui/use-refresh';
import { CampaignCard } from '../campaigns/campaign-card';
import { useCampaigns } from '../campaigns/campaign-queries';
import { useApplications } from './application-queries';
import { ApplyAction } from './apply-action';

export function CampaignsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useCampaigns();
  const { refetch: refetchCampaigns } = query;
  const { refetch: refetchApplications } = useApplications();
  const refetchQueries = useCallback(
    () =>
      Promise.all([
        refetchCampaigns({ cancelRefetch: false }),
        refetchApplications({ cancelRefetch: false }),
      ]),
    [refetchCampaigns, refetchApplications],
  );
  const { refreshControl, refreshButton } = useRefresh(refetchQueries);
  // A tab stays mounted, so nothing else refetches when it is opened again.
  useFocusEffect(useCallback(() => void refetchQueries(), [refetchQueries]));

  const emptyMessage = (
    <StateMessage
      icon="bullhorn-outline"
      title={t('campaigns.empty.title')}
      message={t('campaigns.empty.message')}
    />
  );
  const renderCampaign = (campaign: Campaign) => (
    <Touchable
      key={campaign.id}
      role="link"
      onPress={() => navigation.navigate('CampaignDetail', { campaignId: campaign.id })}
    >
      <CampaignCard campaign={campaign} />
    </Touchable>
  );

  return (
    <Screen title={t('ui.tabs.campaigns')} actions={refreshButton}>
      <ScrollContent refreshControl={refreshControl}>
        <Button
          icon="file-document-multiple-outline"
          label={t('loans.myApplications')}
          onPress={() => navigation.navigate('MyApplications')}
        />
        <QueryView query={query} empty={emptyMessage} errorTitle={t('campaigns.unavailable')}>
          {(campaigns) => campaigns.map(renderCampaign)}
        </QueryView>
        <Panel title={t('loans.generalLoan')}>
          <Text>{t('loans.apply.openToAll')}</Text>
          <ApplyAction campaign={null} />
        </Panel>
      </ScrollContent>
    </Screen>
  );
}
