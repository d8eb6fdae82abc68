import { z } from 'zod';

import type { ImagerySource, SourceScene } from './imagery-source';
import { COLLECTION, createStacItem } from './stac-item';
import { type Bounds, getBounds, getTileRing, intersectBounds } from './tile-grid';

const DEFAULT_LIMIT = 10;
const WORLD_BOUNDS: Bounds = [-180, -90, 180, 90];
const MISSION_START = new Date('2015-06-23T00:00:00Z');

const instantSchema = z.iso.datetime({ offset: true }).transform((text) => new Date(text));
const intervalEndSchema = z.union(
  [instantSchema, z.enum(['', '..']).transform(() => undefined)],
  'datetime value is invalid, does not match RFC3339 format',
);
const intervalSchema = z
  .string()
  .transform((text) => (text.includes('/') ? text.split('/') : [text, text]))
  .pipe(z.tuple([intervalEndSchema, intervalEndSchema]));

const positionSchema = z.array(z.number()).min(2);
const ringsSchema = z.array(z.array(positionSchema).min(4));
const geometryBoundsSchema = z
  .discriminatedUnion('type', [
    z.object({
      type: z.literal('Point'),
      coordinates: positionSchema.transform((point) => [point]),
    }),
    z.object({
      type: z.literal('Polygon'),
      coordinates: ringsSchema.transform((rings) => rings.flat()),
    }),
    z.object({
      type: z.literal('MultiPolygon'),
      coordinates: z.array(ringsSchema).transform((polygons) => polygons.flat(2)),
    }),
  ])
  .transform(({ coordinates }) => getBounds(coordinates));

/** `query`, `sortby` and `fields` are accepted and have no effect. */
export const searchSchema = z
  .object({
    collections: z.array(z.string()).default([COLLECTION]),
    bbox: z.tuple([z.number(), z.number(), z.number(), z.number()]).optional(),
    intersects: geometryBoundsSchema.optional(),
    datetime: intervalSchema.optional(),
    limit: z.int().positive().default(DEFAULT_LIMIT),
    next: z.string().optional(),
  })
  .refine(({ bbox, intersects }) => !(bbox && intersects), 'Expected bbox OR intersects, not both');

interface ScenePage {
  scenes: SourceScene[];
  matchCount: number;
  limit: number;
}

function getCursor(scene: SourceScene) {
  return [scene.capturedAt.toISOString(), scene.id, COLLECTION].join();
}

/** Newest first, and none after `now`. Geometries are compared by their bounding boxes. */
export function searchScenes(
  source: ImagerySource,
  { collections, bbox, intersects, datetime, limit, next }: z.output<typeof searchSchema>,
  now: Date,
): ScenePage {
  const bounds = bbox ?? intersects ?? WORLD_BOUNDS;
  const [from = MISSION_START, requestedTo = now] = datetime ?? [];
  const to = requestedTo < now ? requestedTo : now;

  const candidates = collections.includes(COLLECTION)
    ? source.listScenes({ bounds, from, to })
    : [];
  const matches = candidates
    .filter(({ capturedAt }) => capturedAt >= from && capturedAt <= to)
    .filter(({ grid }) => intersectBounds(bounds, getBounds(getTileRing(grid))))
    .sort((first, second) => (getCursor(first) < getCursor(second) ? 1 : -1));
  const remaining = matches.filter((scene) => next === undefined || getCursor(scene) < next);
  return { scenes: remaining.slice(0, limit), matchCount: matches.length, limit };
}

export function createSearchReply(
  { scenes, matchCount, limit }: ScenePage,
  requestBody: object,
  origin: string,
) {
  // As on the real service, every page with items has a next link, the last one included.
  const nextLinks = scenes.slice(-1).map((lastScene) => ({
    rel: 'next',
    title: 'Next page of Items',
    method: 'POST',
    type: 'application/geo+json',
    href: `${origin}/v1/search`,
    merge: false,
    body: { ...requestBody, next: getCursor(lastScene) },
  }));
  return {
    type: 'FeatureCollection',
    stac_version: '1.0.0',
    stac_extensions: [],
    context: { limit, matched: matchCount, returned: scenes.length },
    numberMatched: matchCount,
    numberReturned: scenes.length,
    features: scenes.map((scene) => createStacItem(scene, origin)),
    links: [...nextLinks, { rel: 'root', type: 'application/json', href: `${origin}/v1` }],
  };
}
