import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './icon';
import { Text } from './text';
import { spacing, useColors } from './theme';
import { useAnnouncement } from './use-announcement';

const tones = {
  notice: { background: 'noticeTint', content: 'text' },
  danger: { background: 'dangerTint', content: 'danger' },
} as const;

interface BannerProps {
  message: string;
  tone?: keyof typeof tones;
  icon?: IconName;
  /** A control at the end of the row. */
  action?: ReactNode;
  /** Smaller text and padding, for use inside a panel. */
  isCompact?: boolean;
}

export function Banner({
  message,
  tone = 'notice',
  icon = 'alert-circle-outline',
  action,
  isCompact = false,
}: BannerProps) {
  const colors = useColors();
  const { background, content } = tones[tone];
  useAnnouncement(message);

  return (
    <View
      style={[styles.banner, isCompact && styles.compact, { backgroundColor: colors[background] }]}
    >
      <Icon name={icon} color={content} />
      <Text
        role="alert"
        variant={isCompact ? 'caption' : 'body'}
        color={content}
        style={styles.message}
      >
        {message}
      </Text>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  compact: { gap: spacing.sm, paddingHorizontal: spacing.sm, paddingVertical: spacing.sm },
  message: { flex: 1 },
});
