import { parse as parsePath } from 'node:path';

import type { NamedFile } from '@farm/core/api/multipart';
import type { Parcel } from '@farm/core/boundaries/schemas';
import { createPolygon, type Position } from '@farm/core/geometry/polygon';
import { sumBy } from 'es-toolkit';
import { z } from 'zod';

import { ProblemError } from '../../http/problem-error';
import { WGS84 } from './coordinate-system';
import { fitBoundary, type FittedBoundary } from './fit-boundary';
import { buildNumberedName, readAttributes } from './parcel-attributes';
import type { Shape } from './read-geojson';
import { readShapes } from './read-shapes';

/** A shapefile can hold more, but checking them would use up the thread's timeout. */
const MAX_POSITION_COUNT = 2_000_000;

const INVALID_BOUNDARY: FittedBoundary = {
  polygon: createPolygon([]),
  areaHa: 0,
  problem: 'invalidPolygon',
};

/** Some exporters write numbers as text. */
const ordinateSchema = z.union([
  z.number(),
  z.string().regex(z.regexes.number).transform(Number).pipe(z.number()),
]);

/** Drops the altitude, and anything after it. */
const filePositionSchema = z
  .tuple([ordinateSchema, ordinateSchema], z.unknown())
  .transform(([x, y]): Position => [x, y]);

const fileRingsSchema = z.array(z.array(filePositionSchema).min(1)).min(1);

/** The thread task. It returns JSON, so that the main thread neither copies nor serializes objects. */
export async function convertBoundaryFile(file: NamedFile): Promise<Uint8Array> {
  return new TextEncoder().encode(JSON.stringify(await readParcels(file)));
}

/** One parcel for each polygon or part, in the file's order. */
export async function readParcels({ name, bytes }: NamedFile): Promise<Parcel[]> {
  const shapes = await readShapes(Buffer.from(bytes));
  if (shapes.length === 0) throw new ProblemError('boundaryFileEmpty', 'The file has no polygon');
  checkPositionCount(shapes);

  const fileLabel = parsePath(name).name;
  const parcels = shapes.map((shape, index) => ({
    ...readAttributes(shape.properties, buildNumberedName(fileLabel, String(index + 1))),
    ...readBoundary(shape),
  }));
  if (parcels.every(({ problem }) => problem === 'invalidPolygon')) assertShapesMalformed(shapes);
  return parcels;
}

function checkPositionCount(shapes: Shape[]): void {
  const positionCount = sumBy(shapes, ({ coordinates }) =>
    Array.isArray(coordinates) ? coordinates.flat().length : 0,
  );
  if (positionCount <= MAX_POSITION_COUNT) return;
  throw new ProblemError(
    'boundaryFileTooComplex',
    `The file exceeds the limit of ${MAX_POSITION_COUNT} positions`,
  );
}

function readBoundary({ coordinates, system }: Shape): FittedBoundary {
  const { data: fileRings } = fileRingsSchema.safeParse(coordinates);
  const rings = fileRings && system.convertToWgs84(fileRings);
  return rings ? fitBoundary(rings) : INVALID_BOUNDARY;
}

/** When no shape has a location although one is well formed, the coordinate system is at fault. */
function assertShapesMalformed(shapes: Shape[]): void {
  const shape = shapes.find(({ coordinates }) => fileRingsSchema.safeParse(coordinates).success);
  if (!shape) return;
  throw shape.system === WGS84
    ? new ProblemError(
        'coordinateSystemMissing',
        'The coordinates are not degrees, and the file names no projected coordinate system (crs)',
      )
    : new ProblemError(
        'coordinateSystemMismatch',
        'The coordinates lie outside the coordinate system that the file names',
      );
}
