import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { useIsOnline } from '../api/use-is-online';
import { useErrorText } from '../i18n/use-error-text';
import { Button } from './button';
import { useStaleNote } from './connection-banner';
import { StateMessage } from './state-message';
import { spacing, useColors } from './theme';

interface QueryViewProps<Data> {
  query: UseQueryResult<Data | undefined>;
  /** Shown in place of `children` when the data is an empty array. */
  empty?: ReactNode;
  /** Shown when the query has succeeded and its `select` finds no record. */
  missing?: ReactNode;
  /** Replaces the heading of both the error and the offline state. */
  errorTitle?: string;
  children: (data: Data) => ReactNode;
}

/** A query's loading, offline, error and empty states. Cached data stays when a refetch fails. */
export function QueryView<Data>({
  query,
  empty,
  missing,
  errorTitle,
  children,
}: QueryViewProps<Data>) {
  const { t } = useTranslation();
  const { describeError } = useErrorText();
  const colors = useColors();
  const isOnline = useIsOnline();
  const { data } = query;
  const retryQuery = () => void query.refetch();
  useStaleNote(query, data !== undefined && (!isOnline || query.isError));

  if (data !== undefined) {
    const isEmpty = Array.isArray(data) && data.length === 0;
    return isEmpty && empty ? empty : children(data);
  }

  if (query.isSuccess && !query.isFetching) return missing;

  if (!query.isError) {
    return (
      <ActivityIndicator
        aria-label={t('ui.loading')}
        size="large"
        color={colors.text}
        style={styles.spinner}
      />
    );
  }

  const retryButton = <Button icon="refresh" label={t('ui.retry')} onPress={retryQuery} />;
  return isOnline ? (
    <StateMessage
      icon="alert-circle-outline"
      title={errorTitle ?? t('ui.loadFailed')}
      message={describeError(query.error)}
      action={retryButton}
    />
  ) : (
    <StateMessage
      icon="wifi-off"
      title={errorTitle ?? t('ui.offline.title')}
      message={t('ui.offline.noData')}
      action={retryButton}
    />
  );
}

const styles = StyleSheet.create({
  spinner: { flexGrow: 1, padding: spacing.xl },
});
