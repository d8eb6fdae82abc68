import { G, Line, Text as SvgText } from 'react-native-svg';

import { useFormats } from '../../i18n/use-formats';
import { typography, useColors } from '../theme';
import type { ChartLayout } from './chart-layout';

const TICK_LENGTH = 4;
const DATE_LABEL_HALF_WIDTH_EM = 1.7;

export function ChartAxes({ layout }: { layout: ChartLayout }) {
  const { formatDate } = useFormats();
  const colors = useColors();
  const { width, plot, fontSize, labelWidth, valueTicks, dateTicks, getX } = layout;
  const font = { fontFamily: typography.caption.fontFamily, fontSize, fill: colors.mutedText };
  const dateStyle = dateTicks.every((date) => date.endsWith('-01')) ? 'month' : 'dayMonth';
  const maxLabelX = width - DATE_LABEL_HALF_WIDTH_EM * fontSize;
  const tickBottom = plot.bottom + TICK_LENGTH;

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
            transform={`translate(${Math.min(getX(date), maxLabelX)} ${tickBottom + fontSize})`}
            textAnchor="middle"
          >
            {formatDate(date, dateStyle)}
          </SvgText>
        </G>
      ))}
    </>
  );
}
