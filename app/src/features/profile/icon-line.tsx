import { StyleSheet, View } from 'react-native';

import type { IconName } from '../../ui/icon';
import { LeadingIcon } from '../../ui/leading-icon';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/theme';

export function IconLine({ icon, text }: { icon: IconName; text: string }) {
  return (
    <View style={styles.line}>
      <LeadingIcon textVariant="body" name={icon} color="mutedText" />
      <Text style={styles.text}>{text}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1 },
});
