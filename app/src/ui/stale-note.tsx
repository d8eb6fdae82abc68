import type { Clock } from '@farm/core/calendar/clock';
import { type UseQueryResult, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsOnline } from '../api/use-is-online';
import { useFormats } from '../i18n/use-formats';
import { useServices } from '../services/services';
import { Icon } from './icon';
import { IconButton } from './icon-button';
import { preventLineBreaks } from './prevent-line-breaks';
import { Text } from './text';
import { spacing, useColors } from './theme';
import { useAnnouncement } from './use-announcement';

export type StaleQuery = Pick<UseQueryResult, 'dataUpdatedAt' | 'isFetching' | 'refetch'>;

interface StaleNoteProps {
  queries: StaleQuery[];
  offlineMessage: string;
}

/** Says why the data is stale and when the oldest of `queries` was fetched, with a retry button. */
export function StaleNote({ queries, offlineMessage }: StaleNoteProps) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormats();
  const { clock } = useServices();
  const colors = useColors();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const oldestUpdateMs = Math.min(...queries.map(({ dataUpdatedAt }) => dataUpdatedAt));
  const time = preventLineBreaks(formatDateTime(toClockTimeMs(clock, oldestUpdateMs)));
  const message = isOnline
    ? t('ui.refreshFailed', { time })
    : `${offlineMessage} ${t('ui.lastUpdated', { time })}`;
  useAnnouncement(message);

  function retryQueries() {
    for (const query of queries) void query.refetch();
    // Covers the screen's queries that have no `QueryView`.
    void queryClient.refetchQueries({ type: 'active', stale: true }, { cancelRefetch: false });
  }

  return (
    <View style={[styles.note, { backgroundColor: colors.noticeTint }]}>
      <Icon name={isOnline ? 'history' : 'wifi-off'} color="text" />
      <Text role="status" variant="caption" style={styles.message}>
        {message}
      </Text>
      <IconButton
        icon="refresh"
        label={t('ui.retry')}
        isDisabled={queries.some(({ isFetching }) => isFetching)}
        onPress={retryQueries}
      />
    </View>
  );
}

/** TanStack Query takes its timestamps from the system clock, which may differ from `clock`. */
function toClockTimeMs(clock: Clock, systemTimeMs: number): number {
  const ageMs = Date.now() - systemTimeMs;
  return clock.now().getTime() - ageMs;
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
