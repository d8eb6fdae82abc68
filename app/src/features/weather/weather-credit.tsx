import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet } from 'react-native';

import { useAppConfig } from '../../api/use-app-config';
import { Text } from '../../ui/text';
import { useErrorToast } from '../../ui/toast';
import { Touchable } from '../../ui/touchable';

/** The provider's licence requires this link wherever its data is shown. */
export function WeatherCredit() {
  const { t } = useTranslation();
  const showErrorToast = useErrorToast();
  const url = useAppConfig().data?.weatherCreditUrl;

  function openLink() {
    if (url !== undefined) Linking.openURL(url).catch(showErrorToast);
  }

  return (
    <Touchable role="link" onPress={openLink} style={styles.link}>
      <Text variant="caption" color="mutedText" style={styles.text}>
        {t('weather.credit')}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { alignSelf: 'flex-start', justifyContent: 'center' },
  text: { textDecorationLine: 'underline' },
});
