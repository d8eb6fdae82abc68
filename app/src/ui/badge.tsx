import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './icon';
import { Text } from './text';
import { CORNER_RADIUS, spacing, useColors } from './theme';

const tones = {
  neutral: { background: 'background', content: 'text' },
  notice: { background: 'noticeTint', content: 'text' },
  danger: { background: 'dangerTint', content: 'danger' },
  strong: { background: 'text', content: 'surface' },
  onMap: { background: 'frame', content: 'onFrame' },
} as const;

interface BadgeProps {
  icon: IconName;
  label: string;
  tone: keyof typeof tones;
}

export function Badge({ icon, label, tone }: BadgeProps) {
  const colors = useColors();
  const { background, content } = tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }]}>
      <Icon name={icon} color={content} size={18} />
      <Text variant="label" color={content} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: CORNER_RADIUS,
    maxWidth: '100%',
  },
  label: { flexShrink: 1 },
});
