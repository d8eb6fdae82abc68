import { z } from 'zod';

import type { ImageryItem } from '../../features/imagery/imagery-provider';
import { PIXEL_SIZE_M } from '../../raster/pixel-window';
import { BAND_NAMES } from '../../raster/scene-grid';
import { isUtmEpsg } from '../../raster/utm';

const REFLECTANCE_SCALE = 0.0001;
/** From this processing baseline on, stored numbers include an offset. */
const FIRST_OFFSET_BASELINE = 4;

const instantSchema = z.iso.datetime({ offset: true }).transform((text) => new Date(text));
const scaleSchema = z.literal(REFLECTANCE_SCALE);
const assetSchema = z.object({ href: z.url({ protocol: /^https?$/ }) });
const originSchema = z.number().multipleOf(PIXEL_SIZE_M);

// Each union holds the STAC 1.0 shape, then the STAC 1.1 shape.
const bandSchema = assetSchema
  .extend({
    'proj:shape': z.tuple([z.int(), z.int()]),
    'proj:transform': z.tuple(
      [
        z.literal(PIXEL_SIZE_M),
        z.literal(0),
        originSchema,
        z.literal(0),
        z.literal(-PIXEL_SIZE_M),
        originSchema,
      ],
      z.number(),
    ),
  })
  .and(
    z.union([
      z.object({ 'raster:bands': z.tuple([z.object({ scale: scaleSchema, offset: z.number() })]) }),
      z.object({ 'raster:scale': scaleSchema, 'raster:offset': z.number() }),
    ]),
  );

const propertiesSchema = z
  .object({
    datetime: instantSchema,
    's2:generation_time': instantSchema.optional(),
    'processing:datetime': instantSchema.optional(),
    's2:processing_baseline': z.string().optional(),
    'earthsearch:boa_offset_applied': z.boolean().optional(),
  })
  .refine(
    (properties) =>
      properties['earthsearch:boa_offset_applied'] !== false ||
      Number(properties['s2:processing_baseline']) < FIRST_OFFSET_BASELINE,
    'The offset is unknown: from baseline 04.00, boa_offset_applied is false with or without one',
  )
  .and(
    z.union([
      z.object({ 'proj:epsg': z.int().refine(isUtmEpsg) }),
      z.object({
        'proj:code': z
          .string()
          .transform((code) => Number(code.replace('EPSG:', '')))
          .refine(isUtmEpsg),
      }),
    ]),
  );

/** Fails for an item that lacks a band, a UTM projection, or a known scale and offset. */
export const stacItemSchema = z
  .object({
    id: z.string(),
    bbox: z.tuple([z.number(), z.number(), z.number(), z.number()]),
    properties: propertiesSchema,
    assets: z.object({ red: bandSchema, nir: bandSchema, blue: bandSchema, scl: assetSchema }),
  })
  .transform(({ id, bbox, properties, assets }): ImageryItem => {
    const epsg = 'proj:epsg' in properties ? properties['proj:epsg'] : properties['proj:code'];
    const [height, width] = assets.red['proj:shape'];
    const [, , eastingM, , , northingM] = assets.red['proj:transform'];
    // Only the legacy collection has this flag. Its items that pass the schema hold no offset,
    // although their assets declare one.
    const isOffsetFree = properties['earthsearch:boa_offset_applied'] !== undefined;
    return {
      id,
      capturedAt: properties.datetime,
      generatedAt:
        properties['s2:generation_time'] ??
        properties['processing:datetime'] ??
        properties.datetime,
      bbox,
      window: {
        epsg,
        column: toSmallInteger(eastingM / PIXEL_SIZE_M),
        row: toSmallInteger(-northingM / PIXEL_SIZE_M),
        width: toSmallInteger(width),
        height: toSmallInteger(height),
      },
      sceneClassUrl: assets.scl.href,
      bands: BAND_NAMES.map((name) => ({
        name,
        url: assets[name].href,
        offset: isOffsetFree ? 0 : getDeclaredOffset(assets[name]),
      })),
    };
  });

function getDeclaredOffset(band: z.infer<typeof bandSchema>) {
  const offset = 'raster:bands' in band ? band['raster:bands'][0].offset : band['raster:offset'];
  return Math.round(offset / REFLECTANCE_SCALE);
}

/** One whole number that is held as a double makes V8 use floating point for every window. */
function toSmallInteger(wholeNumber: number) {
  return wholeNumber | 0;
}
