import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './icon';
import { Text } from './text';
import { type ColorName, spacing, useColors } from './theme';
import { Touchable } from './touchable';

export interface RowIcon {
  name: IconName;
  color: ColorName;
}

interface LinkRowProps {
  icon: RowIcon;
  title: string;
  detail: string;
  /** Shown under `detail`. */
  footer?: ReactNode;
  onPress: () => void;
}

/** A full-width row that opens another screen. */
export function LinkRow({ icon, title, detail, footer, onPress }: LinkRowProps) {
  const colors = useColors();
  return (
    <Touchable
      role="link"
      onPress={() => onPress()}
      style={[styles.row, { backgroundColor: colors.surface, borderColor: colors.divider }]}
    >
      <Icon {...icon} size={28} />
      <View style={styles.text}>
        <Text variant="label">{title}</Text>
        <Text color="mutedText">{detail}</Text>
        {footer}
      </View>
      <Icon name="chevron-right" color="mutedText" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    paddingVertical: spacing.sm,
    borderBottomWidth: 1,
  },
  text: { flex: 1 },
});
