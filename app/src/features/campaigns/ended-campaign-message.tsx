import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '../../ui/button';
import { StateMessage } from '../../ui/state-message';

export function EndedCampaignMessage() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openCampaigns = () => navigation.navigate('Tabs', { screen: 'Campaigns' }, { pop: true });

  return (
    <StateMessage
      icon="calendar-remove-outline"
      title={t('campaigns.ended')}
      action={<Button label={t('campaigns.seeCurrent')} onPress={openCampaigns} />}
    />
  );
}
