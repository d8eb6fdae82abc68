import { scaleLinear } from 'd3-scale';
import Svg, { Line, Path, Rect } from 'react-native-svg';

import { useColors } from '../../ui/theme';

const WIDTH = 96;
const HEIGHT = 140;
const SOIL = { left: 1, right: WIDTH - 1, top: 34, bottom: HEIGHT - 1 };

const LEAVES_PATH =
  'M48 24C36 25 28 19 26 9C38 8 46 13 48 24ZM48 18C49 7 57 1 70 2C68 13 60 19 48 18Z';
const STEM_AND_ROOTS_PATH =
  'M48 18V122M48 40C38 48 26 52 20 70M48 46C58 54 70 58 76 78M48 68C41 76 33 82 31 100M48 78C55 86 62 92 64 108';

interface RootZonePictureProps {
  remainingMm: number;
  capacityMm: number;
  stressThresholdMm: number;
}

/** A cross-section of the root zone, filled to its water level, with a dashed stress threshold. */
export function RootZonePicture({
  remainingMm,
  capacityMm,
  stressThresholdMm,
}: RootZonePictureProps) {
  const colors = useColors();
  const getY = scaleLinear([0, capacityMm], [SOIL.bottom, SOIL.top]).clamp(true);
  const getLevelLine = (mm: number) => ({
    x1: SOIL.left,
    x2: SOIL.right,
    y1: getY(mm),
    y2: getY(mm),
  });
  const getLevelRect = (mm: number) => ({
    x: SOIL.left,
    y: getY(mm),
    width: SOIL.right - SOIL.left,
    height: SOIL.bottom - getY(mm),
  });

  return (
    <Svg aria-hidden width={WIDTH} height={HEIGHT}>
      <Rect {...getLevelRect(capacityMm)} fill={colors.background} stroke={colors.outline} />
      <Rect {...getLevelRect(remainingMm)} fill={colors.water} fillOpacity={0.45} />
      <Line {...getLevelLine(remainingMm)} stroke={colors.water} strokeWidth={3} />
      <Path
        d={STEM_AND_ROOTS_PATH}
        fill="none"
        stroke={colors.mutedText}
        strokeWidth={2}
        strokeLinecap="round"
      />
      <Path d={LEAVES_PATH} fill={colors.mutedText} />
      <Line
        {...getLevelLine(stressThresholdMm)}
        stroke={colors.text}
        strokeWidth={2}
        strokeDasharray="6 4"
      />
    </Svg>
  );
}
