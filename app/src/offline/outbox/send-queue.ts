import type { Write } from './write';

/**
 * Sends writes one at a time. A pass attempts each write once, those added meanwhile included,
 * and ends before the next pass starts, so a write that always fails cannot starve the others.
 */
export function createSendQueue(
  listWrites: () => Write[],
  sendWrite: (write: Write) => Promise<void>,
) {
  let lastPass = Promise.resolve();
  let hasWaitingPass = false;

  async function runPass() {
    hasWaitingPass = false;
    const attemptedIds = new Set<string>();
    const findNextWrite = () => listWrites().find(({ id }) => !attemptedIds.has(id));
    for (let write = findNextWrite(); write; write = findNextWrite()) {
      attemptedIds.add(write.id);
      try {
        await sendWrite(write);
      } catch {
        // The row is unchanged, so the next pass attempts it again.
      }
    }
  }

  return {
    /** Resolves at the end of a pass that starts after this call. Never rejects. */
    flush: (): Promise<void> => {
      if (!hasWaitingPass) lastPass = lastPass.then(runPass);
      hasWaitingPass = true;
      return lastPass;
    },
  };
}
