import { StyleSheet } from 'react-native';

import { Icon } from './icon';
import { Text } from './text';
import { CORNER_RADIUS, spacing, useColors } from './theme';
import { TouchableRow } from './touchable-row';

interface CheckboxProps {
  label: string;
  description?: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

/** A full-width row, all of which can be tapped. */
export function Checkbox({ label, description, isChecked, onChange }: CheckboxProps) {
  const colors = useColors();
  return (
    <TouchableRow
      role="checkbox"
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      leading={<Icon name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'} size={28} />}
      style={[styles.row, { backgroundColor: colors.surface, borderColor: colors.outline }]}
    >
      <Text variant="label">{label}</Text>
      {description !== undefined && (
        <Text variant="caption" color="mutedText">
          {description}
        </Text>
      )}
    </TouchableRow>
  );
}

const styles = StyleSheet.create({
  row: { padding: spacing.md, borderWidth: 1, borderRadius: CORNER_RADIUS },
});
