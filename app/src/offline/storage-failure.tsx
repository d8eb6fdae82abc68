import { useTranslation } from 'react-i18next';

import { FailureScreen } from '../ui/failure-screen';

/** Shown in place of the app when the database cannot be opened, as on a full disk. */
export function StorageFailure() {
  const { t } = useTranslation();
  return (
    <FailureScreen
      icon="database-alert-outline"
      title={t('ui.storageFailed.title')}
      message={t('ui.storageFailed.message')}
    />
  );
}
