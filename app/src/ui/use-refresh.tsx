import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl } from 'react-native';

import { IconButton } from './icon-button';
import { useColors } from './theme';

/** Pull to refresh for a list or a `ScrollContent`, and a header button for those who cannot pull. */
export function useRefresh(refetch: () => Promise<unknown>) {
  const { t } = useTranslation();
  const colors = useColors();
  const [isRefreshing, setIsRefreshing] = useState(false);

  function startRefresh() {
    setIsRefreshing(true);
    void refetch().finally(() => setIsRefreshing(false));
  }

  return {
    refreshControl: (
      <RefreshControl refreshing={isRefreshing} onRefresh={startRefresh} tintColor={colors.text} />
    ),
    refreshButton: (
      <IconButton
        icon="refresh"
        color="onFrame"
        label={t('ui.refresh')}
        isDisabled={isRefreshing}
        onPress={startRefresh}
      />
    ),
  };
}
