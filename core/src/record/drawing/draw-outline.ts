import { computeCenter } from '../../geometry/bounds';
import { computeBearingDeg, computeDistanceM } from '../../geometry/geodesic';
import type { Polygon, Position } from '../../geometry/polygon';
import { type Palette, ZONE_COLOR } from '../../look/palette';
import type { Zone } from '../../zones/schemas';
import { createElement, createSvg, createText } from './svg-element';

const FONT_SIZE_SHARE = 0.05;
/** Room for the scale bar and for a zone's number at the boundary. */
const MARGIN_SHARE = 0.12;
const MAX_SCALE_BAR_SHARE = 0.4;
/** A number drawn on its zone would hide a small one. */
const PIN_HEIGHT_EM = 1.6;

interface OutlineOptions {
  size: number;
  fontFamily: string;
  palette: Palette;
}

/** A square, north-up plan of a field with a scale bar. `zones` are numbered from 1, in order. */
export function drawOutlineSvg(
  polygon: Polygon,
  zones: Pick<Zone, 'polygon' | 'centroid'>[],
  { size, fontFamily, palette }: OutlineOptions,
): string {
  const fontSize = size * FONT_SIZE_SHARE;
  // A zone may lie outside a boundary that was redrawn after it was found.
  const { project, unitsPerMeter } = fitProjection(
    polygon,
    zones.map((zone) => zone.polygon),
    size,
  );
  const drawPolygon = ({ coordinates }: Polygon, style: Record<string, string | number>) =>
    createElement('path', {
      d: coordinates.map((ring) => `M${ring.map(project).join('L')}Z`).join(''),
      'fill-rule': 'evenodd',
      'stroke-linejoin': 'round',
      ...style,
    });
  const zoneNumbers = zones.flatMap(({ centroid }, index) => {
    const [x, centroidY] = project([centroid.longitude, centroid.latitude]);
    const y = centroidY - PIN_HEIGHT_EM * fontSize;
    return [
      createElement('path', { d: `M${x} ${centroidY}V${y}`, stroke: palette.text }),
      createElement('circle', { cx: x, cy: y, r: fontSize * 0.7, fill: palette.text }),
      createText(String(index + 1), {
        x,
        y: y + fontSize / 3,
        'text-anchor': 'middle',
        fill: palette.surface,
      }),
    ];
  });
  const barLengthM = roundDownToOneDigit((size * MAX_SCALE_BAR_SHARE) / unitsPerMeter);
  const barRight = fontSize + barLengthM * unitsPerMeter;
  const barY = size - fontSize / 2;

  return createSvg(
    { width: size, height: size, 'font-family': fontFamily, 'font-size': fontSize },
    [
      drawPolygon(polygon, {
        fill: palette.background,
        stroke: palette.text,
        'stroke-width': 1.25,
      }),
      ...zones.map((zone) =>
        drawPolygon(zone.polygon, { fill: ZONE_COLOR, 'fill-opacity': 0.4, stroke: ZONE_COLOR }),
      ),
      ...zoneNumbers,
      createElement('path', {
        d: `M${fontSize} ${barY - 3}v3H${barRight}v-3`,
        fill: 'none',
        stroke: palette.mutedText,
      }),
      createText(`${barLengthM} m`, {
        x: barRight + fontSize / 2,
        y: barY,
        fill: palette.mutedText,
      }),
    ],
  );
}

/** An azimuthal equidistant projection, which holds at any latitude and across the antimeridian. */
function fitProjection(boundary: Polygon, otherPolygons: Polygon[], size: number) {
  const { longitude, latitude } = computeCenter(boundary);

  function computeOffsetM(position: Position): [east: number, north: number] {
    const distanceM = computeDistanceM([longitude, latitude], position);
    const bearingRad = (computeBearingDeg([longitude, latitude], position) * Math.PI) / 180;
    return [distanceM * Math.sin(bearingRad), distanceM * Math.cos(bearingRad)];
  }

  const maxOffsetM = [boundary, ...otherPolygons]
    .flatMap(({ coordinates }) => coordinates.flat().flatMap(computeOffsetM))
    .reduce((max, offsetM) => Math.max(max, Math.abs(offsetM)), 0);
  const unitsPerMeter = (size * (0.5 - MARGIN_SHARE)) / maxOffsetM;

  function project(position: Position): [x: number, y: number] {
    const [eastM, northM] = computeOffsetM(position);
    return [size / 2 + eastM * unitsPerMeter, size / 2 - northM * unitsPerMeter];
  }

  return { project, unitsPerMeter };
}

function roundDownToOneDigit(value: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(value));
  return Math.floor(value / magnitude) * magnitude;
}
