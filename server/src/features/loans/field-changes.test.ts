import { listDays } from '@farm/core/calendar/calendar-date';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';

import { addTestPhoto, createTestActivity } from '../../../../test/support/test-activities';
import { submitTestApplication } from '../../../../test/support/test-applications';
import { createRectangle } from '../../../../test/support/test-fields';
import { addPass, addPassesWithDrop, resetImagery } from '../../../../test/support/test-scenes';
import { startTestServer } from '../../../../test/support/test-server';
import { signInStaff } from '../../../../test/support/test-staff';
import { createSettledField } from '../../../../test/support/test-zones';

const server = await startTestServer();
const officer = await signInStaff(server, 'creditOfficer');

beforeEach(() => resetImagery(server, '2026-06-10T09:00:00Z'));
afterAll(() => server.stop());

async function createSubmittedField(activityInput: Record<string, unknown> = { cost: 100 }) {
  const field = await createSettledField(server);
  const activity = await createTestActivity(field.producer, field.id, activityInput);
  const params = await submitTestApplication(field.producer, { fieldIds: [field.id] });
  const listChanges = async () =>
    (await officer.api.getApplicationReview({ params })).fields[0].changes;
  return { ...field, activity, listChanges };
}

test('a new name and a new photo are no changes', async () => {
  addPassesWithDrop(server);
  const field = await createSubmittedField();

  await field.updateField({ name: 'Renamed' });
  await addTestPhoto(field.producer, field.activity);

  expect(await field.listChanges()).toEqual([]);
});

test('a deletion is the only change of its field', async () => {
  const field = await createSubmittedField();

  await field.deleteField();

  expect(await field.listChanges()).toEqual([{ kind: 'deleted' }]);
});

const polygon = createRectangle({ widthM: 100 });

test.each([
  { edit: { polygon }, expected: { kind: 'redrawn', polygon, areaHa: 1 } },
  { edit: { crop: 'cotton' }, expected: { kind: 'cropChanged', before: 'maize', after: 'cotton' } },
  {
    edit: { sowingDate: '2026-05-01' },
    expected: { kind: 'sowingDateChanged', before: '2026-04-15', after: '2026-05-01' },
  },
])('an edit of the field is listed as $expected.kind', async ({ edit, expected }) => {
  const field = await createSubmittedField();

  await field.updateField(edit);

  expect(await field.listChanges()).toEqual([expected]);
});

test('a new season is not a change of crop', async () => {
  const field = await createSubmittedField();

  await field.updateField({ crop: 'wheat', sowingDate: '2026-10-20' });

  expect(await field.listChanges()).toEqual([
    { kind: 'seasonStarted', crop: 'wheat', start: '2026-10-20' },
  ]);
});

test.each([{ cost: 900 }, { date: '2026-01-10' }])('an activity is edited to %o', async (edit) => {
  const { producer, id, activity, listChanges } = await createSubmittedField();

  await createTestActivity(producer, id, { id: activity.id, ...edit });

  expect(await listChanges()).toMatchObject([
    { kind: 'activityEdited', before: { cost: 100, date: '2026-06-10' }, after: edit },
  ]);
});

test('a replaced activity is one removal and one addition', async () => {
  const { producer, id, activity, listChanges } = await createSubmittedField();

  await producer.api.deleteActivity({ params: activity });
  await createTestActivity(producer, id, { type: 'irrigation' });

  expect(await listChanges()).toMatchObject([
    { kind: 'activityRemoved', activity: { type: 'spraying' } },
    { kind: 'activityAdded', activity: { type: 'irrigation' } },
  ]);
});

describe('scenes that arrive after submission', () => {
  test('add their zone', async () => {
    const field = await createSubmittedField();

    addPassesWithDrop(server);
    await server.runJob('sweepImagery');

    expect(await field.listChanges()).toMatchObject([
      { kind: 'zoneAdded', zone: { firstSeen: '2026-06-09' } },
    ]);
  });

  test('change the verdicts of a field that was green through its sowing', async () => {
    server.clock.set('2026-09-30T09:00:00Z');
    const field = await createSubmittedField({ type: 'sowing', date: '2026-04-15' });
    const passDays = listDays('2026-04-05', '2026-09-25').filter((day) => day.endsWith('5'));

    for (const day of passDays) addPass(server, day, { index: 0.75 });
    // A redraw reads the whole history again.
    await field.updateField({ polygon });
    await server.settle();

    const checks = { before: { verdict: 'cannotTell' }, after: { verdict: 'notSeen' } };
    expect(await field.listChanges()).toMatchObject([
      { kind: 'redrawn' },
      { kind: 'cropCheckChanged', crop: 'maize', ...checks },
      { kind: 'activityCheckChanged', activity: { type: 'sowing' }, ...checks },
    ]);
  });
});
