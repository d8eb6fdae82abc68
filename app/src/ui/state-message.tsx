import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './icon';
import { Text } from './text';
import { spacing } from './theme';

interface StateMessageProps {
  icon: IconName;
  title: string;
  message?: string;
  /** The button for what to do next. */
  action?: ReactNode;
}

/** Replaces content that is empty or unavailable. */
export function StateMessage({ icon, title, message, action }: StateMessageProps) {
  return (
    <View style={styles.container}>
      <Icon name={icon} color="mutedText" size={56} />
      <Text variant="screenTitle" role="heading" style={styles.text}>
        {title}
      </Text>
      {message !== undefined && (
        <Text color="mutedText" style={styles.text}>
          {message}
        </Text>
      )}
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.xl,
  },
  text: { textAlign: 'center' },
});
