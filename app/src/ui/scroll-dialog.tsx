import type { PropsWithChildren } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';

import { CORNER_RADIUS, spacing, useColors } from './theme';

interface ScrollDialogProps extends PropsWithChildren {
  /** Without it, the dialog is open for as long as it is mounted. */
  isVisible?: boolean;
  title: string;
  /** Without it, neither the backdrop nor the back button closes the dialog. */
  onClose?: () => void;
}

/** A dialog whose content scrolls when it overflows. */
export function ScrollDialog({ isVisible = true, title, onClose, children }: ScrollDialogProps) {
  const colors = useColors();
  return (
    <Portal>
      <Dialog
        visible={isVisible}
        dismissable={onClose !== undefined}
        onDismiss={onClose}
        style={[styles.dialog, { borderColor: colors.outline }]}
      >
        <Dialog.Title>{title}</Dialog.Title>
        <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
      </Dialog>
    </Portal>
  );
}

const styles = StyleSheet.create({
  dialog: { maxHeight: '90%', borderWidth: 1, borderRadius: CORNER_RADIUS },
  content: { gap: spacing.md, padding: spacing.xl, paddingTop: 0 },
});
