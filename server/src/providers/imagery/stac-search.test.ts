import { pino } from 'pino';
import { describe, expect, onTestFinished, test } from 'vitest';

import { type Fault, startHttpStandIn } from '../../../../dev/stand-ins/http-stand-in';
import { isReferenceDataMissing, readReferenceJson } from '../../../../test/support/reference-data';
import { createStacImageryProvider } from './stac-imagery-provider';

const EMPTY_PAGE = { features: [], links: [] };
const QUERY = {
  bbox: [32, 37, 33, 38],
  from: new Date('2026-06-01T00:00:00Z'),
  to: new Date('2026-06-11T00:00:00Z'),
};

const readResponse = (name: string) => readReferenceJson(`replies/earth-search/${name}.json`);

/** Searches a catalogue that answers with `pages` in turn, with their links pointed at itself. */
async function searchPages(pages: (typeof EMPTY_PAGE)[], fault?: Fault) {
  const requestBodies: unknown[] = [];
  const standIn = await startHttpStandIn((server) => {
    server.post('/search', ({ body }) => {
      const page = pages[requestBodies.length];
      requestBodies.push(body);
      return {
        ...page,
        links: page.links.map((link) => ({ ...link, href: `${server.listeningOrigin}/search` })),
      };
    });
  });
  onTestFinished(standIn.stop);
  standIn.setFault(fault);

  const skippedIds: string[] = [];
  const log = pino({}, { write: (line) => skippedIds.push(JSON.parse(line).itemId) });
  const provider = createStacImageryProvider(
    { STAC_URL: standIn.url, STAC_COLLECTION: 'l2a' },
    log,
  );
  return { items: await provider.searchItems(QUERY), requestBodies, skippedIds };
}

async function searchFeature(feature: unknown) {
  return (await searchPages([{ features: [feature], links: [] }])).items;
}

test('asks for the collection, the box and a full RFC 3339 interval', async () => {
  expect((await searchPages([EMPTY_PAGE])).requestBodies).toEqual([
    {
      collections: ['l2a'],
      bbox: [32, 37, 33, 38],
      datetime: '2026-06-01T00:00:00.000Z/2026-06-11T00:00:00.000Z',
      limit: 100,
    },
  ]);
});

test('a truncated page fails the search', async () => {
  await expect(searchPages([EMPTY_PAGE], { kind: 'truncate' })).rejects.toThrow(
    /STAC search .* failed/,
  );
});

describe.skipIf(isReferenceDataMissing)('on recorded Earth Search responses', () => {
  test('reads a STAC 1.0 item', async () => {
    expect(await searchFeature(readResponse('item-c1'))).toEqual([
      {
        id: 'S2C_T50HLK_20261027T022351_L2A',
        capturedAt: new Date('2026-10-27T02:26:39.012Z'),
        generatedAt: new Date('2026-10-27T07:18:01Z'),
        bbox: [114.868642, -32.621891, 116.048845, -31.617604],
        window: { epsg: 32_750, column: 30_000, row: -650_002, width: 10_980, height: 10_980 },
        sceneClassUrl: expect.stringMatching(/SCL.tif$/),
        bands: [
          { name: 'red', url: expect.stringMatching(/B04.tif$/), offset: -1000 },
          { name: 'nir', url: expect.stringMatching(/B08.tif$/), offset: -1000 },
          { name: 'blue', url: expect.stringMatching(/B02.tif$/), offset: -1000 },
        ],
      },
    ]);
  });

  test('reads a STAC 1.1 item', async () => {
    expect(await searchFeature(readResponse('item-v2-shape'))).toMatchObject([
      {
        generatedAt: new Date('2026-08-24T03:05:07Z'),
        window: { epsg: 32_619, column: 39_996, row: -490_002 },
        bands: [{ offset: -1000 }, { offset: -1000 }, { offset: -1000 }],
      },
    ]);
  });

  test('asks for no further page once it has every match', async () => {
    const { requestBodies } = await searchPages([readResponse('search-page1')]);
    expect(requestBodies).toHaveLength(1);
  });

  test('posts the next link’s body unchanged, until a page is empty', async () => {
    const { requestBodies } = await searchPages([
      { ...readResponse('search-page1'), numberMatched: undefined },
      readResponse('search-page2-empty'),
    ]);
    expect(requestBodies.slice(1)).toEqual([readResponse('search-page2-empty.request')]);
  });

  test('keeps a Sentinel-2 item, and logs and skips a Landsat item', async () => {
    const { items, skippedIds } = await searchPages([readResponse('search-page1'), EMPTY_PAGE]);
    expect(items).toMatchObject([{ id: 'S2A_13TDE_20231008_0_L2A' }]);
    expect(skippedIds).toEqual(['LC08_L2SP_033032_20231008_02_T1']);
  });

  test('skips items without assets', async () => {
    expect((await searchPages([readResponse('search-c1-fields'), EMPTY_PAGE])).items).toEqual([]);
  });

  test.each(['red', 'nir', 'blue', 'scl'])('skips an item without its %s asset', async (name) => {
    const feature = readResponse('item-c1');
    feature.assets[name] = undefined;
    expect(await searchFeature(feature)).toEqual([]);
  });

  test('skips an item that declares no offset', async () => {
    const feature = readResponse('item-c1');
    feature.assets.red['raster:bands'] = undefined;
    expect(await searchFeature(feature)).toEqual([]);
  });

  test.each([
    { isApplied: true, baseline: '05.09', outcome: 'has no offset', offsets: [0] },
    { isApplied: false, baseline: '03.01', outcome: 'has no offset', offsets: [0] },
    { isApplied: false, baseline: '04.00', outcome: 'is skipped', offsets: [] },
  ])(
    'a legacy item of baseline $baseline with boa_offset_applied $isApplied $outcome',
    async ({ isApplied, baseline, offsets }) => {
      const [feature] = readResponse('search-page1').features;
      feature.properties['earthsearch:boa_offset_applied'] = isApplied;
      feature.properties['s2:processing_baseline'] = baseline;
      expect((await searchFeature(feature)).map(({ bands }) => bands[0].offset)).toEqual(offsets);
    },
  );

  test('an error response fails the search with its status and description', async () => {
    const fault = { kind: 'status', status: 404, body: JSON.stringify(readResponse('error-404')) };
    await expect(searchPages([], fault)).rejects.toThrow(/HTTP 404 .*Not Found/);
  });
});
