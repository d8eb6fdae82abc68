import { fromUrl } from 'geotiff';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';

import { startImageryStandIn } from './imagery-stand-in';
import { createScriptedSource, type ScriptedScene } from './scripted-source';
import { getBoundsRing } from './tile-grid';

const polygon = { type: 'Polygon', coordinates: [getBoundsRing([32.8, 37.6, 32.802, 37.601])] };
const source = createScriptedSource();
const clock = { now: () => new Date('2026-06-20T12:00:00Z') };
const standIn = await startImageryStandIn({ clock, source });

beforeEach(() => source.clearScenes());
afterAll(() => standIn.stop());

function addScene(date: string, script: Partial<ScriptedScene> = {}) {
  return source.addScene({ polygon, capturedAt: `${date}T08:40:00Z`, ...script });
}

async function postSearch(body: object) {
  const response = await fetch(`${standIn.stacUrl}/search`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(body),
  });
  const reply = await response.json();
  return {
    ...reply,
    status: response.status,
    dates: reply.features?.map((item) => item.properties.datetime.slice(0, 10)),
    nextLink: reply.links?.find((link) => link.rel === 'next'),
  };
}

async function findAsset(assetName: string) {
  const { features } = await postSearch({});
  return features[0].assets[assetName];
}

async function openImage(assetName: string) {
  const file = await fromUrl((await findAsset(assetName)).href);
  return file.getImage();
}

async function countSamples(assetName: string) {
  const image = await openImage(assetName);
  const counts: Record<number, number> = {};
  for (const sample of await image.readRasters({ interleave: true })) {
    counts[sample] = (counts[sample] ?? 0) + 1;
  }
  return counts;
}

describe('search', () => {
  it('lists scenes up to the clock, newest first', async () => {
    for (const date of ['2026-06-01', '2026-06-21', '2026-06-11']) addScene(date);

    expect((await postSearch({ intersects: polygon })).dates).toEqual(['2026-06-11', '2026-06-01']);
  });

  it.each([
    { bbox: [27, 38, 28, 39] },
    { intersects: { type: 'Point', coordinates: [27, 38] } },
    { datetime: '2026-06-02T00:00:00Z/..' },
    { datetime: '2026-05-01T00:00:00Z/2026-05-31T00:00:00Z' },
    { collections: ['landsat-c2-l2'] },
  ])('leaves out a scene that does not match %j', async (body) => {
    addScene('2026-06-01');

    expect((await postSearch(body)).dates).toEqual([]);
  });

  it('links every filled page to the next, and ends with an empty page', async () => {
    for (const date of ['2026-06-01', '2026-06-06', '2026-06-11']) addScene(date);

    const firstPage = await postSearch({ limit: 2 });
    const secondPage = await postSearch(firstPage.nextLink.body);
    const thirdPage = await postSearch(secondPage.nextLink.body);

    expect(firstPage.dates).toEqual(['2026-06-11', '2026-06-06']);
    expect(secondPage.dates).toEqual(['2026-06-01']);
    expect(thirdPage).toMatchObject({ dates: [], numberMatched: 3, nextLink: undefined });
  });

  it.each([
    ['a date with no time', { datetime: '2026-06-01/2026-06-11' }],
    ['bbox together with intersects', { bbox: [32, 37, 33, 38], intersects: polygon }],
  ])('refuses %s', async (_name, body) => {
    expect(await postSearch(body)).toMatchObject({ status: 400, code: 'BadRequest' });
  });

  it('leaves a missing asset out of its item', async () => {
    addScene('2026-06-01', { missingAssets: ['nir'] });

    expect(await findAsset('nir')).toBeUndefined();
  });
});

describe('assets, read by geotiff.js', () => {
  const anyCount = expect.any(Number);

  it.each([
    ['red', 10],
    ['scl', 20],
  ])('places %s on the tile with %i m pixels', async (assetName, pixelSizeM) => {
    const grid = { originXM: 482_000, originYM: 4_162_000, widthPx: 100, heightPx: 80 };
    addScene('2026-06-01', { grid });

    const image = await openImage(assetName);

    expect(image.getGeoKeys().ProjectedCSTypeGeoKey).toBe(32636);
    expect(image.getBoundingBox()).toEqual([482_000, 4_161_200, 483_000, 4_162_000]);
    expect(image.getResolution()[0]).toBe(pixelSizeM);
  });

  it.each([
    { hasOffset: true, offset: -0.1, sample: 1500 },
    { hasOffset: false, offset: 0, sample: 500 },
  ])('stores 0.05 as $sample with offset $offset', async ({ hasOffset, offset, sample }) => {
    addScene('2026-06-01', { red: 0.05, hasOffset });

    expect((await findAsset('red'))['raster:bands'][0].offset).toBe(offset);
    expect(await countSamples('red')).toEqual({ [sample]: anyCount });
  });

  it('draws a patch over exactly its pixels', async () => {
    addScene('2026-06-01', { index: 0.75, patches: [{ widthPx: 5, heightPx: 2, index: 0.55 }] });

    // (0.31 - 0.09) / (0.31 + 0.09) = 0.55
    expect(await countSamples('red')).toEqual({ 1500: anyCount, 1900: 10 });
    expect(await countSamples('nir')).toEqual({ 4500: anyCount, 4100: 10 });
  });

  it('lowers the index through near-infrared alone when asked', async () => {
    addScene('2026-06-01', { patches: [{ widthPx: 5, heightPx: 2, index: 0.5, isNirOnly: true }] });

    // (0.15 - 0.05) / (0.15 + 0.05) = 0.5
    expect(await countSamples('red')).toEqual({ 1500: anyCount });
    expect(await countSamples('nir')).toEqual({ 4500: anyCount, 2500: 10 });
  });

  it('stores a no-data patch as zero at both resolutions', async () => {
    addScene('2026-06-01', { patches: [{ widthPx: 4, heightPx: 4, isNoData: true }] });

    expect(await countSamples('red')).toMatchObject({ 0: 16 });
    expect(await countSamples('scl')).toEqual({ 0: 4, 4: anyCount });
  });

  it('refuses a read with no byte range', async () => {
    addScene('2026-06-01');

    expect((await fetch((await findAsset('red')).href)).status).toBe(416);
  });
});
