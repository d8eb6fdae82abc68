import type { ProducerApi } from '@farm/core/api/route-table';
import type { FieldOverview } from '@farm/core/overview/schemas';
import { hashKey, type QueryKey } from '@tanstack/react-query';
import { group } from 'd3-array';

import type { CacheEntry, OfflineCache } from '../../offline/offline-cache';
import { activitiesQuery } from '../activities/sync/activities-query';
import { isPhotoKey } from '../activities/sync/use-activity-photo';
import { buildFieldDataOptions, type FieldQuery } from '../fields/field-data';
import { parseFieldId } from '../fields/field-queries';
import { buildRasterOptions, isRasterKey, type RasterScene } from '../imagery/use-raster';
import { fieldRecordQuery } from '../record/field-record-query';
import { listEvidenceScenes } from '../zones/evidence/evidence-scenes';
import { scenesAndZonesQuery } from '../zones/use-scenes-and-zones';
import { runPrefetchPool } from './prefetch-pool';

/** Stored for every field, along with its latest raster. Its seasons come with the field list. */
const FIELD_QUERIES: FieldQuery<object>[] = [
  scenesAndZonesQuery,
  activitiesQuery,
  fieldRecordQuery,
];

/** For each field: the images before and after at least its three newest unresolved zones. */
const MAX_EVIDENCE_RASTER_COUNT = 6;

/** Activity photos are stored when they are viewed. */
const MAX_PHOTO_COUNT = 50;

export interface PrefetchContext {
  api: ProducerApi;
  cache: OfflineCache;
  signal?: AbortSignal;
}

/**
 * Makes the stored data match `fields`. The stored revisions are its only record of progress, so
 * a run after a failure or a restart fetches only what is still missing.
 */
export async function prefetchFields(context: PrefetchContext, fields: FieldOverview[]) {
  const { cache, signal } = context;
  const entries = await cache.listEntries();
  await cache.evictEntries(listObsoleteEntries(entries, fields));

  const entriesByFieldId = group(entries, ({ queryKey }) => parseFieldId(queryKey));
  await runPrefetchPool(fields, signal, (field) =>
    prefetchField(context, field, entriesByFieldId.get(field.id) ?? []),
  );
}

/** The data of deleted fields, and the oldest photos. */
function listObsoleteEntries(entries: CacheEntry[], fields: FieldOverview[]) {
  const fieldIds = new Set(fields.map(({ id }) => id));
  const deletedFieldEntries = entries.filter(({ queryKey }) => {
    const fieldId = parseFieldId(queryKey);
    return fieldId !== undefined && !fieldIds.has(fieldId);
  });
  const photoEntries = entries.filter(({ queryKey }) => isPhotoKey(queryKey));
  return [...deletedFieldEntries, ...photoEntries.slice(MAX_PHOTO_COUNT)];
}

async function prefetchField(
  context: PrefetchContext,
  field: FieldOverview,
  entries: CacheEntry[],
) {
  const { api, cache } = context;
  const findEntry = (queryKey: QueryKey) =>
    entries.find((entry) => hashKey(entry.queryKey) === hashKey(queryKey));

  const retainedKeyHashes = new Set<string>();
  async function retainRaster(scene: RasterScene | null) {
    const options = buildRasterOptions(api, field.id, scene);
    const keyHash = hashKey(options.queryKey);
    if (!scene?.rasterUrl || retainedKeyHashes.has(keyHash)) return;
    retainedKeyHashes.add(keyHash);
    if (!findEntry(options.queryKey)) await cache.prefetchQuery(options);
  }

  await retainRaster(field.latestScene);

  for (const fieldQuery of FIELD_QUERIES) {
    const options = buildFieldDataOptions(api, fieldQuery, field);
    const storedRevision = findEntry(options.queryKey)?.revision ?? 0;
    if (storedRevision < field.revision) await cache.prefetchQuery(options);
  }

  for (const scene of await readEvidenceScenes(context, field)) await retainRaster(scene);

  // Last, because the scenes stored until now name an older raster as their latest.
  await cache.evictEntries(
    entries.filter(
      ({ queryKey }) => isRasterKey(queryKey) && !retainedKeyHashes.has(hashKey(queryKey)),
    ),
  );
}

async function readEvidenceScenes({ api, cache }: PrefetchContext, field: FieldOverview) {
  if (field.redZoneCount === 0) return [];
  const options = buildFieldDataOptions(api, scenesAndZonesQuery, field);
  const { scenes, zones } = await cache.queryClient.query({ ...options, gcTime: 0 });
  return listEvidenceScenes(scenes, zones).slice(0, MAX_EVIDENCE_RASTER_COUNT);
}
