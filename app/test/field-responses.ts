const corners = [
  [32.8, 37.601],
  [32.802, 37.601],
  [32.802, 37.6],
  [32.8, 37.6],
];

export function buildScene(capturedAt: string, meanIndex: number) {
  return {
    id: capturedAt,
    version: 1,
    capturedAt,
    status: 'ready',
    cloudPct: 0,
    meanIndex,
    rasterUrl: `/scenes/${capturedAt}/rasters/1`,
    rasterCorners: corners,
    zones: [],
    explained: [],
  };
}

export const field = {
  id: 'field-a',
  name: 'Lower field',
  crop: 'maize',
  sowingDate: '2026-04-15',
  polygon: { type: 'Polygon', coordinates: [[...corners, corners[0]]] },
  areaHa: 2,
  center: { latitude: 37.6005, longitude: 32.801 },
  pastAreas: [],
  season: { crop: 'maize', start: '2026-04-15', end: '2026-10-01' },
  seasonRecords: [
    { crop: 'maize', sowingDate: '2026-04-15', startDate: '2026-04-15', endDate: null },
  ],
  revision: 1,
  latestScene: null,
  redZoneCount: 0,
  openZones: [],
  isTooSmallToJudge: false,
  isReadingImagery: false,
};
