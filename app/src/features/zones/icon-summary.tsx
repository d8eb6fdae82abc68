import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '../../ui/icon';
import { Text } from '../../ui/text';
import { CORNER_RADIUS, spacing, useColors } from '../../ui/theme';

const tones = {
  neutral: { background: 'background', content: 'mutedText' },
  danger: { background: 'dangerTint', content: 'danger' },
} as const;

interface IconSummaryProps extends PropsWithChildren {
  icon: IconName;
  tone: keyof typeof tones;
  title: string;
  caption: string;
}

/** An icon beside a title and a caption, with `children` under them. */
export function IconSummary({ icon, tone, title, caption, children }: IconSummaryProps) {
  const colors = useColors();
  const { background, content } = tones[tone];

  return (
    <View style={styles.row}>
      <View style={[styles.icon, { backgroundColor: colors[background] }]}>
        <Icon name={icon} color={content} />
      </View>
      <View style={styles.details}>
        <Text variant="label">{title}</Text>
        <Text variant="caption" color="mutedText">
          {caption}
        </Text>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  icon: { padding: spacing.sm, borderRadius: CORNER_RADIUS },
  details: { flex: 1 },
});
