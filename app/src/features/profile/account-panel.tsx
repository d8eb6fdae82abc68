import type { Profile } from '@farm/core/profile/schemas';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../ui/button';
import { Panel } from '../../ui/panel';
import { Text } from '../../ui/text';
import { formatContact } from '../auth/format-contact';

export function AccountPanel({ profile }: { profile: Profile }) {
  const { displayName, phone, email } = profile;
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Panel>
      <Text variant="figure">{displayName}</Text>
      {phone !== null && <ContactRow label={t('profile.phone')} address={phone} />}
      {email !== null && <ContactRow label={t('profile.email')} address={email} />}
      <Button
        icon="pencil-outline"
        label={t('profile.editName')}
        onPress={() => navigation.navigate('EditName', { displayName })}
      />
    </Panel>
  );
}

function ContactRow({ label, address }: { label: string; address: string }) {
  return (
    <View>
      <Text variant="caption" color="mutedText">
        {label}
      </Text>
      <Text>{formatContact(address)}</Text>
    </View>
  );
}
