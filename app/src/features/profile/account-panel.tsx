import type { Profile } from '@farm/core/profile/schemas';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '../../ui/button';
import { Panel } from '../../ui/panel';
import { Text } from '../../ui/text';
import { IconLine } from './icon-line';

export function AccountPanel({ profile }: { profile: Profile }) {
  const { displayName, region, isBankCustomer } = profile;
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Panel>
      <Text variant="figure">{displayName}</Text>
      <IconLine icon="map-marker-outline" text={region || t('profile.noRegion')} />
      <IconLine icon="bank-outline" text={t(`profile.customer.${isBankCustomer ? 'yes' : 'no'}`)} />
      <Button
        icon="pencil-outline"
        label={t('profile.edit')}
        onPress={() => navigation.navigate('EditProfile', { displayName, region, isBankCustomer })}
      />
    </Panel>
  );
}
