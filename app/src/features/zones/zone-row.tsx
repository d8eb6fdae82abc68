import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useFormats } from '../../i18n/use-formats';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { spacing, useColors } from '../../ui/theme';
import { TouchableRow } from '../../ui/touchable-row';
import type { VisibleZone } from './visible-zones';
import { ZoneBadges } from './zone-badges';
import { ZoneCause } from './zone-cause';

interface ZoneRowProps {
  visibleZone: VisibleZone;
  onPress: () => void;
}

export function ZoneRow({ visibleZone: { zone, areaHa }, onPress }: ZoneRowProps) {
  const { t } = useTranslation();
  const { formatArea, formatDate } = useFormats();
  const colors = useColors();

  return (
    <TouchableRow
      trailing={<Icon name="chevron-right" />}
      onPress={onPress}
      style={[styles.row, { borderColor: colors.divider }]}
    >
      <ZoneCause zone={zone}>
        <Text>{formatArea(areaHa)}</Text>
        <Text variant="caption" color="mutedText">
          {t('zones.firstSeen', { date: formatDate(zone.firstSeen) })}
        </Text>
        {zone.state !== 'open' && <ZoneBadges zone={zone} />}
      </ZoneCause>
    </TouchableRow>
  );
}

const styles = StyleSheet.create({
  row: { gap: 0, paddingTop: spacing.md, borderTopWidth: 1 },
});
