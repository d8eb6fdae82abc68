import { createPrice } from '@farm/server/features/prices/price-writes';
import type { Locator, Page } from '@playwright/test';

import { listAxeViolations } from '../support/browser/axe-violations';
import { getButton, getLink, getTab, getTextbox, goBack } from '../support/browser/controls';
import { expect, test } from '../support/browser/fixtures';
import { createTestActivity } from '../support/test-activities';
import { submitTestApplication } from '../support/test-applications';
import { createTestCampaign } from '../support/test-campaigns';
import { createTestField } from '../support/test-fields';
import { addPassesWithDrop } from '../support/test-scenes';

// Each test runs axe on a dozen screens.
test.slow();

/** Waits until the screen has loaded and shows `expectedText`, then runs axe on it. */
async function checkScreen(page: Page, expectedText: string) {
  await expect(page.getByText(expectedText).filter({ visible: true }).first()).toBeVisible();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
  expect.soft(await listAxeViolations(page), `Screen with "${expectedText}"`).toEqual([]);
}

async function openAndCheck(control: Locator, expectedText: string) {
  await control.click();
  await checkScreen(control.page(), expectedText);
}

test('the sign-in and profile screens pass axe', async ({ page, server, appUrl }) => {
  await page.goto(appUrl);
  await checkScreen(page, 'See your fields from space');
  await openAndCheck(getButton(page, 'Sign in with a password'), 'I forgot my password');
  await goBack(page);
  await getTextbox(page, 'Phone or e-mail').fill('producer@example.org');
  await openAndCheck(getButton(page, 'Send code'), 'We sent a 6-digit code');
  await getTextbox(page, 'Code').fill(server.readCode());
  await openAndCheck(getButton(page, 'Sign in'), 'What should we call you?');
  await getTextbox(page, 'Your name').fill('Producer A');
  await openAndCheck(getButton(page, 'Continue'), 'Add your first field');

  await openAndCheck(getTab(page, 'Profile'), 'Producer A');
  for (const [control, expectedText] of [
    [getButton(page, 'Edit my details'), 'Are you a customer of the bank?'],
    [getLink(page, 'Set a password'), 'New password'],
    [getLink(page, 'Download my data'), 'Everything in one ZIP file'],
    [getLink(page, 'Delete my account'), 'What is deleted'],
  ] as const) {
    await openAndCheck(control, expectedText);
    await goBack(page);
  }
  await openAndCheck(getLink(page, 'E-mail'), 'You now sign in with');
  await getTextbox(page, 'New phone or e-mail').fill('0555 000 11 22');
  await openAndCheck(getButton(page, 'Continue'), 'We sent a 6-digit code');
});

test("a field's screens pass axe", async ({ page, context, server, producer, openSignedIn }) => {
  addPassesWithDrop(server);
  const field = await createTestField(producer, { irrigated: true });
  await createTestActivity(producer, field.id);
  const date = '2026-06-15';
  const price = { crop: 'maize', market: 'Exchange A', grade: '', date, pricePerKg: 9 } as const;
  await server.services.db.transaction().execute((trx) => createPrice(trx, price, date));
  await server.settle();
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 37.599, longitude: 32.8, accuracy: 5 });
  await openSignedIn();

  await checkScreen(page, 'New red zone');
  await openAndCheck(getLink(page, 'New red zone'), 'What the satellite saw');
  await openAndCheck(getButton(page, 'Navigate'), 'Accuracy');
  await goBack(page, 2);
  await openAndCheck(getButton(page, 'Add field'), 'Find place');
  await openAndCheck(getButton(page, 'Add from a file'), 'Add fields without drawing');
  await goBack(page, 2);

  await openAndCheck(page.getByRole('button', { name: field.name }), 'Crop development');
  await openAndCheck(getTab(page, 'Analysis'), 'Accumulated precipitation');
  await openAndCheck(getTab(page, 'Weather'), 'Temperature (°C)');
  await openAndCheck(getTab(page, 'Price'), 'Latest price');
  await openAndCheck(getTab(page, 'Activities'), 'Spraying');
  await openAndCheck(getButton(page, 'Production history'), 'Satellite, weather and PDF');
  await openAndCheck(getLink(page, 'Season record'), 'Crop check');
  await goBack(page);
  await openAndCheck(getButton(page, 'Start new season'), 'Earlier seasons');
  await openAndCheck(getButton(page, 'Crop: Choose'), 'Barley');
  await page.keyboard.press('Escape');
  await openAndCheck(page.getByRole('button', { name: 'Sowing date' }), 'June 2026');
  await page.keyboard.press('Escape');
  await goBack(page, 2);

  await context.setOffline(true);
  await openAndCheck(getButton(page, 'Add activity'), 'What was done?');
  await page.getByRole('radio', { name: 'Sowing' }).click();
  await getButton(page, 'Save').click();
  await expect(page.getByText('Saved on this phone')).toBeVisible();
  await goBack(page);
  // Axe would measure the contrast of a fading toast.
  await expect(page.getByText('Activity saved')).toBeHidden();
  await openAndCheck(getButton(page, '1 record waiting to be sent'), 'Waiting records are kept');
});

test('the loan, score and notification screens pass axe in dark mode', async ({
  page,
  server,
  producer,
  openSignedIn,
}) => {
  addPassesWithDrop(server);
  server.standIns.weather.setDaily({ time: ['2026-06-16'], temperature_2m_max: [37] });
  const field = await createTestField(producer);
  await createTestField(producer, { name: 'Upper field' });
  await createTestCampaign(server, { appOnly: true });
  await server.runJob('checkClimate');
  await server.settle();
  await submitTestApplication(producer, { fieldIds: [field.id] });
  await page.emulateMedia({ colorScheme: 'dark' });
  await openSignedIn();

  await openAndCheck(getLink(page, '2 new red zones'), '9 Jun');
  await goBack(page);
  await openAndCheck(getTab(page, 'Score'), 'How to earn points');
  await openAndCheck(getTab(page, 'History'), 'Field added');
  await openAndCheck(page.getByRole('tab', { name: 'Notifications' }), 'Heat alert');
  await openAndCheck(getLink(page, 'Heat alert'), 'Upper field');
  await goBack(page);
  await openAndCheck(getTab(page, 'Settings'), 'Climate alerts');

  await openAndCheck(getTab(page, 'Campaigns'), "Members' privilege");
  await openAndCheck(getLink(page, 'Harvest loan'), 'For farming costs only.');
  await openAndCheck(getButton(page, 'Apply'), 'National ID');
  await goBack(page, 2);
  await getTab(page, 'Profile').click();
  await openAndCheck(getLink(page, 'My Applications'), 'General farm loan');
  await openAndCheck(getLink(page, 'Submitted'), 'The bank has your application');
  await openAndCheck(getButton(page, 'See what the bank received'), 'Rain-fed');
  await openAndCheck(getLink(page, 'Maize'), 'Crop check');
});
