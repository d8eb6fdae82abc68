import type { networks } from './networks';
import type { ModelActivity, ModelWrite, ServerModel } from './server-model';

const isPhoto = (write: ModelWrite) => write.action === 'photo';
const isSameRecord = (a: ModelWrite, b: ModelWrite) =>
  a.activity.id === b.activity.id && isPhoto(a) === isPhoto(b);

/** What one phone must show and send. It shares no code with the product. */
export function createPhoneModel(server: ServerModel) {
  let fieldIds = [...server.fieldIds];
  let cached = new Map<string, ModelActivity>();
  let unsent: ModelWrite[] = [];

  function removeSupersededRefusals() {
    unsent = unsent.filter(
      (write, index) =>
        !write.isRefused || !unsent.slice(index + 1).some((later) => isSameRecord(write, later)),
    );
  }

  function isSendable(write: ModelWrite) {
    const activityWrites = unsent.filter(({ activity }) => activity.id === write.activity.id);
    const nextWrite = activityWrites.find((other) => !isPhoto(other)) ?? activityWrites[0];
    return write === nextWrite && !write.isRefused;
  }

  function acknowledgeWrite(write: ModelWrite) {
    unsent = unsent.filter((other) => other !== write);
    applyWrite(cached, {
      ...write,
      activity: server.activities.get(write.activity.id) ?? write.activity,
    });
  }

  return {
    getFieldIds: () => fieldIds,

    addWrite: (write: ModelWrite) => {
      if (write.action === 'delete') {
        unsent = unsent.filter((other) => !isSameRecord(other, { ...write, action: 'photo' }));
      }
      unsent.push(write);
      removeSupersededRefusals();
    },

    flush: (network: keyof typeof networks) => {
      if (network === 'offline' || network === 'unavailable') return;
      for (const write of [
        ...unsent.filter((other) => !isPhoto(other)),
        ...unsent.filter(isPhoto),
      ]) {
        if (!isSendable(write)) continue;
        const reply = server.receiveWrite(write);
        if (network === 'losingReplies') continue;
        if (reply === 'accepted') acknowledgeWrite(write);
        else write.isRefused = true;
        removeSupersededRefusals();
      }
    },

    refresh: () => {
      fieldIds = [...server.fieldIds];
      cached = new Map(server.activities);
    },

    listActivities: () => {
      const shown = new Map(cached);
      for (const write of unsent) applyWrite(shown, write);
      return [...shown.values()].filter(({ fieldId }) => fieldIds.includes(fieldId));
    },

    /** `waiting` or `refused`, by activity id. */
    getUnsentStates: () =>
      Object.fromEntries([
        ...unsent.map(({ activity }) => [activity.id, 'waiting']),
        ...unsent
          .filter(({ isRefused }) => isRefused)
          .map(({ activity }) => [activity.id, 'refused']),
      ]),
  };
}

function applyWrite(activities: Map<string, ModelActivity>, { action, activity }: ModelWrite) {
  const current = activities.get(activity.id);
  if (action === 'save')
    activities.set(activity.id, { ...(current ?? activity), note: activity.note });
  if (action === 'photo' && current) activities.set(activity.id, { ...current, hasPhoto: true });
  if (action === 'delete') activities.delete(activity.id);
}
