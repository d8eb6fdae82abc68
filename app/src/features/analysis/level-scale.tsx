import { StyleSheet, View } from 'react-native';

import type { Option } from '../../ui/option';
import { Text } from '../../ui/text';
import { type ColorName, spacing, useColors } from '../../ui/theme';

interface LevelScaleProps<Level> {
  /** Lowest first. */
  levels: Option<Level>[];
  value: Level;
  color?: ColorName;
}

/** A segmented bar with one level marked. The card's text says the same to a screen reader. */
export function LevelScale<Level>({ levels, value, color = 'text' }: LevelScaleProps<Level>) {
  const colors = useColors();
  return (
    <View aria-hidden style={styles.scale}>
      {levels.map((level) => {
        const isCurrent = level.value === value;
        return (
          <View
            key={level.label}
            style={[styles.level, { borderColor: colors[isCurrent ? color : 'divider'] }]}
          >
            <Text variant={isCurrent ? 'label' : 'caption'} color={isCurrent ? color : 'mutedText'}>
              {level.label}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  scale: { flexDirection: 'row', gap: spacing.xs },
  level: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingTop: spacing.xs,
    borderTopWidth: spacing.md,
  },
});
