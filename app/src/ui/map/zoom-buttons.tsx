import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { IconButton } from '../icon-button';
import { CORNER_RADIUS, spacing, useColors } from '../theme';
import { clampZoom, MAX_ZOOM, MIN_ZOOM } from './map-projection';

export interface ZoomButtonsProps {
  corner?: 'bottomRight' | 'topLeft';
  zoom: number;
  onChange: (zoom: number) => void;
}

export function ZoomButtons({ corner = 'bottomRight', zoom, onChange }: ZoomButtonsProps) {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View
      style={[
        styles.group,
        styles[corner],
        { backgroundColor: colors.surface, borderColor: colors.outline },
      ]}
    >
      <IconButton
        icon="plus"
        label={t('map.zoomIn')}
        isDisabled={zoom >= MAX_ZOOM}
        onPress={() => onChange(clampZoom(zoom + 1))}
      />
      <Divider bold />
      <IconButton
        icon="minus"
        label={t('map.zoomOut')}
        isDisabled={zoom <= MIN_ZOOM}
        onPress={() => onChange(clampZoom(zoom - 1))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  group: { position: 'absolute', borderWidth: 1, borderRadius: CORNER_RADIUS },
  bottomRight: { right: spacing.sm, bottom: spacing.sm },
  topLeft: { top: spacing.sm, left: spacing.sm },
});
