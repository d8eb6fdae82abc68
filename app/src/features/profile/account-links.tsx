import { getProfileContact } from '@farm/core/auth/contact';
import type { Profile } from '@farm/core/profile/schemas';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { LinkPanel } from '../../ui/link-panel';
import { LinkRow } from '../../ui/link-row';
import { formatContact } from '../auth/format-contact';

export function AccountLinks({ profile }: { profile: Profile }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { kind, address } = getProfileContact(profile);

  return (
    <LinkPanel>
      <LinkRow
        icon={{ name: 'file-document-outline', color: 'text' }}
        title={t('loans.myApplications')}
        detail={t('profile.applicationsDetail')}
        onPress={() => navigation.navigate('MyApplications')}
      />
      <LinkRow
        icon={{ name: `${kind}-outline`, color: 'text' }}
        title={t(`profile.contact.${kind}`)}
        detail={formatContact(address)}
        onPress={() => navigation.navigate('ChangeContact', { currentContact: address })}
      />
      <LinkRow
        icon={{ name: 'lock-outline', color: 'text' }}
        title={t('auth.password')}
        detail={t(`profile.password.${profile.hasPassword ? 'change' : 'set'}`)}
        onPress={() => navigation.navigate('ChangePassword')}
      />
    </LinkPanel>
  );
}

export function DataLinks() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <LinkPanel>
      <LinkRow
        icon={{ name: 'download-outline', color: 'text' }}
        title={t('profile.download.title')}
        detail={t('profile.download.detail')}
        onPress={() => navigation.navigate('DownloadData')}
      />
      <LinkRow
        icon={{ name: 'trash-can-outline', color: 'danger' }}
        title={t('profile.deletion.title')}
        detail={t('profile.deletion.detail')}
        onPress={() => navigation.navigate('DeleteAccount')}
      />
    </LinkPanel>
  );
}
