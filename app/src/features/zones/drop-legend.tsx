import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { Text } from '../../ui/text';
import { spacing } from '../../ui/theme';
import { EXPLAINED_DROP_STYLE, type ShapeStyle, ZONE_STYLE } from './zone-shapes';

export function DropLegend() {
  const { t } = useTranslation();
  return (
    <View accessible style={styles.legend}>
      <LegendEntry shapeStyle={ZONE_STYLE} label={t('zones.title')} />
      <LegendEntry shapeStyle={EXPLAINED_DROP_STYLE} label={t('zones.explained.legend')} />
    </View>
  );
}

function LegendEntry({ shapeStyle, label }: { shapeStyle: ShapeStyle; label: string }) {
  const { color, casingColor, fillOpacity, isDashed } = shapeStyle;
  return (
    <View style={styles.entry}>
      <Svg width={24} height={18} aria-hidden>
        <Rect width={24} height={18} rx={2} fill={casingColor} />
        <Rect
          transform="translate(3, 3)"
          width={18}
          height={12}
          fill={color}
          fillOpacity={fillOpacity}
          stroke={color}
          strokeWidth={2}
          strokeDasharray={isDashed ? [3, 3] : undefined}
        />
      </Svg>
      <Text variant="caption" color="mutedText">
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg, rowGap: spacing.xs },
  entry: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
