import type { Notification } from '@farm/core/notifications/schemas';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { useFormats } from '../../i18n/use-formats';
import type { ScreenProps } from '../../navigation/routes';
import { useOpenTarget } from '../../navigation/use-open-target';
import { HAZARD_ICONS } from '../../ui/hazard-icons';
import { LinkRow } from '../../ui/link-row';
import { Screen } from '../../ui/screen';
import { StateMessage } from '../../ui/state-message';
import { useInbox } from './inbox-queries';

/** The fields of one inbox entry. */
export function AlertGroupScreen({ route }: ScreenProps<'AlertGroup'>) {
  const { t } = useTranslation();
  const entry = useInbox().data?.find(({ key }) => key === route.params.entryKey);

  return (
    <Screen
      title={entry?.newest.title ?? t('ui.tabs.notifications')}
      subtitle={entry && t('overview.fieldCount', { count: entry.notifications.length })}
    >
      <FlatList
        data={entry?.notifications}
        renderItem={({ item }) => <AlertRow notification={item} />}
        ListEmptyComponent={<StateMessage icon="bell-off-outline" title={t('errors.notFound')} />}
      />
    </Screen>
  );
}

function AlertRow({ notification: { alert, target } }: { notification: Notification }) {
  const { formatDate } = useFormats();
  const openTarget = useOpenTarget();
  if (!alert) return null;

  return (
    <LinkRow
      icon={HAZARD_ICONS[alert.hazard]}
      title={alert.fieldName}
      detail={alert.hazardDates.map((date) => formatDate(date, 'dayMonth')).join(', ')}
      onPress={() => openTarget(target)}
    />
  );
}
