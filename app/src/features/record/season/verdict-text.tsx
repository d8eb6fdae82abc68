import type { DisplayVerdict } from '@farm/core/record/display/display-types';
import { StyleSheet, View } from 'react-native';

import { Badge } from '../../../ui/badge';
import { Text } from '../../../ui/text';
import { spacing } from '../../../ui/theme';

// No verdict is red: what the satellite did not see is not a fault of the producer's.
const VERDICT_BADGES = {
  seen: { icon: 'check-bold', tone: 'strong' },
  notSeen: { icon: 'eye-off-outline', tone: 'notice' },
  cannotTell: { icon: 'help-circle-outline', tone: 'neutral' },
} as const;

export function VerdictBadge({ verdict, label }: Pick<DisplayVerdict, 'verdict' | 'label'>) {
  return (
    <View style={styles.badge}>
      <Badge {...VERDICT_BADGES[verdict]} label={label} />
    </View>
  );
}

export function VerdictText({ check }: { check: DisplayVerdict }) {
  return (
    <View accessible style={styles.verdict}>
      <VerdictBadge verdict={check.verdict} label={check.label} />
      <Text>{check.reason}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'flex-start', marginVertical: spacing.xs },
  verdict: { gap: spacing.xs },
});
