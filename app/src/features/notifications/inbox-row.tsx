import type { NotificationKind } from '@farm/core/notifications/schemas';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { summarizeFieldNames } from '../../i18n/field-names';
import { useFormats } from '../../i18n/use-formats';
import { useOpenTarget } from '../../navigation/use-open-target';
import { Badge } from '../../ui/badge';
import { HAZARD_ICONS } from '../../ui/hazard-icons';
import { LinkRow, type RowIcon } from '../../ui/link-row';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/theme';
import type { InboxEntry } from './inbox-entries';
import { useMarkRead } from './inbox-queries';

const KIND_ICONS: Record<NotificationKind, RowIcon> = {
  climate: { name: 'weather-cloudy-alert', color: 'danger' },
  zone: { name: 'alert', color: 'danger' },
  campaign: { name: 'bullhorn-outline', color: 'text' },
  application: { name: 'file-document-outline', color: 'text' },
};

export function InboxRow({ entry }: { entry: InboxEntry }) {
  const { newest, notifications, unreadIds } = entry;
  const { t } = useTranslation();
  const { formatDateTime } = useFormats();
  const navigation = useNavigation();
  const openTarget = useOpenTarget();
  const { mutate: markRead } = useMarkRead();
  const isGroup = notifications.length > 1;
  const isUnread = unreadIds.length > 0;
  const fieldNames = notifications.flatMap(({ alert }) => alert?.fieldName ?? []);

  function openEntry() {
    // A failure leaves the entry unread, and must not interrupt reading offline.
    if (isUnread) markRead({ ids: unreadIds });
    if (isGroup) navigation.navigate('AlertGroup', { entryKey: entry.key });
    else openTarget(newest.target);
  }

  return (
    <LinkRow
      icon={newest.alert ? HAZARD_ICONS[newest.alert.hazard] : KIND_ICONS[newest.kind]}
      title={newest.title}
      detail={isGroup ? summarizeFieldNames(t, fieldNames) : newest.body}
      footer={
        <View style={styles.footer}>
          {isUnread && (
            <Badge tone="notice" icon="circle-medium" label={t('notifications.unread')} />
          )}
          <Text variant="caption" color="mutedText">
            {formatDateTime(Date.parse(newest.at))}
          </Text>
        </View>
      }
      onPress={openEntry}
    />
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    marginVertical: spacing.xs,
  },
});
