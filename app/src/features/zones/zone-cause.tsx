import type { Zone } from '@farm/core/zones/schemas';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { CORNER_RADIUS, spacing, useColors } from '../../ui/theme';

const causeIcons = { irrigation: 'water-alert', wildlife: 'paw' } as const;

/** The likely cause and its basis, with `children` under them. */
export function ZoneCause({ zone, children }: PropsWithChildren<{ zone: Zone }>) {
  const { t } = useTranslation();
  const colors = useColors();

  return (
    <View style={styles.row}>
      <View style={[styles.icon, { backgroundColor: colors.dangerTint }]}>
        <Icon name={causeIcons[zone.cause]} color="danger" />
      </View>
      <View style={styles.details}>
        <Text variant="label">{t(`zones.cause.${zone.cause}`)}</Text>
        <Text variant="caption" color="mutedText">
          {t(`zones.basis.${getBasisKey(zone)}`)}
        </Text>
        {children}
      </View>
    </View>
  );
}

function getBasisKey({ cause, causeBasis }: Zone) {
  if (causeBasis.kind !== 'waterBalance') return causeBasis.kind;
  return cause === 'irrigation' ? 'drySoil' : 'moistSoil';
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  icon: { padding: spacing.sm, borderRadius: CORNER_RADIUS },
  details: { flex: 1 },
});
