import type { PropsWithChildren } from 'react';
import { KeyboardAvoidingView, Modal, StyleSheet } from 'react-native';

import { Header } from './header';
import { useColors } from './theme';

interface FullScreenDialogProps extends PropsWithChildren {
  title: string;
  onClose: () => void;
}

/** Covers the present screen, which keeps its state. It is open for as long as it is mounted. */
export function FullScreenDialog({ title, onClose, children }: FullScreenDialogProps) {
  const colors = useColors();
  return (
    <Modal
      aria-label={title}
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.dialog, { backgroundColor: colors.surface }]}
      >
        <Header title={title} onBack={onClose} />
        {children}
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({ dialog: { flex: 1 } });
