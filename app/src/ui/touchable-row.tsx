import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from './theme';
import { Touchable } from './touchable';

interface TouchableRowProps extends ComponentProps<typeof Touchable> {
  leading?: ReactNode;
  trailing?: ReactNode;
  /** A column that fills the width between `leading` and `trailing`. */
  children: ReactNode;
}

export function TouchableRow({ leading, trailing, style, children, ...props }: TouchableRowProps) {
  return (
    <Touchable style={[styles.row, style]} {...props}>
      {leading}
      <View style={styles.content}>{children}</View>
      {trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  content: { flex: 1 },
});
