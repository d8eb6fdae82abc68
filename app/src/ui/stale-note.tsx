import { type UseQueryResult, useQueryClient } from '@tanstack/react-query';
import { createContext, type PropsWithChildren, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsOnline } from '../api/use-is-online';
import { useFormats } from '../i18n/use-formats';
import { Icon } from './icon';
import { IconButton } from './icon-button';
import { Text } from './text';
import { spacing, useColors } from './theme';
import { useAnnouncement } from './use-announcement';

const HasOuterNoteContext = createContext(false);

/** Says above `children` how old the data of `query` is, unless an outer note is showing. */
export function WithStaleNote({ query, children }: PropsWithChildren<{ query: UseQueryResult }>) {
  const hasOuterNote = useContext(HasOuterNoteContext);
  const isStale = !useIsOnline() || query.isError;

  return (
    <HasOuterNoteContext value={hasOuterNote || isStale}>
      {isStale && !hasOuterNote && <StaleNote query={query} />}
      {children}
    </HasOuterNoteContext>
  );
}

function StaleNote({ query }: { query: UseQueryResult }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormats();
  const colors = useColors();
  const queryClient = useQueryClient();
  // Offline, the screen's banner gives the reason.
  const message = t(useIsOnline() ? 'ui.refreshFailed' : 'ui.lastUpdated', {
    time: formatDateTime(query.dataUpdatedAt),
  });
  useAnnouncement(message);

  function retryQueries() {
    void query.refetch();
    // Covers the nested queries, whose own notes this one replaces.
    void queryClient.refetchQueries({ type: 'active', stale: true }, { cancelRefetch: false });
  }

  return (
    <View style={[styles.note, { backgroundColor: colors.noticeTint }]}>
      <Icon name="history" color="text" />
      <Text role="status" variant="caption" style={styles.message}>
        {message}
      </Text>
      <IconButton
        icon="refresh"
        label={t('ui.retry')}
        isDisabled={query.isFetching}
        onPress={retryQueries}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  message: { flex: 1 },
});
