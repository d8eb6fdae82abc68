import { waitForFieldPrefetch } from '../support/browser/app-database';
import { getButton, getHeading, getLink, getTab } from '../support/browser/controls';
import { expect, test } from '../support/browser/fixtures';
import { restartOffline } from '../support/browser/restart-offline';
import { createTestField } from '../support/test-fields';
import { addPassesWithDrop } from '../support/test-scenes';
import type { TestServer } from '../support/test-server';

function forecastHeatTomorrow(server: TestServer) {
  server.standIns.weather.setDaily({ time: ['2026-06-16'], temperature_2m_max: [37] });
}

async function runDailyCheck(server: TestServer) {
  const response = await fetch(`${server.controlUrl}/run/alerts`, { method: 'POST' });
  expect(response.status).toBe(200);
}

test('37 °C tomorrow gives one heat alert, whether the checks run at once or in turn', async ({
  page,
  server,
  producer,
  openSignedIn,
}) => {
  forecastHeatTomorrow(server);
  await createTestField(producer);

  await Promise.all([runDailyCheck(server), runDailyCheck(server)]);
  await runDailyCheck(server);
  await openSignedIn();
  await getTab(page, 'Notifications, 1 unread').click();

  await expect(getLink(page, 'Heat alert')).toHaveCount(1);
  // The inbox would show duplicates as one row.
  expect((await producer.api.listNotifications({ query: {} })).items).toHaveLength(1);

  await test.step("a tap opens the field's weather and marks the alert as read", async () => {
    await getLink(page, 'Heat alert').click();
    await expect(getHeading(page, 'Lower field')).toBeVisible();
    await expect(getTab(page, 'Weather')).toHaveAttribute('aria-selected', 'true');
    await getButton(page, 'Back').click();
    await expect(getTab(page, 'Notifications')).toBeVisible();
    await expect(getLink(page, 'Heat alert')).not.toContainText('Unread');
  });
});

test('permission is asked only at the first toggle, and one push sums up two fields', async ({
  page,
  context,
  server,
  producer,
  openSignedIn,
}) => {
  let promptCount = 0;
  await page.exposeFunction('answerPrompt', async () => {
    promptCount += 1;
    await context.grantPermissions(['notifications']);
    return 'granted';
  });
  await page.addInitScript('Notification.requestPermission = () => answerPrompt()');
  await openSignedIn();
  await getTab(page, 'Notifications').click();
  await getButton(page, 'Choose phone alerts').click();
  await expect(page.getByRole('switch', { checked: false })).toHaveCount(4);
  expect(promptCount).toBe(0);

  await Promise.all([
    page.waitForResponse('**/push-token'),
    page.getByRole('switch', { name: 'Climate alerts' }).click(),
  ]);
  await page.getByRole('switch', { name: 'Red zones' }).click();
  await expect(page.getByRole('switch', { checked: true })).toHaveCount(2);
  expect(promptCount).toBe(1);
  await expect
    .poll(() => producer.api.getPushToggles())
    .toMatchObject({ climate: true, zone: true });

  forecastHeatTomorrow(server);
  await createTestField(producer);
  const { id } = await createTestField(producer, { name: 'Upper field' });
  await runDailyCheck(server);
  expect(server.messages.filter(({ channel }) => channel === 'push')).toHaveLength(1);

  await test.step('the inbox groups both alerts, and says that a field is gone', async () => {
    await getTab(page, 'Inbox').click();
    await getButton(page, 'Refresh').click();
    await getLink(page, 'Heat alert').click();
    await expect(page.getByRole('link')).toHaveCount(2);
    await producer.api.deleteField({ params: { id } });
    await getLink(page, 'Upper field').click();
    await expect(page.getByText('It may have been deleted.')).toBeVisible();
  });
});

test('Today lists a hazard, a new zone and a due irrigation, offline too', async ({
  page,
  server,
  producer,
  appUrl,
  openSignedIn,
}) => {
  const expectedRows = [/Heat · Tomorrow/, /New red zone · 9 Jun/, /Irrigation due · Today/];
  // With no rain since sowing, the root zone is short of water.
  forecastHeatTomorrow(server);
  addPassesWithDrop(server);
  await createTestField(producer, { irrigated: true });
  await openSignedIn();
  await waitForFieldPrefetch(page);
  await expect(page.getByRole('link')).toHaveText(expectedRows);
  await getLink(page, 'Irrigation due').click();
  await expect(getTab(page, 'Analysis')).toHaveAttribute('aria-selected', 'true');

  await restartOffline(page, appUrl);
  await expect(page.getByRole('link')).toHaveText(expectedRows);

  await test.step('a zone that is resolved offline leaves Today', async () => {
    await getLink(page, 'New red zone').click();
    await getButton(page, 'Mark resolved').click();
    await getButton(page, 'Save').click();
    await getButton(page, 'Back').click();
    await expect(page.getByRole('link')).toHaveText([/Heat/, /Irrigation due/]);
  });
});
