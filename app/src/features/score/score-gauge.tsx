import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Text } from '../../ui/text';
import { useColors } from '../../ui/theme';

const WIDTH = 264;
const HEIGHT = WIDTH / 2;
const STROKE_WIDTH = 20;
const RADIUS = (WIDTH - STROKE_WIDTH) / 2;
const LABEL_WIDTH = 40;

interface ScoreGaugeProps extends PropsWithChildren {
  /** From 0 to 1. */
  fraction: number;
  startPoints: number;
  /** Null for a scale with no upper end. */
  endPoints: number | null;
}

/** A half circle, filled to `fraction`, around `children`. */
export function ScoreGauge({ fraction, startPoints, endPoints, children }: ScoreGaugeProps) {
  const colors = useColors();
  const arcProps = { fill: 'none', strokeWidth: STROKE_WIDTH };

  return (
    <>
      <View style={styles.gauge}>
        <Svg width={WIDTH} height={HEIGHT} style={StyleSheet.absoluteFill}>
          <Path {...arcProps} d={buildArcPath(1)} stroke={colors.outline} strokeOpacity={0.5} />
          <Path {...arcProps} d={buildArcPath(fraction)} stroke={colors.signal} />
        </Svg>
        {children}
      </View>
      <View aria-hidden style={styles.labels}>
        {[startPoints, endPoints].map((points, index) => (
          <Text key={index} variant="caption" color="onFrame" style={styles.label}>
            {points}
          </Text>
        ))}
      </View>
    </>
  );
}

function buildArcPath(fraction: number): string {
  const endX = WIDTH / 2 - RADIUS * Math.cos(Math.PI * fraction);
  const endY = HEIGHT - RADIUS * Math.sin(Math.PI * fraction);
  return `M${STROKE_WIDTH / 2} ${HEIGHT}A${RADIUS} ${RADIUS} 0 0 1 ${endX} ${endY}`;
}

const styles = StyleSheet.create({
  gauge: { width: WIDTH, minHeight: HEIGHT, alignItems: 'center', justifyContent: 'flex-end' },
  labels: {
    width: 2 * RADIUS + LABEL_WIDTH,
    flexDirection: 'row',
    justifyContent: 'space-between',
  },
  label: { minWidth: LABEL_WIDTH, textAlign: 'center' },
});
