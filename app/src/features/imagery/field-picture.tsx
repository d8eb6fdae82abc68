import type { Polygon, Position } from '@farm/core/geometry/polygon';
import { useId } from 'react';
import Svg, { ClipPath, Defs, G, Image, Path, Rect } from 'react-native-svg';

import type { MapImage, MapShape } from '../../services/map';
import {
  type MapCamera,
  type MapSize,
  projectPosition,
  resolveCamera,
  type ScreenPoint,
} from '../../ui/map/map-projection';
import { CORNER_RADIUS, useColors } from '../../ui/theme';

type Projection = (position: Position) => ScreenPoint;

interface FieldPictureProps {
  boundary: Polygon;
  size: MapSize;
  camera: MapCamera;
  image: MapImage | undefined;
  /** Shows without `image`, and between the image's square pixels and the boundary. */
  fillColor: string;
  /** Outlined above the image, and not filled. */
  highlight?: MapShape & { geometry: Polygon };
}

/** A field's boundary, filled with a health image. Unlike a map, it needs no map engine. */
export function FieldPicture({
  boundary,
  size,
  camera,
  image,
  fillColor,
  highlight,
}: FieldPictureProps) {
  const colors = useColors();
  const clipId = useId();
  const viewport = resolveCamera(camera, size);
  const project: Projection = (position) => projectPosition(position, viewport, size);
  const boundaryPath = buildPolygonPath(boundary, project);
  const highlightPath = highlight && buildPolygonPath(highlight.geometry, project);

  return (
    <Svg {...size} aria-hidden>
      <Defs>
        <ClipPath id={clipId}>
          <Path d={boundaryPath} clipRule="evenodd" />
        </ClipPath>
      </Defs>
      <Rect {...size} rx={CORNER_RADIUS} fill={colors.background} />
      <Path d={boundaryPath} fill={fillColor} fillRule="evenodd" />
      {image && (
        <G clipPath={`url(#${clipId})`}>
          <Image
            {...size}
            href={{ uri: `data:image/png;base64,${image.pngBase64}` }}
            preserveAspectRatio="none"
            transform={buildImageTransform(image, size, project)}
          />
        </G>
      )}
      <Path
        d={boundaryPath}
        fill="none"
        stroke={colors.text}
        strokeWidth={1.5}
        strokeLinejoin="round"
      />
      {highlight && (
        <G fill="none" strokeLinejoin="round">
          <Path d={highlightPath} stroke={highlight.casingColor} strokeWidth={4} />
          <Path d={highlightPath} stroke={highlight.color} strokeWidth={2} />
        </G>
      )}
    </Svg>
  );
}

function buildPolygonPath({ coordinates }: Polygon, project: Projection): string {
  return coordinates.map((ring) => buildRingPath(ring.map(project))).join('');
}

function buildRingPath(points: ScreenPoint[]): string {
  return `M${points.map(({ x, y }) => `${x} ${y}`).join('L')}Z`;
}

/** Maps an image of `size` onto its corners. The satellite's grid is rotated against true north. */
function buildImageTransform({ corners }: MapImage, size: MapSize, project: Projection): string {
  const [topLeft, topRight, , bottomLeft] = corners;
  const origin = project(topLeft);
  const computeAxis = (end: ScreenPoint, length: number) => [
    (end.x - origin.x) / length,
    (end.y - origin.y) / length,
  ];
  const xAxis = computeAxis(project(topRight), size.width);
  const yAxis = computeAxis(project(bottomLeft), size.height);
  return `matrix(${[...xAxis, ...yAxis, origin.x, origin.y].join(' ')})`;
}
