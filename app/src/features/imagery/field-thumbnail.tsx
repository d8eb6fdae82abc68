import { computeBounds } from '@farm/core/geometry/bounds';
import type { Position } from '@farm/core/geometry/polygon';
import type { FieldOverview } from '@farm/core/overview/schemas';
import { useId } from 'react';
import Svg, { ClipPath, Defs, G, Image, Path, Rect } from 'react-native-svg';

import type { MapImage } from '../../services/map';
import { projectPosition, resolveCamera, type ScreenPoint } from '../../ui/map/map-projection';
import { CORNER_RADIUS, spacing, useColors } from '../../ui/theme';
import { getHealthColor } from './health-color';
import { useRaster } from './use-raster';

const SIZE = { width: 104, height: 104 };

type Projection = (position: Position) => ScreenPoint;

/** The field's outline, filled with its latest health image. */
export function FieldThumbnail({ field }: { field: FieldOverview }) {
  const { polygon, latestScene } = field;
  const colors = useColors();
  const clipId = useId();
  const image = useRaster(field.id, latestScene).data;
  const viewport = resolveCamera({ bounds: computeBounds(polygon), padding: spacing.sm }, SIZE);
  const project: Projection = (position) => projectPosition(position, viewport, SIZE);
  const outline = polygon.coordinates.map((ring) => buildRingPath(ring.map(project))).join('');
  // Shows until the image arrives, and then between the image's square pixels and the outline.
  const meanColor = latestScene ? getHealthColor(latestScene.meanIndex) : colors.surface;

  return (
    <Svg {...SIZE} aria-hidden>
      <Defs>
        <ClipPath id={clipId}>
          <Path d={outline} clipRule="evenodd" />
        </ClipPath>
      </Defs>
      <Rect {...SIZE} rx={CORNER_RADIUS} fill={colors.background} />
      <Path d={outline} fill={meanColor} fillRule="evenodd" />
      {image && (
        <G clipPath={`url(#${clipId})`}>
          <Image
            {...SIZE}
            href={{ uri: `data:image/png;base64,${image.pngBase64}` }}
            preserveAspectRatio="none"
            transform={buildImageTransform(image, project)}
          />
        </G>
      )}
      <Path d={outline} fill="none" stroke={colors.text} strokeWidth={1.5} strokeLinejoin="round" />
    </Svg>
  );
}

function buildRingPath(points: ScreenPoint[]): string {
  return `M${points.map(({ x, y }) => `${x} ${y}`).join('L')}Z`;
}

/** Maps an image of `SIZE` onto its corners. The satellite's grid is rotated against true north. */
function buildImageTransform({ corners }: MapImage, project: Projection): string {
  const [topLeft, topRight, , bottomLeft] = corners;
  const origin = project(topLeft);
  const computeAxis = (end: ScreenPoint, length: number) => [
    (end.x - origin.x) / length,
    (end.y - origin.y) / length,
  ];
  const xAxis = computeAxis(project(topRight), SIZE.width);
  const yAxis = computeAxis(project(bottomLeft), SIZE.height);
  return `matrix(${[...xAxis, ...yAxis, origin.x, origin.y].join(' ')})`;
}
