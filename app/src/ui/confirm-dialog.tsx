import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';

import { Button } from './button';
import { Text } from './text';
import { CORNER_RADIUS, spacing } from './theme';

interface ConfirmDialogProps {
  isVisible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** The confirmed action is running, so the dialog cannot be closed. */
  isLoading?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Asks before an action that cannot be undone. */
export function ConfirmDialog({
  isVisible,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isLoading = false,
  onConfirm,
  onCancel,
}: ConfirmDialogProps) {
  const { t } = useTranslation();

  useEffect(() => {
    // Paper's dialog does not avoid the keyboard, which would cover its buttons.
    if (isVisible) Keyboard.dismiss();
  }, [isVisible]);

  return (
    <Portal>
      <Dialog
        visible={isVisible}
        dismissable={!isLoading}
        onDismiss={onCancel}
        style={styles.dialog}
      >
        <Dialog.Title>{title}</Dialog.Title>
        <Dialog.Content style={styles.content}>
          <Text style={styles.message}>{message}</Text>
          <Button kind="danger" label={confirmLabel} isLoading={isLoading} onPress={onConfirm} />
          <Button label={cancelLabel ?? t('ui.cancel')} isDisabled={isLoading} onPress={onCancel} />
        </Dialog.Content>
      </Dialog>
    </Portal>
  );
}

const styles = StyleSheet.create({
  dialog: { borderRadius: CORNER_RADIUS },
  content: { gap: spacing.md },
  message: { marginBottom: spacing.md },
});
