import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Text as SvgText } from 'react-native-svg';

import { useServices } from '../../services/services';
import { Text } from '../../ui/text';
import { spacing, typography, useColors } from '../../ui/theme';

const DIAL_SIZE = 128;
const ARROW_PATH = 'M0 -40L26 30L0 16L-26 30Z';

/** An arrow along `bearingDeg`. The dial turns with the phone, and is north-up without a compass. */
export function BearingDial({ bearingDeg }: { bearingDeg: number }) {
  const { t } = useTranslation();
  const { location } = useServices();
  const colors = useColors();
  // Kept here, so that many headings a second do not render the map again.
  const [headingDeg, setHeadingDeg] = useState<number | null>(null);
  useFocusEffect(useCallback(() => location.watchHeading(setHeadingDeg), [location]));
  const northDeg = -(headingDeg ?? 0);

  return (
    <View style={styles.dial}>
      <Svg width={DIAL_SIZE} height={DIAL_SIZE} viewBox="-64 -64 128 128" aria-hidden>
        <Circle r={63} fill={colors.frame} stroke={colors.outline} strokeWidth={2} />
        <SvgText
          transform={`rotate(${northDeg}) translate(0 -45)`}
          textAnchor="middle"
          fill={colors.onFrame}
          fontFamily={typography.label.fontFamily}
          fontSize={typography.label.fontSize}
        >
          {t('zones.route.northLetter')}
        </SvgText>
        <Path
          testID="bearing-arrow"
          d={ARROW_PATH}
          fill={colors.signal}
          transform={`rotate(${northDeg + bearingDeg})`}
        />
      </Svg>
      <Text variant="caption" style={styles.caption}>
        {t(headingDeg === null ? 'zones.route.northUp' : 'zones.route.followArrow')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  dial: { width: DIAL_SIZE, gap: spacing.xs },
  caption: { textAlign: 'center' },
});
