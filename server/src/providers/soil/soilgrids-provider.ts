import pLimit from 'p-limit';
import { request } from 'undici';

import type { SoilGrid, SoilLayers, SoilProvider } from '../../features/soil/soil-provider';
import type { Settings } from '../../settings';
import { decodeCoverage, resampleCoverage } from './coverage';

const DEFAULT_TIMEOUT_MS = 45_000;
const MAX_CONCURRENT_GRIDS = 2;
// An OGC identifier, not an address that is contacted.
const WGS84_CRS_URI = 'http://www.opengis.net/def/crs/EPSG/0/4326';
// SoilGrids stores all six properties as integers in tenths of their unit.
const STORED_UNITS_PER_UNIT = 10;

const TOPSOIL_DEPTH_CM = 30;
const TOPSOIL_INTERVALS = [
  { label: '0-5cm', thicknessCm: 5 },
  { label: '5-15cm', thicknessCm: 10 },
  { label: '15-30cm', thicknessCm: 15 },
];

/** `timeoutMs` covers all 18 requests of one grid, and its time in the queue. */
export function createSoilGridsProvider(
  settings: Pick<Settings, 'SOIL_WCS_URL'>,
  timeoutMs = DEFAULT_TIMEOUT_MS,
): SoilProvider {
  const limitConcurrency = pLimit(MAX_CONCURRENT_GRIDS);
  return {
    fetchLayers: (grid) => {
      const signal = AbortSignal.timeout(timeoutMs);
      return limitConcurrency(() => fetchLayers({ url: settings.SOIL_WCS_URL, grid, signal }));
    },
  };
}

interface GridRequest {
  url: string;
  grid: SoilGrid;
  signal: AbortSignal;
}

async function fetchLayers(gridRequest: GridRequest): Promise<SoilLayers> {
  return {
    sandPct: await fetchTopsoilMeans(gridRequest, 'sand'),
    siltPct: await fetchTopsoilMeans(gridRequest, 'silt'),
    clayPct: await fetchTopsoilMeans(gridRequest, 'clay'),
    ph: await fetchTopsoilMeans(gridRequest, 'phh2o'),
    fieldCapacityPct: await fetchTopsoilMeans(gridRequest, 'wv0033'),
    wiltingPointPct: await fetchTopsoilMeans(gridRequest, 'wv1500'),
  };
}

/** Each cell's mean weighted by thickness, or null if any depth interval has no value there. */
async function fetchTopsoilMeans(gridRequest: GridRequest, property: string) {
  const intervals = await Promise.all(
    TOPSOIL_INTERVALS.map(async ({ label, thicknessCm }) => ({
      thicknessCm,
      values: await fetchCoverage(gridRequest, property, label),
    })),
  );
  return Array.from({ length: gridRequest.grid.cellsPerSide ** 2 }, (_item, cellIndex) => {
    let weightedSum = 0;
    for (const { thicknessCm, values } of intervals) {
      const value = values[cellIndex] ?? null;
      if (value === null) return null;
      weightedSum += value * thicknessCm;
    }
    return weightedSum / (TOPSOIL_DEPTH_CM * STORED_UNITS_PER_UNIT);
  });
}

async function fetchCoverage({ url, grid, signal }: GridRequest, property: string, depth: string) {
  const query = {
    map: `/map/${property}.map`,
    SERVICE: 'WCS',
    VERSION: '2.0.1',
    REQUEST: 'GetCoverage',
    COVERAGEID: `${property}_${depth}_mean`,
    FORMAT: 'image/tiff',
    SUBSET: [`long(${grid.west},${grid.east})`, `lat(${grid.south},${grid.north})`],
    SUBSETTINGCRS: WGS84_CRS_URI,
    OUTPUTCRS: WGS84_CRS_URI,
  };
  const { statusCode, body } = await request(url, { query, signal });
  const geoTiff = await body.arrayBuffer();
  if (statusCode !== 200) {
    throw new Error(`GetCoverage of ${query.COVERAGEID} returned status ${statusCode}`);
  }
  return resampleCoverage(await decodeCoverage(geoTiff), grid);
}
