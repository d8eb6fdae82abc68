import { StyleSheet } from 'react-native';

import { IconButton } from '../icon-button';
import { CORNER_RADIUS, spacing, useColors } from '../theme';

/** Sits in the top right corner of the view that holds a map. */
export function RecenterButton({ label, onPress }: { label: string; onPress: () => void }) {
  const colors = useColors();
  return (
    <IconButton
      icon="image-filter-center-focus"
      label={label}
      onPress={onPress}
      style={[styles.button, { backgroundColor: colors.surface, borderColor: colors.outline }]}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    top: spacing.sm,
    right: spacing.sm,
    borderWidth: 1,
    borderRadius: CORNER_RADIUS,
  },
});
