import { createBenefit } from '@farm/server/features/score/benefit-writes';
import { awardPoints } from '@farm/server/features/score/ledger';

import { waitForFieldPrefetch } from '../support/browser/app-database';
import { getButton, getHeading, getTab } from '../support/browser/controls';
import { expect, test } from '../support/browser/fixtures';
import { restartOffline } from '../support/browser/restart-offline';
import { createTestField } from '../support/test-fields';
import type { TestProducer, TestServer } from '../support/test-server';

async function awardActivityPoints(server: TestServer, producer: TestProducer, count: number) {
  const { id: ownerId } = await producer.api.getProfile();
  const awards = Array.from({ length: count }, (_item, index) => ({
    ownerId,
    reason: 'activityLogged' as const,
    sourceKey: `activity-${index}`,
  }));
  await server.services.db
    .transaction()
    .execute((trx) => awardPoints(trx, awards, new Date('2026-05-20T09:00:00Z')));
}

test('an activity lifts a producer to Silver, and deleting its field reverses that', async ({
  page,
  context,
  server,
  producer,
  appUrl,
  openSignedIn,
}) => {
  const text = { en: 'No arrangement fee', tr: 'Dosya masrafı yok' };
  await createBenefit(server.services.db, { tier: 'silver', text });
  // 188 points, 10 for the field and 1 for opening the app.
  await awardActivityPoints(server, producer, 94);
  const field = await createTestField(producer);
  await openSignedIn();
  const benefits = getHeading(page, 'Benefits').locator('..');

  await getTab(page, 'Score').click();
  await expect(page.getByText('1 more point to reach Silver')).toBeVisible();
  await expect(benefits).toContainText(/At 200 points.*No arrangement fee/);

  await waitForFieldPrefetch(page);
  await context.setOffline(true);
  await getTab(page, 'Fields').click();
  await page.getByRole('button', { name: /Lower field.*dekar/ }).click();
  await getTab(page, 'Activities').click();
  await getButton(page, 'Add activity').click();
  await page.getByRole('radio', { name: 'Spraying' }).click();
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Add activity')).toBeVisible();
  await getButton(page, 'Back').click();
  await getTab(page, 'Score').click();
  await expect(page.getByText('Work saved on this phone counts once it is sent.')).toBeVisible();

  await context.setOffline(false);
  await expect(getHeading(page, 'Silver tier')).toBeVisible();
  await expect(page.getByText('299 more points to reach Gold')).toBeVisible();
  await expect(benefits).toContainText(/Unlocked.*No arrangement fee/);

  await producer.api.deleteField({ params: { id: field.id } });
  await getButton(page, 'Refresh').click();
  await expect(getHeading(page, 'Bronze tier')).toBeVisible();
  await expect(getButton(page, 'Refresh')).toBeEnabled();
  await getTab(page, 'History').click();
  const reversals = page.getByRole('group').filter({ hasText: 'Points taken back' });
  await expect(reversals.filter({ hasText: 'Field deleted' })).toContainText('−10');
  await expect(reversals.filter({ hasText: 'Activity deleted' })).toContainText('−2');
  await getButton(page, 'Show older').click();
  await expect(page.getByRole('group')).toHaveCount(60);

  await restartOffline(page, appUrl);
  await getTab(page, 'Score').click();
  await expect(page.getByText('11 more points to reach Silver')).toBeVisible();
  await getTab(page, 'History').click();
  await expect(reversals).toHaveCount(2);
});
