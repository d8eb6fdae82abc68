import type { PropsWithChildren } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';

import { CORNER_RADIUS, spacing } from './theme';

interface ScrollDialogProps extends PropsWithChildren {
  title: string;
  onClose: () => void;
}

/** A dialog whose content scrolls when it overflows. It is open for as long as it is mounted. */
export function ScrollDialog({ title, onClose, children }: ScrollDialogProps) {
  return (
    <Portal>
      <Dialog visible onDismiss={onClose} style={styles.dialog}>
        <Dialog.Title>{title}</Dialog.Title>
        <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
      </Dialog>
    </Portal>
  );
}

const styles = StyleSheet.create({
  dialog: { maxHeight: '90%', borderRadius: CORNER_RADIUS },
  content: { gap: spacing.md, padding: spacing.xl, paddingTop: 0 },
});
