import type { NotificationTarget } from '@farm/core/notifications/schemas';
import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

import type { StackParams } from './routes';

/** Returns the function that opens a notification's screen. That screen reports a deleted record. */
export function useOpenTarget() {
  const navigation = useNavigation<NativeStackNavigationProp<StackParams>>();

  // `navigate` would reuse an open screen of another field, along with its state.
  return (target: NotificationTarget) => {
    if (target.type === 'zone') {
      navigation.push('ZoneDetail', { fieldId: target.fieldId, zoneId: target.zoneId });
    } else if (target.type === 'weather' || target.type === 'satellite') {
      navigation.push('FieldDetail', { fieldId: target.fieldId, tab: target.type });
    } else if (target.type === 'campaign') {
      navigation.push('CampaignDetail', { campaignId: target.campaignId });
    } else if (target.type === 'application') {
      navigation.push('ApplicationDetail', { applicationId: target.applicationId });
    } else {
      navigation.popTo('Tabs', { screen: 'Notifications', params: { tab: 'inbox' } });
    }
  };
}
