import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useColors } from '../../ui/theme';

const WIDTH = 264;
const HEIGHT = WIDTH / 2;
const STROKE_WIDTH = 20;
const RADIUS = (WIDTH - STROKE_WIDTH) / 2;

/** A half circle, filled to `fraction` (0 to 1), around `children`. */
export function ScoreGauge({ fraction, children }: PropsWithChildren<{ fraction: number }>) {
  const colors = useColors();
  const arcProps = { fill: 'none', strokeWidth: STROKE_WIDTH };

  return (
    <View style={styles.gauge}>
      <Svg width={WIDTH} height={HEIGHT} style={StyleSheet.absoluteFill}>
        <Path {...arcProps} d={buildArcPath(1)} stroke={colors.outline} strokeOpacity={0.5} />
        <Path {...arcProps} d={buildArcPath(fraction)} stroke={colors.signal} />
      </Svg>
      {children}
    </View>
  );
}

function buildArcPath(fraction: number): string {
  const endX = WIDTH / 2 - RADIUS * Math.cos(Math.PI * fraction);
  const endY = HEIGHT - RADIUS * Math.sin(Math.PI * fraction);
  return `M${STROKE_WIDTH / 2} ${HEIGHT}A${RADIUS} ${RADIUS} 0 0 1 ${endX} ${endY}`;
}

const styles = StyleSheet.create({
  gauge: { width: WIDTH, minHeight: HEIGHT, alignItems: 'center', justifyContent: 'flex-end' },
});
