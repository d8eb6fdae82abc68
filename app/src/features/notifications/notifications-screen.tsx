import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useFocusEffect } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import type { TabParams } from '../../navigation/routes';
import { Screen } from '../../ui/screen';
import { TabBar } from '../../ui/tab-bar';
import { useRefresh } from '../../ui/use-refresh';
import { Inbox } from './inbox';
import { refreshInbox } from './inbox-queries';
import { PushSettings } from './push-settings';

export function NotificationsScreen({
  route,
  navigation,
}: BottomTabScreenProps<TabParams, 'Notifications'>) {
  const tab = route.params?.tab ?? 'inbox';
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const { refreshControl, refreshButton } = useRefresh(() => refreshInbox(queryClient));
  useFocusEffect(useCallback(() => void refreshInbox(queryClient), [queryClient]));

  const tabBar = (
    <TabBar<typeof tab>
      tabs={[
        { value: 'inbox', label: t('notifications.tabs.inbox'), icon: 'inbox-outline' },
        { value: 'settings', label: t('notifications.tabs.settings'), icon: 'tune-variant' },
      ]}
      value={tab}
      onChange={(value) => navigation.setParams({ tab: value })}
    />
  );

  return (
    <Screen
      title={t('ui.tabs.notifications')}
      actions={tab === 'inbox' && refreshButton}
      tabBar={tabBar}
    >
      {tab === 'inbox' ? (
        <Inbox
          refreshControl={refreshControl}
          onOpenSettings={() => navigation.setParams({ tab: 'settings' })}
        />
      ) : (
        <PushSettings />
      )}
    </Screen>
  );
}
