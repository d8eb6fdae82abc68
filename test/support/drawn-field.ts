import type { SeasonRecord } from '@farm/core/fields/season';
import type { ReadyScene } from '@farm/server/features/zones/drops';
import { recomputeRecords, type ZoneRecords } from '@farm/server/features/zones/zone-records';
import { createFootprint } from '@farm/server/raster/footprint';
import { createSceneGrid } from '@farm/server/raster/scene-grid';
import { partition } from 'es-toolkit';

const ORIGIN = { epsg: 32636, column: 48_000, row: -416_000 };
const MAIZE_SEASON: SeasonRecord = {
  crop: 'maize',
  sowingDate: '2026-04-15',
  startDate: '2026-04-15',
  endDate: '2026-09-30',
};

/** A scene from rows of text, separated by spaces. A digit is the index in tenths, and `#` is cloud. */
function parseScene(capturedAt: string, drawing: string): ReadyScene {
  const rows = drawing.split(' ');
  const width = rows[0]?.length ?? 0;
  const footprint = createFootprint(
    { ...ORIGIN, width, height: rows.length },
    rows.map((_row, rowIndex) => ({
      row: ORIGIN.row + rowIndex,
      startColumn: ORIGIN.column,
      endColumn: ORIGIN.column + width,
    })),
  );
  const grid = createSceneGrid(footprint);
  for (const [index, character] of rows.join('').split('').entries()) {
    if (character === '#') continue;
    grid.usable[index] = 1;
    grid.red[index] = 200 * (10 - Number(character));
    grid.nir[index] = 200 * (10 + Number(character));
  }
  return { id: capturedAt, capturedAt, grid };
}

/** A field whose scenes are drawn as text, and whose zones are kept in memory. */
export function createDrawnField(drawingsByDate: Record<string, string> = {}) {
  let scenes: ReadyScene[] = [];
  let records: ZoneRecords = { zones: [], drops: [] };

  function replayFrom(startDate: string) {
    const baselineIndex = scenes.findLastIndex(({ capturedAt }) => capturedAt < startDate);
    // Like the database, this leaves the explained drops of earlier scenes out of a replay.
    const [untouchedDrops, drops] = partition(
      records.drops,
      ({ zoneId, capturedAt }) => zoneId === null && capturedAt < startDate,
    );
    const stored = { ...records, drops };
    const recomputed = recomputeRecords(stored, {
      startDate,
      scenes: scenes.slice(Math.max(baselineIndex, 0)),
      seasons: [MAIZE_SEASON],
      epsg: ORIGIN.epsg,
    });
    records = { ...recomputed, drops: [...untouchedDrops, ...recomputed.drops] };
  }

  function addScene(date: string, drawing: string) {
    const otherScenes = scenes.filter(({ capturedAt }) => capturedAt !== date);
    scenes = [...otherScenes, parseScene(date, drawing)].sort((a, b) =>
      a.capturedAt.localeCompare(b.capturedAt),
    );
    replayFrom(date);
  }

  for (const [date, drawing] of Object.entries(drawingsByDate)) addScene(date, drawing);
  return {
    addScene,
    replayFrom,
    getRecords: () => records,
    getZones: () => records.zones.toSorted((a, b) => a.firstSeen.localeCompare(b.firstSeen)),
    updateZone: (id: string, changes: Partial<ZoneRecords['zones'][number]>) => {
      records.zones = records.zones.map((zone) =>
        zone.id === id ? { ...zone, ...changes } : zone,
      );
    },
    /** What a redraw does. */
    deleteScenes: () => {
      scenes = [];
      records.drops = [];
    },
  };
}
