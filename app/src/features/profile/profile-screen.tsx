import { useTranslation } from 'react-i18next';

import { QueryView } from '../../ui/query-view';
import { Screen } from '../../ui/screen';
import { ScrollContent } from '../../ui/scroll-content';
import { AccountLinks, DataLinks } from './account-links';
import { AccountPanel } from './account-panel';
import { LanguagePanel } from './language-panel';
import { SignOutButton } from './sign-out-button';
import { SignOutOthersButton } from './sign-out-others-button';
import { useProfile } from './use-profile';

export function ProfileScreen() {
  const { t } = useTranslation();
  const profileQuery = useProfile();

  return (
    <Screen title={t('ui.tabs.profile')}>
      <ScrollContent>
        <QueryView query={profileQuery}>
          {(profile) => (
            <>
              <AccountPanel profile={profile} />
              <AccountLinks profile={profile} />
            </>
          )}
        </QueryView>
        <LanguagePanel />
        <SignOutButton />
        <SignOutOthersButton />
        <DataLinks />
      </ScrollContent>
    </Screen>
  );
}
