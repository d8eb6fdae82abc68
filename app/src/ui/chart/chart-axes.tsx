import type { ChartLayout } from '@farm/core/chart/chart-layout';
import { G, Line, Text as SvgText } from 'react-native-svg';

import { useFormats } from '../../i18n/use-formats';
import { typography, useColors } from '../theme';

export function ChartAxes({ layout }: { layout: ChartLayout }) {
  const { formatDate } = useFormats();
  const colors = useColors();
  const { plot, fontSize, labelWidth, valueTicks, dateTicks, dateStyle, tickBottom, getX } = layout;
  const font = { fontFamily: typography.caption.fontFamily, fontSize, fill: colors.mutedText };

  return (
    <>
      {valueTicks.map(({ y, label }) => (
        <G key={y}>
          <Line x1={plot.left} x2={plot.right} y1={y} y2={y} stroke={colors.divider} />
          <SvgText
            {...font}
            transform={`translate(${labelWidth} ${y + fontSize / 3})`}
            textAnchor="end"
          >
            {label}
          </SvgText>
        </G>
      ))}
      {dateTicks.map((date) => (
        <G key={date}>
          <Line
            x1={getX(date)}
            x2={getX(date)}
            y1={plot.bottom}
            y2={tickBottom}
            stroke={colors.outline}
          />
          <SvgText
            {...font}
            transform={`translate(${layout.getLabelX(date)} ${tickBottom + fontSize})`}
            textAnchor="middle"
          >
            {formatDate(date, dateStyle)}
          </SvgText>
        </G>
      ))}
    </>
  );
}
