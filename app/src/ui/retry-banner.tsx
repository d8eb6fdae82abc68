import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { Banner } from './banner';
import { IconButton } from './icon-button';

/** For a query that succeeded with incomplete data. */
export function RetryBanner({ message, query }: { message: string; query: UseQueryResult }) {
  const { t } = useTranslation();
  const retryButton = (
    <IconButton
      icon="refresh"
      label={t('ui.retry')}
      isDisabled={query.isFetching}
      onPress={() => void query.refetch()}
    />
  );
  return <Banner isCompact icon="history" message={message} action={retryButton} />;
}
