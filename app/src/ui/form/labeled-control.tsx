import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../icon';
import { Text } from '../text';
import { spacing } from '../theme';
import { useAnnouncement } from '../use-announcement';
import { useScrollToError } from './use-scroll-to-error';

interface LabeledControlProps {
  label: string;
  hint?: string;
  errorText?: string;
  children: ReactNode;
}

/** A control with its label above it, and its error or else its hint below. */
export function LabeledControl({ label, hint, errorText, children }: LabeledControlProps) {
  const viewRef = useScrollToError(errorText !== undefined);
  useAnnouncement(errorText);

  return (
    <View ref={viewRef} style={styles.column}>
      <Text variant="label">{label}</Text>
      {children}
      {errorText !== undefined && (
        <View style={styles.error}>
          <Icon name="alert-circle" color="danger" size={18} />
          <Text role="alert" variant="caption" color="danger" style={styles.errorText}>
            {errorText}
          </Text>
        </View>
      )}
      {errorText === undefined && hint !== undefined && (
        <Text variant="caption" color="mutedText">
          {hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: spacing.xs },
  error: { flexDirection: 'row', gap: spacing.xs },
  errorText: { flex: 1 },
});
