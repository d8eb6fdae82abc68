import { StyleSheet, View } from 'react-native';

import { Text } from './text';
import { spacing } from './theme';

/** A label and its value on one line, or on two when they do not fit. */
export function Fact({ label, value }: { label: string; value: string }) {
  return (
    <View accessible style={styles.fact}>
      <Text color="mutedText">{label}</Text>
      <Text variant="panelTitle" style={styles.value}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  fact: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.md,
  },
  value: { flexGrow: 1, textAlign: 'right' },
});
