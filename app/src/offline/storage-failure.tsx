import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Header } from '../ui/header';
import { StateMessage } from '../ui/state-message';
import { useColors } from '../ui/theme';

/** Shown in place of the app when the database cannot be opened, as on a full disk. */
export function StorageFailure() {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View style={{ flex: 1, backgroundColor: colors.background }}>
      <Header title={t('ui.appName')} />
      <StateMessage
        icon="database-alert-outline"
        title={t('ui.storageFailed.title')}
        message={t('ui.storageFailed.message')}
      />
    </View>
  );
}
