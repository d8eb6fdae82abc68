import { randomUUID } from 'node:crypto';

import type { Database } from '../../db/database';
import { createNotFoundError } from '../../http/problem-error';
import { enqueueJob } from '../../jobs/enqueue-job';
import type { Services } from '../../services';
import type { WriteContext } from '../fields/write-runner';
import { readOwnedActivity, type StoredActivity } from './activity-store';
import { claimWriteId, updateActivity } from './activity-writes';
import { encodePhoto } from './encode-photo';
import { discardFile, keepFile, reserveFileKey } from './orphan-files';

type PhotoServices = Pick<Services, 'db' | 'fileStore'>;

interface PhotoParams {
  /** The activity's id. */
  id: string;
  photoId: string;
}

/** Returns the file's key. The file is purged unless `attachPhoto` follows. */
export async function storePhotoFile(
  { db, fileStore }: PhotoServices,
  ownerId: string,
  upload: Uint8Array,
): Promise<string> {
  const photo = await encodePhoto(upload);
  const key = `${ownerId}/${randomUUID()}.jpg`;
  await reserveFileKey(db, key);
  await fileStore.putFile(key, photo);
  return key;
}

/** Purges a stored file now instead of when its reservation expires, unless it was attached. */
export async function discardPhotoFile(db: Database, photoKey: string): Promise<void> {
  await discardFile(db, photoKey);
  await enqueueJob(db, 'purgeOrphanFiles', {});
}

/** Replaces the activity's photo, unless `photoId` was attached or removed before. */
export async function attachPhoto(
  context: WriteContext,
  { id, photoId }: PhotoParams,
  photoKey: string,
): Promise<StoredActivity> {
  const { trx, ownerId } = context;
  const activity = await readOwnedActivity(trx, ownerId, id);
  await enqueueJob(trx, 'purgeOrphanFiles', {});
  if (!(await claimWriteId(context, id, photoId))) {
    await discardFile(trx, photoKey);
    return activity;
  }
  await keepFile(trx, photoKey);
  return updateActivity(context, activity, { photoId, photoKey });
}

export async function removePhoto(
  context: WriteContext,
  { id, photoId }: PhotoParams,
): Promise<StoredActivity> {
  const activity = await readOwnedActivity(context.trx, context.ownerId, id);
  // An upload of this photo may still be in flight.
  await claimWriteId(context, id, photoId);
  if (activity.photoId !== photoId) return activity;
  await enqueueJob(context.trx, 'purgeOrphanFiles', {});
  return updateActivity(context, activity, { photoId: null, photoKey: null });
}

export async function readPhoto(
  { db, fileStore }: PhotoServices,
  ownerId: string,
  params: PhotoParams,
): Promise<Uint8Array> {
  const { photoId, photoKey } = await readOwnedActivity(db, ownerId, params.id);
  const photo = photoKey && photoId === params.photoId ? await fileStore.getFile(photoKey) : null;
  if (!photo) throw createNotFoundError('photo', params.photoId);
  return photo;
}
