import { toCalendarDate } from '@farm/core/calendar/calendar-date';
import type { ScoreEvent } from '@farm/core/score/schemas';
import { useFocusEffect } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, type ScrollViewProps, StyleSheet } from 'react-native';

import { useBankTimeZone } from '../../api/use-today';
import { useFormats } from '../../i18n/use-formats';
import { NextPageButton } from '../../ui/next-page-button';
import { QueryView } from '../../ui/query-view';
import { StateMessage } from '../../ui/state-message';
import { spacing, useColors } from '../../ui/theme';
import { PointsRow } from './points-row';
import { dropOlderHistoryPages, useScoreHistory } from './score-queries';

export function ScoreHistory({ refreshControl }: Pick<ScrollViewProps, 'refreshControl'>) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const query = useScoreHistory();
  useFocusEffect(useCallback(() => () => dropOlderHistoryPages(queryClient), [queryClient]));

  const emptyMessage = (
    <StateMessage
      icon="medal-outline"
      title={t('score.history.empty.title')}
      message={t('score.history.empty.message')}
    />
  );

  return (
    <QueryView query={query}>
      {(events) => (
        <FlatList
          focusable
          data={events}
          renderItem={({ item }) => <EventRow event={item} />}
          refreshControl={refreshControl}
          contentContainerStyle={styles.list}
          ListEmptyComponent={emptyMessage}
          ListFooterComponent={<NextPageButton query={query} />}
        />
      )}
    </QueryView>
  );
}

function EventRow({ event: { reason, points, at } }: { event: ScoreEvent }) {
  const { t } = useTranslation();
  const { formatDate } = useFormats();
  const colors = useColors();
  // The daily limits count by the bank's day.
  const date = formatDate(toCalendarDate(new Date(at), useBankTimeZone()));
  const isReversal = points < 0;

  return (
    <PointsRow
      reason={reason}
      title={t(`score.reasons.${reason}.${isReversal ? 'reversed' : 'awarded'}`)}
      detail={isReversal ? `${date} · ${t('score.history.reversal')}` : date}
      points={points}
      style={[styles.row, { backgroundColor: colors.surface, borderColor: colors.divider }]}
    />
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1 },
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md, borderBottomWidth: 1 },
});
