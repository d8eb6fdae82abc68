import { StyleSheet, View } from 'react-native';

import { Icon } from './icon';
import { Text } from './text';
import { CORNER_RADIUS, spacing, useColors } from './theme';
import { Touchable } from './touchable';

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
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      style={[styles.row, { backgroundColor: colors.surface, borderColor: colors.outline }]}
    >
      <Icon name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'} size={28} />
      <View style={styles.text}>
        <Text variant="label">{label}</Text>
        {description !== undefined && (
          <Text variant="caption" color="mutedText">
            {description}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderWidth: 1,
    borderRadius: CORNER_RADIUS,
  },
  text: { flex: 1 },
});
