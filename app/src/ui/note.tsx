import { StyleSheet, View } from 'react-native';

import type { IconName } from './icon';
import { LeadingIcon } from './leading-icon';
import { Text } from './text';
import { spacing } from './theme';

/** A short remark that qualifies the figure next to it. */
export function Note({ icon, text }: { icon: IconName; text: string }) {
  return (
    <View style={styles.note}>
      <LeadingIcon textVariant="caption" name={icon} color="mutedText" size={18} />
      <Text variant="caption" color="mutedText" style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', alignSelf: 'stretch', gap: spacing.xs },
  text: { flex: 1 },
});
