import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from './button';
import { spacing } from './theme';

/** The footer of a paged list that is ordered newest first. */
export function NextPageButton({ query }: { query: UseInfiniteQueryResult }) {
  const { t } = useTranslation();
  if (!query.hasNextPage) return null;

  return (
    <Button
      label={t('ui.showOlder')}
      isLoading={query.isFetchingNextPage}
      onPress={() => void query.fetchNextPage()}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { margin: spacing.lg },
});
