import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { Button } from './button';
import { ScrollDialog } from './scroll-dialog';
import { Text } from './text';
import { spacing } from './theme';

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
    <ScrollDialog isVisible={isVisible} title={title} onClose={isLoading ? undefined : onCancel}>
      <Text style={styles.message}>{message}</Text>
      <Button kind="danger" label={confirmLabel} isLoading={isLoading} onPress={onConfirm} />
      <Button label={cancelLabel ?? t('ui.cancel')} isDisabled={isLoading} onPress={onCancel} />
    </ScrollDialog>
  );
}

const styles = StyleSheet.create({ message: { marginBottom: spacing.md } });
