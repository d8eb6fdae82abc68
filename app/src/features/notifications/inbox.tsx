import { useTranslation } from 'react-i18next';
import { FlatList, type ScrollViewProps, StyleSheet } from 'react-native';

import { Button } from '../../ui/button';
import { NextPageButton } from '../../ui/next-page-button';
import { QueryView } from '../../ui/query-view';
import { StateMessage } from '../../ui/state-message';
import { useErrorToast } from '../../ui/toast';
import { useInbox, useMarkRead, useUnreadCount } from './inbox-queries';
import { InboxRow } from './inbox-row';

interface InboxProps extends Pick<ScrollViewProps, 'refreshControl'> {
  onOpenSettings: () => void;
}

export function Inbox({ refreshControl, onOpenSettings }: InboxProps) {
  const { t } = useTranslation();
  const query = useInbox();
  const unreadCount = useUnreadCount();

  const emptyMessage = (
    <StateMessage
      icon="bell-outline"
      title={t('notifications.empty.title')}
      message={t('notifications.empty.message')}
      action={<Button label={t('notifications.empty.action')} onPress={onOpenSettings} />}
    />
  );

  return (
    <QueryView query={query}>
      {(entries) => (
        <FlatList
          data={entries}
          renderItem={({ item }) => <InboxRow entry={item} />}
          refreshControl={refreshControl}
          contentContainerStyle={styles.list}
          ListHeaderComponent={unreadCount > 0 ? <MarkAllReadButton /> : null}
          ListEmptyComponent={emptyMessage}
          ListFooterComponent={<NextPageButton query={query} />}
        />
      )}
    </QueryView>
  );
}

function MarkAllReadButton() {
  const { t } = useTranslation();
  const { mutate: markRead, isPending } = useMarkRead();
  const showErrorToast = useErrorToast();
  return (
    <Button
      kind="text"
      icon="check-all"
      label={t('notifications.markAllRead')}
      isLoading={isPending}
      onPress={() => markRead({ all: true }, { onError: showErrorToast })}
      style={styles.markAllRead}
    />
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1 },
  markAllRead: { alignSelf: 'flex-end' },
});
