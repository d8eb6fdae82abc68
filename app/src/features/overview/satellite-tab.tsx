import type { CalendarDate } from '@farm/core/calendar/calendar-date';
import type { FieldOverview } from '@farm/core/overview/schemas';
import type { SceneWithDrops, Zone } from '@farm/core/zones/schemas';
import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { QueryView } from '../../ui/query-view';
import { spacing } from '../../ui/theme';
import { isClearScene } from '../imagery/clear-scenes';
import { IndexCurve } from '../imagery/index-curve';
import { NoImageMessage } from '../imagery/no-image-message';
import { SceneDatePicker } from '../imagery/scene-date-picker';
import { SceneSummary } from '../imagery/scene-summary';
import { DropLegend } from '../zones/drop-legend';
import { ExplainedDropList } from '../zones/explained/explained-drop-list';
import { useLocalZones } from '../zones/sync/use-local-zones';
import { useScenesAndZones } from '../zones/use-scenes-and-zones';
import { listVisibleZones } from '../zones/visible-zones';
import { ZoneList } from '../zones/zone-list';
import { SatelliteMap } from './satellite-map';

export function SatelliteTab({ field }: { field: FieldOverview }) {
  const query = useScenesAndZones(field);
  return (
    <QueryView query={query}>
      {({ scenes, zones }) => <SatelliteContent field={field} scenes={scenes} zones={zones} />}
    </QueryView>
  );
}

interface SatelliteContentProps {
  field: FieldOverview;
  /** Newest first. */
  scenes: SceneWithDrops[];
  zones: Zone[];
}

function SatelliteContent({ field, scenes, zones }: SatelliteContentProps) {
  const navigation = useNavigation();
  const scrollRef = useRef<ScrollView>(null);
  const [selectedDate, setSelectedDate] = useState<CalendarDate>();
  const localZones = useLocalZones(zones);

  const latestClearScene = scenes.find(isClearScene);
  const scene =
    scenes.find(({ capturedAt }) => capturedAt === selectedDate) ?? latestClearScene ?? scenes[0];
  const visibleZones = scene
    ? listVisibleZones(localZones, scene, latestClearScene?.capturedAt)
    : [];

  function showDateOnMap(date: CalendarDate) {
    setSelectedDate(date);
    scrollRef.current?.scrollTo({ y: 0 });
  }

  function openZone(zoneId: string) {
    navigation.navigate('ZoneDetail', { fieldId: field.id, zoneId });
  }

  return (
    <ScrollView ref={scrollRef}>
      <SatelliteMap field={field} scene={scene} zones={visibleZones} onOpenZone={openZone} />
      {scene && (
        <SceneDatePicker
          scenes={scenes}
          selectedDate={scene.capturedAt}
          onSelectDate={showDateOnMap}
        />
      )}
      {!latestClearScene && <NoImageMessage field={field} />}
      {scene && (
        <SceneSummary
          field={field}
          scene={scene}
          scenes={scenes}
          shapeLegend={scene.explained.length > 0 && <DropLegend />}
          onSelectDate={showDateOnMap}
        />
      )}
      {scene && latestClearScene && (
        <View style={styles.panels}>
          <ZoneList zones={visibleZones} onOpenZone={openZone} />
          {scene.explained.length > 0 && <ExplainedDropList drops={scene.explained} />}
          <IndexCurve
            field={field}
            scenes={scenes}
            mapDate={scene.capturedAt}
            onShowOnMap={showDateOnMap}
          />
        </View>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  panels: { gap: spacing.lg, padding: spacing.lg },
});
