import { StyleSheet, View } from 'react-native';

import { Icon } from './icon';
import type { Option } from './option';
import { Text } from './text';
import { CORNER_RADIUS, spacing, useColors } from './theme';
import { Touchable } from './touchable';

interface ChoiceGroupProps<Value> {
  /** Read by screen readers. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

/** A few options side by side, of which one is selected. */
export function ChoiceGroup<Value>({ label, options, value, onChange }: ChoiceGroupProps<Value>) {
  const colors = useColors();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[
              styles.choice,
              {
                backgroundColor: isSelected ? colors.signal : colors.surface,
                borderColor: colors.outline,
              },
            ]}
          >
            {isSelected && <Icon name="check-bold" color="onSignal" size={18} />}
            <Text variant="label" color={isSelected ? 'onSignal' : 'text'} style={styles.label}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  choice: {
    flexGrow: 1,
    flexBasis: '40%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    borderWidth: 1,
    borderRadius: CORNER_RADIUS,
  },
  label: { flexShrink: 1 },
});
