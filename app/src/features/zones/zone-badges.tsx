import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '../../ui/badge';
import { spacing } from '../../ui/theme';
import type { LocalZone } from './sync/local-zone';

const stateIcons = {
  open: 'map-marker-outline',
  visited: 'shoe-print',
  resolved: 'check-circle-outline',
} as const;

export function ZoneBadges({ zone }: { zone: LocalZone }) {
  const { t } = useTranslation();
  return (
    <View style={styles.badges}>
      <Badge
        tone="neutral"
        icon={stateIcons[zone.state]}
        label={t(`zones.state.${zone.closedReason ?? zone.state}`)}
      />
      {zone.syncState === 'local' && (
        <Badge tone="notice" icon="cloud-upload-outline" label={t('zones.unsent')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, marginTop: spacing.sm },
});
