import { writeArrayBuffer } from 'geotiff';
import { z } from 'zod';

import { type HttpStandIn, startHttpStandIn } from '../http-stand-in';
import { simulateSoil } from './simulated-soil';

const PROPERTIES = ['sand', 'silt', 'clay', 'phh2o', 'wv0033', 'wv1500'] as const;
const DEPTHS = ['0-5cm', '5-15cm', '15-30cm'];
const PIXEL_SIZE_DEGREES = 0.0023;
const WGS84_CRS_URI = 'http://www.opengis.net/def/crs/EPSG/0/4326';

/** Percent, or pH, under SoilGrids' property names: one value, or one for each depth from the top. */
type SoilValues = Partial<Record<(typeof PROPERTIES)[number], number | number[]>>;

interface SoilStandIn extends HttpStandIn {
  /** Serves `values` at every position. An omitted property has no value, so `{}` is a city. */
  setValues: (values: SoilValues) => void;
}

function createSubsetSchema(axis: string) {
  return z
    .string()
    .startsWith(`${axis}(`)
    .endsWith(')')
    .transform((text) =>
      text
        .slice(axis.length + 1, -1)
        .split(',')
        .map(Number),
    )
    .pipe(z.tuple([z.number(), z.number()]).refine(([min, max]) => min < max));
}

const querySchema = z.object({
  map: z.string(),
  SERVICE: z.literal('WCS'),
  VERSION: z.literal('2.0.1'),
  REQUEST: z.literal('GetCoverage'),
  COVERAGEID: z.string(),
  FORMAT: z.literal('image/tiff'),
  SUBSET: z.tuple([createSubsetSchema('long'), createSubsetSchema('lat')]),
  SUBSETTINGCRS: z.literal(WGS84_CRS_URI),
  OUTPUTCRS: z.literal(WGS84_CRS_URI),
});

/** Speaks the GetCoverage request of SoilGrids' WCS, at `/mapserv`. */
export async function startSoilStandIn(): Promise<SoilStandIn> {
  let getValues: (latitude: number, longitude: number) => SoilValues = simulateSoil;

  const standIn = await startHttpStandIn((server) => {
    server.get('/mapserv', (request, reply) => {
      const sendException = (status: number, code: string) =>
        reply.status(status).type('text/xml').send(formatExceptionReport(code));

      const query = querySchema.safeParse(request.query).data;
      if (!query) return sendException(400, 'InvalidParameterValue');
      const property = PROPERTIES.find((name) => query.map === `/map/${name}.map`);
      if (!property) return sendException(404, 'NoSuchCoverage');
      const coverageIds = DEPTHS.map((depth) => `${property}_${depth}_mean`);
      const depthIndex = coverageIds.indexOf(query.COVERAGEID);
      if (depthIndex === -1) return sendException(404, 'NoSuchCoverage');

      const geoTiff = encodeCoverage(query.SUBSET, (latitude, longitude) => {
        const value = getValues(latitude, longitude)[property];
        return (Array.isArray(value) ? value[depthIndex] : value) ?? 0;
      });
      return reply.type('image/tiff').send(geoTiff);
    });
  });

  return {
    ...standIn,
    setValues: (values) => {
      getValues = () => values;
    },
  };
}

function encodeCoverage(
  [[west, east], [south, north]]: z.infer<typeof querySchema>['SUBSET'],
  getValue: (latitude: number, longitude: number) => number,
): Buffer {
  const width = Math.ceil((east - west) / PIXEL_SIZE_DEGREES);
  const height = Math.ceil((north - south) / PIXEL_SIZE_DEGREES);
  // The real coverages are Int16, which the geotiff package cannot write.
  const pixels = Uint16Array.from({ length: width * height }, (_item, index) => {
    const latitude = north - (Math.floor(index / width) + 0.5) * PIXEL_SIZE_DEGREES;
    const longitude = west + ((index % width) + 0.5) * PIXEL_SIZE_DEGREES;
    return Math.round(10 * getValue(latitude, longitude));
  });
  return Buffer.from(
    writeArrayBuffer(pixels, {
      width,
      height,
      GTModelTypeGeoKey: 2,
      GeographicTypeGeoKey: 4326,
      ModelPixelScale: [PIXEL_SIZE_DEGREES, PIXEL_SIZE_DEGREES, 0],
      ModelTiepoint: [0, 0, 0, west, north, 0],
    }),
  );
}

function formatExceptionReport(code: string): string {
  return `<ows:ExceptionReport xmlns:ows="http://www.opengis.net/ows/2.0" version="2.0.1">
  <ows:Exception exceptionCode="${code}"/>
</ows:ExceptionReport>`;
}
