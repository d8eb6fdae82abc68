import { explainDrops } from '@farm/server/features/zones/explanations/explain-drops';
import { createStacImageryProvider } from '@farm/server/providers/imagery/stac-imagery-provider';
import { findDropPatches } from '@farm/server/raster/drop-patches';
import { computeFootprint } from '@farm/server/raster/footprint';
import { decode } from 'fast-png';
import { pino } from 'pino';
import { afterAll, describe, expect, it } from 'vitest';

import { startImageryStandIn } from './imagery-stand-in';
import { createSimulatedSource } from './simulated-source';
import { getBounds, getBoundsRing, type Point } from './tile-grid';

const clock = { now: () => new Date('2028-01-01T00:00:00Z') };
const standIn = await startImageryStandIn({ clock, source: createSimulatedSource() });
const provider = createStacImageryProvider(
  { STAC_URL: standIn.stacUrl, STAC_COLLECTION: 'sentinel-2-c1-l2a' },
  pino({ enabled: false }),
);

afterAll(() => standIn.stop());

/** A rectangle of about 2 ha. */
function createFieldRing(longitude: number, latitude: number) {
  return getBoundsRing([longitude, latitude, longitude + 0.0016, latitude + 0.0013]);
}

/** For each ring, its readings that are not cloudy, oldest first. */
async function readFields(rings: Point[][], from: string, to: string) {
  const query = { bbox: getBounds(rings.flat()), from: new Date(from), to: new Date(to) };
  const readingsByField = rings.map(() => []);
  for (const item of await provider.searchItems(query)) {
    const targets = rings.map((ring, fieldIndex) => ({
      fieldIndex,
      footprint: computeFootprint({ type: 'Polygon', coordinates: [ring] }, item.window.epsg),
    }));
    for await (const { readings } of provider.readItem(item, targets)) {
      for (const { target, reading } of readings)
        readingsByField[target.fieldIndex].unshift(reading);
    }
  }
  return readingsByField.map((readings) => readings.filter(({ status }) => status === 'ready'));
}

describe('the simulated landscape', () => {
  it.each(['01', '07'])('gives most fields a red drop in month %s', async (month) => {
    const rings = Array.from({ length: 100 }, (_, index) =>
      createFieldRing(32.8 + (index % 10) * 0.0016, 37.6 + Math.floor(index / 10) * 0.0013),
    );

    const fields = await readFields(rings, `2027-${month}-01`, `2027-${month}-31`);

    // Outside a season, the most drops are explained.
    const fieldsWithRedDrop = fields.filter((readings) =>
      readings.slice(1).some(({ grid: after }, index) => {
        const before = readings[index].grid;
        const patches = findDropPatches(before, after);
        return explainDrops(patches, { before, after }, 'outsideSeason').includes(null);
      }),
    );
    expect(fieldsWithRedDrop.length).toBeGreaterThan(50);
  });

  it('shows the same land from both sides of a UTM zone seam', async () => {
    const [readings] = await readFields(
      [createFieldRing(29.999, 38.5)],
      '2027-07-21',
      '2027-07-26',
    );

    const [westIndex, eastIndex] = [32635, 32636].map(
      (epsg) => readings.find(({ grid }) => grid.footprint.window.epsg === epsg).meanIndex,
    );
    expect(Math.abs(westIndex - eastIndex)).toBeLessThan(0.02);
  });

  it('serves the tiles of its map style to another origin', async () => {
    const style = await (await fetch(standIn.mapStyleUrl)).json();

    const response = await fetch(
      style.sources.aerial.tiles[0].replace('{z}/{x}/{y}', '15/19369/12685'),
    );

    expect(response.headers.get('access-control-allow-origin')).toBe('*');
    expect(response.headers.get('cross-origin-resource-policy')).toBe('cross-origin');
    expect(decode(await response.arrayBuffer())).toMatchObject({ width: 256, height: 256 });
  });
});
