import { classifyHealth, HEALTH_RAMP } from '@farm/core/imagery/health';
import { groups } from 'd3-array';
import { useId } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { useFormats } from '../../i18n/use-formats';
import { Text } from '../../ui/text';
import { spacing, useColors } from '../../ui/theme';

const RAMP_HEIGHT = 10;

// The stops are evenly spaced, so a band is as wide as the number of steps that start in it.
const stepStarts = HEALTH_RAMP.slice(0, -1).map(({ index }) => index);
const bands = groups(stepStarts, classifyHealth).map(([health, starts]) => ({
  health,
  minIndex: Math.min(...starts),
  stepCount: starts.length,
}));

export function HealthLegend() {
  const { t } = useTranslation();
  const { formatNumber } = useFormats();
  const colors = useColors();
  const gradientId = useId();

  return (
    <View accessible>
      <Svg width="100%" height={RAMP_HEIGHT}>
        <Defs>
          <LinearGradient id={gradientId}>
            {HEALTH_RAMP.map(({ color }, stopIndex) => (
              <Stop key={color} offset={stopIndex / stepStarts.length} stopColor={color} />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width="100%" height={RAMP_HEIGHT} fill={`url(#${gradientId})`} />
      </Svg>
      <View style={styles.bands}>
        {bands.map(({ health, minIndex, stepCount }) => (
          <View
            key={health}
            style={[styles.band, { flex: stepCount, borderColor: colors.outline }]}
          >
            <Text variant="caption" color="mutedText">
              {formatNumber(minIndex, 1)} · {t(`imagery.health.${health}`)}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bands: { flexDirection: 'row' },
  band: { borderLeftWidth: 1, paddingLeft: spacing.xs },
});
