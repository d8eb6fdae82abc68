import type { Ring } from '@farm/core/geometry/polygon';
import { isHoleStartInside } from '@farm/core/geometry/topology';
import type { Geometry } from 'geojson';
import { parseDbf, parseShp } from 'shpjs';

import { ProblemError } from '../../http/problem-error';
import { parseProjectionFile } from './coordinate-system';
import { listShapes, type Shape } from './read-geojson';
import type { Archive } from './unpack-archive';

/** Where the header gives the file's length, in 16-bit words. */
const FILE_LENGTH_OFFSET = 24;

/** Reads the layer at `shpPath` with the files of the same name beside it. */
export function readShapefile(archive: Archive, shpPath: string, shp: Buffer): Shape[] {
  const getSidecar = (extension: string) => archive.get(shpPath.replace(/shp$/, extension));
  // shpjs would return the records before the cut without an error.
  if (shp.readInt32BE(FILE_LENGTH_OFFSET) * 2 > shp.length) {
    throw new ProblemError('boundaryFileDamaged', `${shpPath} is shorter than its header states`);
  }
  const geometries = parseShp(shp);
  if (!geometries.some((geometry) => listShapes(geometry).length > 0)) return [];

  const prj = getSidecar('prj');
  if (!prj?.length) {
    throw new ProblemError(
      'projectionFileMissing',
      `${shpPath} has no .prj file, so its coordinate system is unknown`,
    );
  }
  const system = parseProjectionFile(prj.toString());
  const dbf = getSidecar('dbf');
  const codePage = getSidecar('cpg')?.toString().trim() ?? 'UTF-8';
  // Esri writes ISO-8859-9 as 88599.
  const encoding = codePage.replace(/^8859-?/, 'ISO-8859-');
  const rows = dbf ? parseDbf(dbf, Buffer.from(encoding)) : [];
  return geometries.flatMap((geometry, index) =>
    listShapes(reassignHoles(geometry), { system, properties: rows[index] ?? {} }),
  );
}

/** shpjs matches holes to parts by bounding box, which fails where the parts' boxes overlap. */
function reassignHoles(geometry: Geometry | null): Geometry | null {
  if (geometry?.type !== 'MultiPolygon') return geometry;
  const parts = (geometry.coordinates as Ring[][]).map(([outerRing = [], ...candidateHoles]) => ({
    outerRing,
    candidateHoles,
    holes: [] as Ring[],
  }));
  for (const part of parts) {
    for (const hole of part.candidateHoles) {
      const containsHole = ({ outerRing }: typeof part) => isHoleStartInside(hole, outerRing);
      const container = containsHole(part) ? part : (parts.find(containsHole) ?? part);
      container.holes.push(hole);
    }
  }
  const coordinates = parts.map(({ outerRing, holes }) => [outerRing, ...holes]);
  return { type: 'MultiPolygon', coordinates };
}
