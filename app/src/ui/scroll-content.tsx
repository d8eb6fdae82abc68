import type { ComponentPropsWithRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from './theme';

/** A scrolling column with the screen's margins. */
export function ScrollContent({
  contentContainerStyle,
  ...props
}: ComponentPropsWithRef<typeof ScrollView>) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, contentContainerStyle]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.lg, padding: spacing.lg },
});
