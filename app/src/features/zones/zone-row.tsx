import type { Zone } from '@farm/core/zones/schemas';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormats } from '../../i18n/use-formats';
import { Icon } from '../../ui/icon';
import { Note } from '../../ui/note';
import { Text } from '../../ui/text';
import { CORNER_RADIUS, spacing, useColors } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import type { VisibleZone } from './visible-zones';

export const causeIcons = { irrigation: 'water-alert', wildlife: 'paw' } as const;

interface ZoneRowProps {
  visibleZone: VisibleZone;
  isSelected: boolean;
  onPress: () => void;
}

export function ZoneRow({ visibleZone: { zone, areaHa }, isSelected, onPress }: ZoneRowProps) {
  const { t } = useTranslation();
  const { formatArea, formatDate } = useFormats();
  const colors = useColors();

  return (
    <Touchable
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.row, { borderColor: colors.divider }]}
    >
      <View
        style={[styles.icon, { backgroundColor: isSelected ? colors.signal : colors.dangerTint }]}
      >
        <Icon name={causeIcons[zone.cause]} color={isSelected ? 'onSignal' : 'danger'} />
      </View>
      <View style={styles.details}>
        <Text variant="label">{t(`zones.cause.${zone.cause}`)}</Text>
        <Text>{formatArea(areaHa)}</Text>
        <Text variant="caption" color="mutedText">
          {t('zones.firstSeen', { date: formatDate(zone.firstSeen) })}
        </Text>
        <Text variant="caption" color="mutedText">
          {t(`zones.basis.${getBasisKey(zone)}`)}
        </Text>
        {zone.closedOn !== null && (
          <Note
            icon="check-circle-outline"
            text={t('zones.closed', { date: formatDate(zone.closedOn) })}
          />
        )}
      </View>
      <Icon name={isSelected ? 'map-marker-check' : 'map-marker-outline'} />
    </Touchable>
  );
}

function getBasisKey({ cause, causeBasis }: Zone) {
  if (causeBasis.kind !== 'waterBalance') return causeBasis.kind;
  return cause === 'irrigation' ? 'drySoil' : 'moistSoil';
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    paddingTop: spacing.md,
    borderTopWidth: 1,
  },
  icon: { padding: spacing.sm, borderRadius: CORNER_RADIUS },
  details: { flex: 1 },
});
