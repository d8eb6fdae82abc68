import type { Activity } from '@farm/core/activities/schemas';
import type { Clock } from '@farm/core/calendar/clock';
import { expect } from 'vitest';

import type { TestServer } from '../../support/test-server';
import { networks } from './networks';
import { createPhoneModel } from './phone-model';
import type { ModelActivity, ModelWrite, ServerModel } from './server-model';
import { SMALL_PHOTO, startTestPhone } from './test-phone';

/** Both phones edit the same few activities, so that their writes conflict often. */
const CONTESTED_ACTIVITY_COUNT = 2;

interface ModelledPhoneOptions {
  server: TestServer;
  serverModel: ServerModel;
  contact: string;
  clock: Clock;
}

/** A real phone and its model. Each of `steps` acts on both. */
export async function startModelledPhone({
  server,
  serverModel,
  contact,
  clock,
}: ModelledPhoneOptions) {
  let producer = await server.signUp({ contact });
  let networkName: keyof typeof networks = 'online';
  const phone = await startTestPhone(server, producer, clock);
  const model = createPhoneModel(serverModel);
  await phone.refresh();

  async function listActivities() {
    return (await Promise.all(model.getFieldIds().map(phone.listActivities))).flat();
  }

  async function pickActivity(choice: number) {
    const oldestFirst = (await listActivities()).sort((a, b) =>
      a.enteredAt.localeCompare(b.enteredAt),
    );
    const contested = oldestFirst.slice(0, CONTESTED_ACTIVITY_COUNT);
    return contested[choice % contested.length];
  }

  function addModelWrite(action: ModelWrite['action'], { id, fieldId, note }: Partial<Activity>) {
    const activity = { id, fieldId, note, hasPhoto: false };
    model.addWrite({ action, activity, enteredAtMs: clock.now().getTime() });
  }

  function setNetwork(name: keyof typeof networks) {
    networkName = name;
    phone.setNetwork(networks[name]);
  }

  async function flush() {
    await phone.flush();
    model.flush(networkName);
  }

  /** Fetches without sending, so that the new data meets the unsent writes. */
  async function refresh() {
    phone.setNetwork(networks.online);
    await phone.refresh();
    model.refresh();
    setNetwork(networkName);
  }

  const steps = {
    add: async ({ choice, note, hasPhoto }) => {
      const fieldId = model.getFieldIds()[choice % model.getFieldIds().length];
      const id = await phone.addActivity(fieldId, note, hasPhoto ? SMALL_PHOTO : undefined);
      addModelWrite('save', { id, fieldId, note });
      if (hasPhoto) addModelWrite('photo', { id, fieldId });
    },
    edit: async ({ choice, note, hasPhoto }) => {
      const activity = await pickActivity(choice);
      if (!activity) return;
      await phone.editActivity(activity, note, hasPhoto ? SMALL_PHOTO : undefined);
      addModelWrite('save', { ...activity, note });
      if (hasPhoto) addModelWrite('photo', activity);
    },
    delete: async ({ choice }) => {
      const activity = await pickActivity(choice);
      if (!activity) return;
      await phone.deleteActivity(activity);
      addModelWrite('delete', activity);
    },
    setNetwork: ({ network }) => setNetwork(network),
    refresh,
    restart: phone.restart,
    crashWhileSending: async ({ callCount }) => {
      const activitiesBefore = model.listActivities();
      setNetwork('online');
      await Promise.race([phone.killAfterCalls(callCount), phone.flush()]);
      model.flush('online');
      phone.setNetwork(networks.offline);
      await phone.restart();
      await phone.flush();
      expectEitherState(await listActivities(), [activitiesBefore, model.listActivities()]);
      setNetwork('online');
    },
    revokeToken: async () => {
      await producer.api.logOut();
      setNetwork('online');
      await phone.flush();
      await expect(phone.refresh()).rejects.toThrow('401');
      expect(phone.isSignedIn()).toBe(false);
      producer = await server.signUp({ contact });
      await phone.signIn(producer);
      await flush();
      await refresh();
    },
  };

  async function expectModelState() {
    const unsentStates = phone
      .listUnsentRecords()
      .map(({ id, refusedWrite }) => [id, refusedWrite ? 'refused' : 'waiting']);
    expect(Object.fromEntries(unsentStates)).toEqual(model.getUnsentStates());
    expectModelActivities(await listActivities(), model.listActivities());
  }

  return { phone, steps, flush, listActivities, expectModelState };
}

export function expectModelActivities(actual: Activity[], expected: ModelActivity[]) {
  const projected = actual.map(({ id, fieldId, note, photoId }) => ({
    id,
    fieldId,
    note,
    hasPhoto: photoId !== null,
  }));
  expect(sortByNote(projected)).toEqual(sortByNote(expected));
}

/** Each activity must have the note, or the absence, that it has in one of `states`. */
function expectEitherState(actual: Activity[], states: ModelActivity[][]) {
  for (const { id } of [...actual, ...states.flat()]) {
    const findNote = (activities: (Activity | ModelActivity)[]) =>
      activities.find((activity) => activity.id === id)?.note;
    expect(states.map(findNote)).toContain(findNote(actual));
  }
}

function sortByNote<Item extends Pick<Activity, 'note'>>(activities: Item[]) {
  return activities.toSorted((a, b) => a.note.localeCompare(b.note));
}
