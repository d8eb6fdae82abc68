import { type PropsWithChildren, useCallback, useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { Portal, Snackbar } from 'react-native-paper';

import { useErrorText } from '../i18n/use-error-text';
import { createRequiredContext } from './required-context';
import { BOTTOM_TABS_HEIGHT, CORNER_RADIUS, MAIN_CONTROL_HEIGHT, spacing } from './theme';
import { useAnnouncement } from './use-announcement';

const TOAST_DURATION_MS = 4000;

const [ToastContext, useToast] = createRequiredContext<(message: string) => void>('ToastContext');

export { useToast };

/** Returns the `onError` for a mutation that has no form to show its error on. */
export function useErrorToast() {
  const showToast = useToast();
  const { describeError } = useErrorText();
  return (error: unknown) => showToast(describeError(error));
}

export function ToastProvider({ children }: PropsWithChildren) {
  const [message, setMessage] = useState<string>();
  const showToast = useCallback((newMessage: string) => {
    // The keyboard would cover the toast.
    Keyboard.dismiss();
    setMessage(newMessage);
  }, []);
  useAnnouncement(message);

  return (
    <ToastContext value={showToast}>
      {children}
      {message !== undefined && (
        <Portal key={message}>
          <Snackbar
            visible
            // Android would otherwise announce the message twice.
            accessibilityLiveRegion="none"
            duration={TOAST_DURATION_MS}
            onDismiss={() => setMessage(undefined)}
            wrapperStyle={styles.wrapper}
            style={styles.toast}
          >
            {message}
          </Snackbar>
        </Portal>
      )}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  // Above a tab's floating button, and so above a footer of two buttons too.
  wrapper: { bottom: BOTTOM_TABS_HEIGHT + spacing.lg + MAIN_CONTROL_HEIGHT },
  toast: { marginHorizontal: spacing.lg, borderRadius: CORNER_RADIUS },
});
