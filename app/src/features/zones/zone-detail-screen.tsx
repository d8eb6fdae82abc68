import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { ScreenProps } from '../../navigation/routes';
import { useServices } from '../../services/services';
import { Button } from '../../ui/button';
import { QueryView } from '../../ui/query-view';
import { Screen } from '../../ui/screen';
import { spacing } from '../../ui/theme';
import { useErrorToast } from '../../ui/toast';
import { CoordinatesPanel } from './coordinates-panel';
import { EvidencePanel } from './evidence/evidence-panel';
import { LogActivityButton, ZoneActions } from './zone-actions';
import { ZoneFacts } from './zone-facts';
import { type LoadedZone, ZoneLoader } from './zone-loader';
import { ZoneMap } from './zone-map';

export function ZoneDetailScreen({ route }: ScreenProps<'ZoneDetail'>) {
  return <ZoneLoader {...route.params}>{(props) => <ZoneDetail {...props} />}</ZoneLoader>;
}

function ZoneDetail({ field, zone, query }: LoadedZone) {
  const { t } = useTranslation();
  const { location } = useServices();
  const navigation = useNavigation();
  const scrollRef = useRef<ScrollView>(null);
  const accessRequest = useMutation({
    mutationFn: () => location.requestAccess(),
    onError: useErrorToast(),
  });
  const access = accessRequest.data;

  function startNavigation() {
    accessRequest.mutate(undefined, {
      onSuccess: (newAccess) => {
        if (newAccess !== 'granted') scrollRef.current?.scrollTo({ y: 0 });
        else navigation.navigate('ZoneRoute', { fieldId: field.id, zoneId: zone.id });
      },
    });
  }

  const footer = (
    <ZoneActions zone={zone}>
      {zone.state === 'resolved' ? (
        <LogActivityButton fieldId={field.id} />
      ) : (
        <Button
          kind="main"
          icon="navigation-variant"
          label={t('zones.navigate')}
          isLoading={accessRequest.isPending}
          onPress={startNavigation}
        />
      )}
    </ZoneActions>
  );

  return (
    <Screen title={t('zones.title')} subtitle={field.name} footer={footer}>
      <QueryView query={query}>
        {() => (
          <ScrollView ref={scrollRef} contentContainerStyle={styles.content}>
            {access && access !== 'granted' && (
              <CoordinatesPanel coordinates={zone.centroid} reason={access} />
            )}
            <ZoneMap field={field} zone={zone} />
            <View style={styles.panels}>
              <ZoneFacts zone={zone} />
              <EvidencePanel field={field} zone={zone} />
            </View>
          </ScrollView>
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  panels: { gap: spacing.lg, padding: spacing.lg },
});
