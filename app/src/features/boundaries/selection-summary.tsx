import { sum } from 'd3-array';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormats } from '../../i18n/use-formats';
import { Button } from '../../ui/button';
import { Text } from '../../ui/text';
import { spacing, useColors } from '../../ui/theme';
import { isSelectable, type ParcelOption } from './parcel-options';

export interface SelectionProps {
  parcels: ParcelOption[];
  selection: ParcelOption[];
  onChange: (selection: ParcelOption[]) => void;
}

export function SelectionSummary({ parcels, selection, onChange }: SelectionProps) {
  const { t } = useTranslation();
  const { formatArea } = useFormats();
  const colors = useColors();
  const selectableParcels = parcels.filter(isSelectable);
  const problemCount = parcels.filter(({ problem }) => problem).length;
  const hasSelection = selection.length > 0;

  return (
    <View style={[styles.row, { borderColor: colors.divider }]}>
      <View accessible style={styles.text}>
        <Text variant="panelTitle">
          {t('boundaries.selectedCount', { selected: selection.length, total: parcels.length })}
        </Text>
        <Text variant="caption">{formatArea(sum(selection, ({ areaHa }) => areaHa))}</Text>
        {problemCount > 0 && (
          <Text variant="caption" color="danger">
            {t('boundaries.problemCount', { number: problemCount })}
          </Text>
        )}
      </View>
      {selectableParcels.length > 1 && (
        <Button
          kind="text"
          label={t(hasSelection ? 'boundaries.selectNone' : 'boundaries.selectAll')}
          onPress={() => onChange(hasSelection ? [] : selectableParcels)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', borderTopWidth: 1, borderBottomWidth: 1 },
  text: { flex: 1, paddingLeft: spacing.lg, paddingVertical: spacing.xs },
});
