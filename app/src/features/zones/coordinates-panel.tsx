import type { Coordinates } from '@farm/core/geometry/polygon';
import { formatCoordinates } from '@farm/core/text/formats';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../services/services';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Text } from '../../ui/text';
import { spacing, useColors } from '../../ui/theme';
import { useToast } from '../../ui/toast';

interface CoordinatesPanelProps {
  coordinates: Coordinates;
  reason: 'denied' | 'disabled' | 'failed';
}

/** The fallback for the route view when the app cannot read the user's position. */
export function CoordinatesPanel({ coordinates, reason }: CoordinatesPanelProps) {
  const { t } = useTranslation();
  const { location } = useServices();
  const colors = useColors();
  const showToast = useToast();

  function openMapsApp() {
    location
      .openMapsApp(coordinates, t('zones.title'))
      .catch(() => showToast(t('zones.location.noMapsApp')));
  }

  return (
    <View style={{ backgroundColor: colors.noticeTint }}>
      <Banner icon="crosshairs-off" message={t(`zones.location.${reason}`)} />
      <View style={styles.content}>
        <Text variant="figure" selectable style={styles.coordinates}>
          {formatCoordinates(coordinates)}
        </Text>
        <Button icon="map-outline" label={t('zones.location.openMaps')} onPress={openMapsApp} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, padding: spacing.lg, paddingTop: 0 },
  coordinates: { textAlign: 'center' },
});
