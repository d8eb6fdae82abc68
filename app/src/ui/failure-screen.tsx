import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Header } from './header';
import { StateMessage } from './state-message';
import { useColors } from './theme';

/** A message in place of the whole app. It needs no navigator. */
export function FailureScreen(props: ComponentProps<typeof StateMessage>) {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View style={{ flex: 1, backgroundColor: colors.background }}>
      <Header title={t('ui.appName')} />
      <StateMessage {...props} />
    </View>
  );
}
