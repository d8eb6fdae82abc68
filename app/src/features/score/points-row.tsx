import type { ScoreReason } from '@farm/core/score/score-rules';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Icon, type IconName } from '../../ui/icon';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/theme';

const REASON_ICONS: Record<ScoreReason, IconName> = {
  applicationSubmitted: 'file-document-outline',
  fieldAdded: 'vector-polygon',
  zoneResolved: 'map-marker-check-outline',
  activityLogged: 'notebook-outline',
  dailyOpen: 'calendar-check-outline',
};

interface PointsRowProps {
  reason: ScoreReason;
  title: string;
  detail: string;
  /** Negative for a reversal. */
  points: number;
  style?: StyleProp<ViewStyle>;
}

export function PointsRow({ reason, title, detail, points, style }: PointsRowProps) {
  const isReversal = points < 0;
  const color = isReversal ? 'mutedText' : 'text';

  return (
    <View accessible role="group" style={[styles.row, style]}>
      <Icon name={isReversal ? 'undo-variant' : REASON_ICONS[reason]} color={color} size={28} />
      <View style={styles.text}>
        <Text variant="label">{title}</Text>
        <Text variant="caption" color="mutedText">
          {detail}
        </Text>
      </View>
      <Text variant="screenTitle" color={color}>
        {`${isReversal ? '−' : '+'}${Math.abs(points)}`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
