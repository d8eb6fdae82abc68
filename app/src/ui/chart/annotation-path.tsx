import type { ChartAnnotation } from '@farm/core/chart/chart-annotation';
import { Path } from 'react-native-svg';

import { useColors } from '../theme';

export function AnnotationPath({ d, transform, fill, stroke, dashArray }: ChartAnnotation) {
  const colors = useColors();
  return (
    <Path
      d={d}
      transform={transform}
      fill={fill ? colors[fill] : 'none'}
      stroke={colors[stroke]}
      strokeDasharray={dashArray}
    />
  );
}
