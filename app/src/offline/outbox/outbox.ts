import { focusManager, onlineManager } from '@tanstack/react-query';

import type { Ids } from '../../services/ids';
import type { OwnerStore } from '../owner-store';
import { openOutboxStore } from './outbox-store';
import { createSendQueue } from './send-queue';
import { findRefusalCode, listSendableWrites } from './send-rules';
import type { NewWrite, Senders, Write } from './write';

const RETRY_INTERVAL_MS = 15_000;

interface OutboxOptions {
  ownerStore: OwnerStore;
  ids: Ids;
  senders: Senders;
  /** Called at the end of each pass in which the server accepted a write. */
  onWritesSent: () => void;
}

export type Outbox = Awaited<ReturnType<typeof openOutbox>>;

/** One owner's unsent writes. It sends nothing before `start` or after `stop`. */
export async function openOutbox({ ownerStore, ids, senders, onWritesSent }: OutboxOptions) {
  const store = await openOutboxStore(ownerStore, ids);
  // Uploads have a queue of their own, because one can take minutes.
  const uploadQueue = createQueue(({ hasBytes }) => hasBytes);
  const textQueue = createQueue(({ hasBytes }) => !hasBytes);
  let removeTriggers: (() => void) | undefined;
  let hasSentWrites = false;
  const isRunning = () => removeTriggers !== undefined;

  function createQueue(isIncluded: (write: Write) => boolean) {
    const listWrites = () => listSendableWrites(store.getWrites()).filter(isIncluded);
    return createSendQueue(() => (isRunning() ? listWrites() : []), sendWrite);
  }

  async function sendWrite(write: Write) {
    try {
      const send = senders[write.kind];
      if (!send) throw new Error(`No sender for write kind "${write.kind}"`);
      await send(write, await store.readBytes(write.id));
      // A destroyed cache has not stored the response, so the next session repeats the write.
      if (!isRunning()) return;
      await store.deleteWrite(write.id);
      hasSentWrites = true;
    } catch (error) {
      const refusalCode = findRefusalCode(error);
      if (!refusalCode) throw error;
      await store.setRefusalCode(write.id, refusalCode);
    }
  }

  /** Attempts every sendable write, whatever the device reports about its connection. */
  async function flush() {
    for (const queue of [textQueue, uploadQueue]) {
      await queue.flush();
      if (hasSentWrites) onWritesSent();
      hasSentWrites = false;
    }
  }

  const requestFlush = () => void flush();

  return {
    getWrites: store.getWrites,
    subscribe: store.subscribe,
    readBytes: store.readBytes,
    discardRecord: store.deleteRecordWrites,
    flush,

    /** Stores `writes` and deletes those of `obsoleteRecordKeys`, in one transaction. */
    addWrites: async (writes: NewWrite[], obsoleteRecordKeys: string[] = []) => {
      await store.insertWrites(writes, obsoleteRecordKeys);
      requestFlush();
    },

    retryWrite: async (id: string) => {
      await store.setRefusalCode(id, null);
      await flush();
    },

    start: () => {
      removeTriggers ??= addTriggers(requestFlush);
      requestFlush();
    },

    stop: () => {
      removeTriggers?.();
      removeTriggers = undefined;
    },
  };
}

/** Calls `onTrigger` on reconnect, on foreground and on a timer. Returns the function that unsubscribes. */
function addTriggers(onTrigger: () => void) {
  const triggerIfActive = (isActive: boolean) => {
    if (isActive) onTrigger();
  };
  const unsubscribeFromNetwork = onlineManager.subscribe(triggerIfActive);
  const unsubscribeFromFocus = focusManager.subscribe(triggerIfActive);
  const timer = setInterval(onTrigger, RETRY_INTERVAL_MS);
  return () => {
    unsubscribeFromNetwork();
    unsubscribeFromFocus();
    clearInterval(timer);
  };
}
