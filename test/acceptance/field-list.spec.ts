import { getButton } from '../support/browser/controls';
import { expect, test } from '../support/browser/fixtures';
import { createTestField } from '../support/test-fields';
import { addPass } from '../support/test-scenes';

test('a refresh updates the list once it succeeds', async ({
  page,
  server,
  producer,
  openSignedIn,
}) => {
  addPass(server, '2026-06-09', { index: 0.75 });
  await createTestField(producer);
  await openSignedIn();
  const card = page.getByRole('button', { name: 'Lower field' });
  await expect(card).toHaveAccessibleName('Lower field Maize 2.00 ha (20.0 dekar) Good 9 Jun 2026');
  addPass(server, '2026-06-14', { index: 0.5 });
  await server.runJob('sweepImagery');
  await createTestField(producer, { name: 'Upper field' });
  const staleNote = page.getByText(/^Could not refresh\. Last updated .*\d\d:\d\d$/);

  await test.step('a failed refresh keeps the data and says how old it is', async () => {
    await page.route('**/api/fields', (route) => route.abort(), { times: 1 });
    await getButton(page, 'Refresh').click();
    await expect(staleNote).toBeVisible();
    await expect(card).toHaveAccessibleName(/Good 9 Jun 2026$/);
  });

  await test.step("the retry shows a new pass's health and red zones, and a new field", async () => {
    await getButton(page, 'Try again').click();
    await expect(card).toHaveAccessibleName(/Fair 14 Jun 2026 1 red zone$/);
    await expect(page.getByRole('button', { name: 'Upper field' })).toBeVisible();
    await expect(staleNote).toBeHidden();
  });
});
