import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormats } from '../../i18n/use-formats';
import { Icon } from '../../ui/icon';
import { IconButton } from '../../ui/icon-button';
import { Text } from '../../ui/text';
import { spacing, useColors } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { isDrawable, isSelectable, type ParcelOption } from './parcel-options';

interface ParcelRowProps {
  parcel: ParcelOption;
  isSelected: boolean;
  onToggle: () => void;
  onShowOnMap: () => void;
}

export function ParcelRow({ parcel, isSelected, onToggle, onShowOnMap }: ParcelRowProps) {
  const { t } = useTranslation();
  const colors = useColors();

  return (
    <View style={[styles.row, { backgroundColor: colors.surface, borderColor: colors.divider }]}>
      {isSelectable(parcel) ? (
        <Touchable
          role="checkbox"
          aria-checked={isSelected}
          onPress={onToggle}
          style={styles.content}
        >
          <Icon name={isSelected ? 'checkbox-marked' : 'checkbox-blank-outline'} size={28} />
          <ParcelText parcel={parcel} />
        </Touchable>
      ) : (
        // Not a disabled checkbox, which would dim the reason below the minimum contrast.
        <View accessible style={styles.content}>
          {parcel.problem ? (
            <Icon name="alert-circle-outline" color="danger" size={28} />
          ) : (
            <Icon name="information-outline" color="mutedText" size={28} />
          )}
          <ParcelText parcel={parcel} />
        </View>
      )}
      {isDrawable(parcel) && (
        <IconButton
          icon="crosshairs"
          color="mutedText"
          label={t('boundaries.showOnMap', { name: parcel.name })}
          onPress={onShowOnMap}
        />
      )}
    </View>
  );
}

function ParcelText({ parcel }: { parcel: ParcelOption }) {
  const { t } = useTranslation();
  const { formatArea, formatDekar } = useFormats();
  const { name, ada, parsel, areaHa, registeredAreaHa, problem, match } = parcel;
  const registryText = [
    ada && t('boundaries.ada', { ada }),
    parsel && t('boundaries.parsel', { parsel }),
    registeredAreaHa && t('boundaries.registeredArea', { area: formatDekar(registeredAreaHa) }),
  ]
    .filter(Boolean)
    .join(' · ');

  return (
    <View style={styles.text}>
      <Text variant="label">{name}</Text>
      {areaHa > 0 && problem !== 'selfCrossing' && (
        <Text variant="caption">{formatArea(areaHa)}</Text>
      )}
      {registryText !== '' && (
        <Text variant="caption" color="mutedText">
          {registryText}
        </Text>
      )}
      {problem && (
        <Text variant="caption" color="danger">
          {t(`boundaries.problems.${problem}`)}
        </Text>
      )}
      {match && (
        <Text variant="caption">
          {t(`boundaries.matches.${match.kind}`, { name: match.fieldName })}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingRight: spacing.sm, borderBottomWidth: 1 },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.lg,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1 },
});
