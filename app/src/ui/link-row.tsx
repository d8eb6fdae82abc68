import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from './icon';
import { Text } from './text';
import { type ColorName, spacing, useColors } from './theme';
import { TouchableRow } from './touchable-row';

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
    <TouchableRow
      role="link"
      onPress={() => onPress()}
      leading={<Icon {...icon} size={28} />}
      trailing={<Icon name="chevron-right" color="mutedText" />}
      style={[styles.row, { backgroundColor: colors.surface, borderColor: colors.divider }]}
    >
      <Text variant="label">{title}</Text>
      <Text color="mutedText">{detail}</Text>
      {footer}
    </TouchableRow>
  );
}

const styles = StyleSheet.create({
  row: {
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    paddingVertical: spacing.sm,
    borderBottomWidth: 1,
  },
});
