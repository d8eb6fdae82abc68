import type { Page } from '@playwright/test';

import { getButton, getHeading, getTab, getTextbox } from '../support/browser/controls';
import { expect, test } from '../support/browser/fixtures';
import { createTestField } from '../support/test-fields';
import type { TestServer } from '../support/test-server';

/** Starts and ends on the Fields screen. */
async function addActivities(page: Page, fieldName: string, notes: string[]) {
  await page.getByRole('button', { name: fieldName }).click();
  await getTab(page, 'Activities').click();
  for (const note of notes) {
    await getButton(page, 'Add activity').click();
    await page.getByRole('radio', { name: 'Spraying' }).click();
    await getTextbox(page, 'Note').fill(note);
    await getButton(page, 'Save').click();
    await expect(page.getByRole('button', { name: `${note} Saved on this phone` })).toBeVisible();
  }
  await getButton(page, 'Back').click();
}

async function signIn(page: Page, server: TestServer, contact: string) {
  await getTextbox(page, 'Phone or e-mail').fill(contact);
  await getButton(page, 'Send code').click();
  await expect(getHeading(page, 'Enter the code')).toBeVisible();
  await getTextbox(page, 'Code').fill(server.readCode(contact));
  await getButton(page, 'Sign in').click();
}

function listStoredActivities({ services }: TestServer) {
  return services.db.selectFrom('activities').select(['ownerId', 'note']).orderBy('note').execute();
}

test("after a 401, B sees none of A's unsent activities, and they upload when A returns", async ({
  page,
  context,
  server,
  producer,
  openSignedIn,
}) => {
  const notes = ['Note 1', 'Note 2', 'Note 3'];
  const producerB = await server.signUp();
  await createTestField(producer);
  await openSignedIn();
  await expect(page.getByRole('button', { name: 'Lower field' })).toBeVisible();
  await context.setOffline(true);
  await addActivities(page, 'Lower field', notes);
  await expect(getButton(page, '3 records waiting to be sent')).toBeVisible();

  await producer.api.logOut();
  await context.setOffline(false);
  await signIn(page, server, producerB.contact);

  await expect(getHeading(page, 'Add your first field')).toBeVisible();
  await expect(page.getByText(/records? .* sent/)).toBeHidden();
  expect(await listStoredActivities(server)).toEqual([]);

  await getTab(page, 'Profile').click();
  await getButton(page, 'Sign out').click();
  await getButton(page, 'Yes, sign out').click();
  await signIn(page, server, producer.contact);

  await expect
    .poll(() => listStoredActivities(server))
    .toEqual(notes.map((note) => ({ ownerId: producer.profile.id, note })));
});

test('an activity whose field was deleted elsewhere keeps its text until it is discarded', async ({
  page,
  context,
  server,
  producer,
  openSignedIn,
}) => {
  const deletedField = await createTestField(producer);
  await createTestField(producer, { name: 'Upper field' });
  await openSignedIn();
  await expect(page.getByRole('button', { name: 'Lower field' })).toBeVisible();
  await context.setOffline(true);
  await addActivities(page, 'Lower field', ['Aphids on the east side']);
  await addActivities(page, 'Upper field', ['Weeds by the road']);

  await producer.api.deleteField({ params: { id: deletedField.id } });
  await context.setOffline(false);
  await expect
    .poll(() => listStoredActivities(server))
    .toMatchObject([{ note: 'Weeds by the road' }]);
  await page.reload();
  await getButton(page, '1 record could not be sent').click();

  await expect(page.getByText('Aphids on the east side')).toBeVisible();
  await expect(page.getByText('Its field has been deleted.')).toBeVisible();

  await getButton(page, 'Discard').click();
  await getButton(page, 'Discard record').click();
  await expect(getHeading(page, 'Nothing is waiting')).toBeVisible();
});
