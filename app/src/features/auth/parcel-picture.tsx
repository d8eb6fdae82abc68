import { ZONE_COLOR } from '@farm/core/look/palette';
import { View } from 'react-native';
import Svg, { Circle, Polygon } from 'react-native-svg';

import { useColors } from '../../ui/theme';

const HEIGHT = 168;

const parcels = [
  { points: '-4,-4 84,-4 96,48 -4,66', fill: '#A9C877' },
  { points: '84,-4 226,-4 232,24 96,48', fill: '#E4D9A6' },
  { points: '226,-4 364,-4 364,58 244,78', fill: '#1F6F5C' },
  { points: '-4,66 42,58 66,172 -4,172', fill: '#1F6F5C' },
  { points: '42,58 96,48 124,172 66,172', fill: '#E4D9A6' },
  { points: '244,78 306,68 326,172 265,172', fill: '#CBD48C' },
  { points: '306,68 364,58 364,172 326,172', fill: '#74B268' },
  { points: '118,146 254,122 265,172 124,172', fill: '#A9C877' },
];

const fieldCorners = [
  [96, 48],
  [232, 24],
  [254, 122],
  [118, 146],
] as const;

/** Farmland from above, with one field outlined and a red zone in it. */
export function ParcelPicture() {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Svg
        width="100%"
        height={HEIGHT}
        viewBox={`0 0 360 ${HEIGHT}`}
        preserveAspectRatio="xMidYMid slice"
      >
        {parcels.map((parcel) => (
          <Polygon key={parcel.points} {...parcel} stroke={colors.frame} strokeWidth={3} />
        ))}
        <Polygon
          points={fieldCorners.join(' ')}
          fill="#3F9460"
          stroke={colors.signal}
          strokeWidth={4}
        />
        <Polygon
          points="168,104 182,104 182,96 196,96 196,82 210,82 210,74 226,74 226,90 232,90 232,110 208,110 208,118 168,118"
          fill={ZONE_COLOR}
          stroke="#FFFFFF"
          strokeWidth={2}
        />
        {fieldCorners.map(([x, y]) => (
          <Circle
            key={x}
            cx={x}
            cy={y}
            r={7}
            fill={colors.signal}
            stroke={colors.frame}
            strokeWidth={3}
          />
        ))}
      </Svg>
    </View>
  );
}
