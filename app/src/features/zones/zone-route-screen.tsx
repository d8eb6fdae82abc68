import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useKeepAwake } from 'expo-keep-awake';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import type { ScreenProps } from '../../navigation/routes';
import { Screen } from '../../ui/screen';
import { CoordinatesPanel } from './coordinates-panel';
import { GuidancePanel } from './guidance-panel';
import { RouteMap } from './route-map';
import { useArrival } from './use-arrival';
import { useGuidance } from './use-guidance';
import { LogActivityButton, ZoneActions } from './zone-actions';
import { type LoadedZone, ZoneLoader } from './zone-loader';

export function ZoneRouteScreen({ route }: ScreenProps<'ZoneRoute'>) {
  return <ZoneLoader {...route.params}>{(props) => <ZoneRoute {...props} />}</ZoneLoader>;
}

function ZoneRoute({ field, zone }: LoadedZone) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { guidance, hasFailed } = useGuidance(zone.polygon);
  const hasArrived = useArrival(zone, guidance);

  const footer = hasArrived && (
    <ZoneActions zone={zone} onResolved={() => navigation.goBack()}>
      <LogActivityButton fieldId={field.id} />
    </ZoneActions>
  );

  return (
    <Screen
      title={t('zones.route.title')}
      subtitle={field.name}
      offlineMessage={t('zones.route.offline')}
      footer={footer}
    >
      {isFocused && <KeepAwake />}
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        {hasFailed ? (
          <CoordinatesPanel coordinates={zone.centroid} reason="failed" />
        ) : (
          <GuidancePanel guidance={guidance} />
        )}
        <RouteMap field={field} zone={zone} guidance={guidance} />
      </ScrollView>
    </Screen>
  );
}

/** The position is not watched while the display sleeps, so an arrival would be missed. */
function KeepAwake() {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
