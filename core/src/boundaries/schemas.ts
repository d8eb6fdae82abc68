import { z } from 'zod';

import { boundaryProblemSchema } from '../fields/boundary';
import { polygonSchema } from '../geometry/polygon';

export const MAX_BOUNDARY_FILE_BYTES = 10 * 1024 * 1024;

/** One polygon of a boundary file, or one part of a multipolygon. */
export const parcelSchema = z.object({
  /** Always a valid name for a field. */
  name: z.string(),
  areaHa: z.number(),
  /** With a `problem` it may have any number of vertices, and with `invalidPolygon` it has no rings. */
  polygon: polygonSchema,
  /** Why the polygon cannot be a field. */
  problem: boundaryProblemSchema.optional(),
  /** The vertex count in the file, when the polygon was simplified. */
  originalVertexCount: z.number().optional(),
  /** The cadastre's block number. */
  ada: z.string().optional(),
  /** The cadastre's parcel number within the block. */
  parsel: z.string().optional(),
  registeredAreaHa: z.number().optional(),
});

export type Parcel = z.infer<typeof parcelSchema>;
