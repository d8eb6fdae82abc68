import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { field as baseField } from '../../../test/field-responses';
import { bringToForeground } from '../../../test/foreground';
import { createMemoryDatabase } from '../../../test/memory-database';
import { renderApp } from '../../../test/render-app';
import { respondSlowlyOnce } from '../../../test/slow-response';

const field = { ...baseField, id: '00000000-0000-4000-8000-00000000000a' };

const activity = {
  id: 'activity-a',
  fieldId: field.id,
  type: 'harvest',
  date: '2026-06-10',
  qty: 6,
  unit: 't',
  cost: null,
  note: 'North half',
  isFinalHarvest: false,
  photoId: null,
  photoUri: null,
  enteredAt: '2026-06-10T09:00:00.000Z',
  syncState: 'synced',
};

const fieldPath = `/fields/${field.id}`;
let responses: Record<string, unknown>;

/** No write has a response, so every write stays in the outbox. */
function startApp({ activities = [activity], services = {} } = {}) {
  responses = { '/fields': [field], [fieldPath]: field, [`${fieldPath}/activities`]: activities };
  return renderApp({ responses, services });
}

async function openActivities(options = {}) {
  const navigation = await startApp(options);
  await act(async () =>
    navigation.navigate('FieldDetail', { fieldId: field.id, tab: 'activities' }),
  );
}

async function pressControl(label: string) {
  await fireEventAsync.press(await screen.findByLabelText(label));
}

async function typeNote(text: string) {
  await fireEventAsync.changeText(await screen.findByLabelText('Note'), text);
}

test('the list mounts only the first rows of 5,000 activities', async () => {
  const activities = Array.from({ length: 5000 }, (_item, index) => ({
    ...activity,
    id: `${index}`,
  }));

  await openActivities({ activities });

  expect((await screen.findAllByText(activity.note)).length).toBeLessThanOrEqual(20);
});

test('saving an activity with no type asks for a choice', async () => {
  await openActivities();
  await pressControl('Add activity');

  await pressControl('Save');

  expect(await screen.findByText('Choose one')).toBeOnTheScreen();
});

test('deleting an edited activity closes its form and removes its row', async () => {
  await openActivities();
  await fireEventAsync.press(await screen.findByText(activity.note));
  await typeNote('South half');

  await pressControl('Delete activity');
  await pressControl('Delete');

  expect(await screen.findByText('No activities yet')).toBeOnTheScreen();
});

test('saving a form keeps a photo that another phone added while it was open', async () => {
  const activityWithPhoto = { ...activity, photoId: 'photo-a' };
  await openActivities();
  await fireEventAsync.press(await screen.findByText(activity.note));
  Object.assign(responses, {
    [fieldPath]: { ...field, revision: 2 },
    [`${fieldPath}/activities`]: [activityWithPhoto],
    [`/activities/${activity.id}`]: activityWithPhoto,
  });
  await act(() => jest.advanceTimersByTimeAsync(60_000));
  await bringToForeground();

  await pressControl('Save');

  expect(await screen.findByText(/^Synced/)).toHaveTextContent('Synced with its photo');
});

test('a list that was in flight when the revision went up is fetched again', async () => {
  await openActivities({ activities: [] });
  await screen.findByText('No activities yet');
  Object.assign(responses, {
    [fieldPath]: { ...field, revision: 2 },
    [`${fieldPath}/activities`]: respondSlowlyOnce([], [activity]),
  });

  await pressControl('Refresh');

  expect(await screen.findByText(activity.note)).toBeOnTheScreen();
});

test('the production history shows the yield a dekar', async () => {
  await openActivities();

  await pressControl('Production history');

  expect(await screen.findByText('300')).toBeOnTheScreen();
});

test('a refused camera permission leads to the settings', async () => {
  await openActivities({ services: { photos: { pickPhoto: async () => ({ status: 'denied' }) } } });
  await pressControl('Add activity');

  await pressControl('Camera');
  await pressControl('Open Settings');

  expect(screen.getByText(/Allow it in Settings/)).toBeOnTheScreen();
  expect(Linking.openSettings).toHaveBeenCalled();
});

describe('after a restart', () => {
  let services;

  beforeEach(async () => {
    services = {
      database: createMemoryDatabase(globalThis.sqlite3),
      photos: { pickPhoto: () => new Promise(() => undefined), recoverPhoto: async () => '/9j/' },
    };
    await openActivities({ services });
    await pressControl('Add activity');
    await pressControl('Spraying');
    await typeNote('Aphids');
  });

  async function restartApp() {
    await screen.unmountAsync();
    return startApp({ services });
  }

  test('a form that was behind the camera comes back, with the pending photo', async () => {
    await pressControl('Camera');

    await restartApp();

    expect(await screen.findByDisplayValue('Aphids')).toBeOnTheScreen();
    expect(screen.getByLabelText('Spraying')).toBeChecked();
    expect(await screen.findByLabelText('Photo of the activity')).toHaveProp('source', {
      uri: 'data:image/jpeg;base64,/9j/',
    });
  });

  test('a form that the user chose to keep editing comes back', async () => {
    await pressControl('Back');
    await pressControl('Keep editing');
    await restartApp();

    expect(await screen.findByDisplayValue('Aphids')).toBeOnTheScreen();
  });

  test.each([
    ['saved', ['Save']],
    ['discarded', ['Back', 'Discard']],
  ])('a form that was %s stays closed', async (_name, labels) => {
    for (const label of labels) await pressControl(label);
    await screen.findByLabelText('Add activity');

    const navigation = await restartApp();

    await screen.findByText(field.name);
    expect(navigation.getCurrentRoute().name).toBe('FieldList');
  });
});
