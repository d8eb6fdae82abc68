import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { readdir } from 'node:fs/promises';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';

import type { Activity } from '@farm/core/activities/schemas';
import sharp from 'sharp';
import { afterAll, beforeEach, describe, expect, test, vi } from 'vitest';

import {
  addTestPhoto,
  createPlainImage,
  createTestActivity,
} from '../../../../test/support/test-activities';
import { createTestField } from '../../../../test/support/test-fields';
import { startTestServer, type TestProducer } from '../../../../test/support/test-server';

const server = await startTestServer();
const { db, fileStore, settings } = server.services;
let producer: TestProducer;
let activity: Activity;

beforeEach(async () => {
  producer = await server.signUp();
  activity = await createTestActivity(producer, (await createTestField(producer)).id);
});
afterAll(() => server.stop());

const addPhoto = (options = {}) => addTestPhoto(producer, activity, options);

async function readStoredMetadata(image: ReturnType<typeof sharp>) {
  const params = await addPhoto({ bytes: await image.toBuffer() });
  return sharp(await producer.api.getActivityPhoto({ params })).metadata();
}

async function countStoredFiles() {
  await server.settle();
  const paths = await readdir(settings.FILE_STORE_DIRECTORY, { recursive: true });
  return paths.filter((path) => path.startsWith(producer.profile.id) && path.endsWith('.jpg'))
    .length;
}

describe('a photo', () => {
  test('is turned upright', async () => {
    const image = createPlainImage(40, 20).withMetadata({ orientation: 6 }).jpeg();
    expect(await readStoredMetadata(image)).toMatchObject({ width: 20, height: 40 });
  });

  test('loses its position and other metadata', async () => {
    const image = createPlainImage()
      .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '37/1 36/1 0/1' } })
      .withXmp('<x:xmpmeta xmlns:x="adobe:ns:meta/"/>')
      .withIccProfile('p3');

    const { exif, xmp, icc } = await readStoredMetadata(image.jpeg());

    expect({ exif, xmp, icc }).toEqual({});
  });

  test.each(['png', 'webp'] as const)('in %s format is stored as a JPEG', async (format) => {
    expect(await readStoredMetadata(createPlainImage().toFormat(format))).toMatchObject({
      format: 'jpeg',
    });
  });

  test('of exactly 15 MB is accepted', async () => {
    const bytes = Buffer.concat([await createPlainImage().jpeg().toBuffer()], 15 * 1024 * 1024);
    expect((await addPhoto({ bytes })).photoUri).not.toBeNull();
  });

  test("survives an edit of the activity's text", async () => {
    const { id, fieldId, photoId } = await addPhoto();
    expect(await createTestActivity(producer, fieldId, { id, note: 'Edited' })).toMatchObject({
      photoId,
    });
  });

  test('is not replaced by a late retry of the previous upload', async () => {
    const previous = await addPhoto();
    const { photoId } = await addPhoto();

    expect(await addPhoto({ photoId: previous.photoId })).toMatchObject({ photoId });
  });

  test('is not removed by a late removal of the previous photo', async () => {
    const previous = await addPhoto();
    const { photoId } = await addPhoto();

    expect(await producer.api.deleteActivityPhoto({ params: previous })).toMatchObject({ photoId });
  });
});

describe('an upload is refused', () => {
  test('over 15 MB, before its body is sent', async () => {
    const upload = request(`${server.apiUrl}/activities/${activity.id}/photos/${randomUUID()}`, {
      method: 'PUT',
      headers: {
        authorization: `Bearer ${producer.token}`,
        'content-type': 'image/jpeg',
        'content-length': 15 * 1024 * 1024 + 1,
      },
    });
    upload.flushHeaders();

    const [response] = await once(upload, 'response');

    expect(await json(response)).toMatchObject({
      code: 'photoTooLarge',
      detail: expect.stringContaining('15 MB'),
    });
    upload.destroy();
  });

  test("when its activity's field was deleted", async () => {
    await producer.api.deleteField({ params: { id: activity.fieldId } });
    await expect(addPhoto()).rejects.toThrow('404 fieldDeleted');
  });

  test('over 50 megapixels', async () => {
    const bytes = await createPlainImage(10_000, 5001).jpeg({ optimiseCoding: false }).toBuffer();
    await expect(addPhoto({ bytes })).rejects.toThrow(/photoTooManyPixels.*50 megapixels/);
  });

  test.each([
    ['empty', ''],
    ['text', 'not an image'],
    ['SVG', '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'],
  ])('when it is %s', async (_name, text) => {
    await expect(addPhoto({ bytes: Buffer.from(text) })).rejects.toThrow(/invalid(Photo|Input)/);
  });

  test.each(['jpeg', 'png', 'webp'] as const)('when it is a truncated %s file', async (format) => {
    const file = await createPlainImage(800, 600).toFormat(format).toBuffer();
    const bytes = file.subarray(0, file.length / 2);

    await expect(addPhoto({ bytes })).rejects.toThrow('422 invalidPhoto');
  });
});

describe('the file store', () => {
  test.each([
    ['photo', (params) => producer.api.deleteActivityPhoto({ params })],
    ['activity', (params) => producer.api.deleteActivity({ params })],
    ['field', ({ fieldId }) => producer.api.deleteField({ params: { id: fieldId } })],
  ])('keeps no file of a deleted %s', async (_name, deleteRecord) => {
    const saved = await addPhoto();
    await server.settle();

    await deleteRecord(saved);

    expect(await countStoredFiles()).toBe(0);
  });

  test('keeps one file after a replacement and its retry', async () => {
    await addPhoto();
    const { photoId } = await addPhoto();
    await addPhoto({ photoId });

    expect(await countStoredFiles()).toBe(1);
  });

  test('keeps no file of an upload that failed after the file was written', async () => {
    const { putFile } = fileStore;
    vi.spyOn(fileStore, 'putFile').mockImplementationOnce(async (key, bytes) => {
      await putFile(key, bytes);
      throw new Error('Simulated crash');
    });
    await expect(addPhoto()).rejects.toThrow('500');
    expect(await countStoredFiles()).toBe(1);

    await db
      .updateTable('orphanFiles')
      .set({ deleteAfter: new Date(0) })
      .execute();
    await server.runJob('purgeOrphanFiles');

    expect(await countStoredFiles()).toBe(0);
  });
});
