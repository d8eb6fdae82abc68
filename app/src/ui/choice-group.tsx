import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './icon';
import type { Option } from './option';
import { Text } from './text';
import { CORNER_RADIUS, spacing, useColors } from './theme';
import { Touchable } from './touchable';

// Each leaves room for the gaps, and the options then grow to fill their row.
const columnWidths = { 2: '40%', 3: '30%' } as const;

export interface ChoiceGroupProps<Value> {
  /** Read by screen readers. */
  label: string;
  /** An option with an icon is drawn as a tile, with the icon above its label. */
  options: readonly (Option<Value> & { icon?: IconName })[];
  columnCount?: keyof typeof columnWidths;
  value: Value | undefined;
  onChange: (value: Value) => void;
}

/** A few options side by side, of which one is selected. */
export function ChoiceGroup<Value>({
  label,
  options,
  columnCount = 2,
  value,
  onChange,
}: ChoiceGroupProps<Value>) {
  const colors = useColors();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const contentColor = isSelected ? 'onSignal' : 'text';
        const icon = isSelected ? 'check-bold' : option.icon;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[
              styles.choice,
              option.icon && styles.tile,
              {
                flexBasis: columnWidths[columnCount],
                backgroundColor: isSelected ? colors.signal : colors.surface,
                borderColor: colors.outline,
              },
            ]}
          >
            {icon && <Icon name={icon} color={contentColor} size={option.icon ? 26 : 18} />}
            <Text variant="label" color={contentColor} style={styles.label}>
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
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    borderWidth: 1,
    borderRadius: CORNER_RADIUS,
  },
  tile: {
    flexDirection: 'column',
    justifyContent: 'flex-start',
    gap: 0,
    paddingHorizontal: spacing.xs,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});
