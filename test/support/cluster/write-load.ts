import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import { ApiError } from '@farm/core/api/client-errors';
import { retry } from 'es-toolkit';

import { addTestPhoto, createTestActivity } from '../test-activities';
import type { TestProducer } from '../test-server';

export const LOAD_ACTIVITY_TYPE = 'fertilising';

/** Above the daily cap on points, so that every run ends with the same score. */
const MIN_WRITES_PER_PRODUCER = 6;
const WRITES_PER_PHOTO = 4;
const WRITE_INTERVAL_MS = 200;

/** Retries as the app's outbox does: after a lost connection or a 5xx, but not after a refusal. */
export function sendUntilAcknowledged<Reply>(sendRequest: () => Promise<Reply>) {
  return retry(sendRequest, {
    retries: 50,
    delay: 100,
    shouldRetry: (error) => !(error instanceof ApiError && error.problem.status < 500),
  });
}

/** Each producer logs activities, some with a photo, until `stop` is called. */
export function startWriteLoad(producers: (TestProducer & { fieldId: string })[], date: string) {
  const photoIdsByActivityId = new Map<string, string | null>();
  const stopRequest = new AbortController();

  const writers = producers.map(async (producer) => {
    for (let count = 1; count <= MIN_WRITES_PER_PRODUCER || !stopRequest.signal.aborted; count++) {
      const write = { id: randomUUID(), writeId: randomUUID(), type: LOAD_ACTIVITY_TYPE, date };
      const sendWrite = () => createTestActivity(producer, producer.fieldId, write);
      // The second request stands for a retry that overtakes the first.
      await Promise.all([sendUntilAcknowledged(sendWrite), sendUntilAcknowledged(sendWrite)]);
      const photoId = count % WRITES_PER_PHOTO === 0 ? randomUUID() : null;
      if (photoId) await sendUntilAcknowledged(() => addTestPhoto(producer, write, { photoId }));
      photoIdsByActivityId.set(write.id, photoId);
      if (count >= MIN_WRITES_PER_PRODUCER) await sleep(WRITE_INTERVAL_MS);
    }
  });

  return {
    /** Returns the acknowledged writes. */
    stop: async () => {
      stopRequest.abort();
      await Promise.all(writers);
      return photoIdsByActivityId;
    },
  };
}
