import { z } from 'zod';

import { multipartBodySchema } from '../api/multipart';
import type { RouteTable } from '../api/route';
import { MAX_BOUNDARY_FILE_BYTES, parcelSchema } from './schemas';

export const boundaryRoutes = {
  readBoundaries: {
    method: 'POST',
    path: '/boundaries',
    summary: 'Lists the polygons of a GeoJSON, KML, KMZ, GPX or zipped shapefile. Saves nothing',
    access: 'producer',
    body: multipartBodySchema,
    upload: {
      maxBytes: MAX_BOUNDARY_FILE_BYTES,
      tooLargeCode: 'boundaryFileTooLarge',
      isMultipart: true,
    },
    response: { kind: 'json', schema: z.array(parcelSchema) },
  },
} as const satisfies RouteTable;
