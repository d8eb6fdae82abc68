import { HOUR_MS } from '@farm/core/calendar/durations';
import type { Page } from '@playwright/test';

import { waitForFieldPrefetch } from '../support/browser/app-database';
import { getButton, getHeading, getTab, getTextbox } from '../support/browser/controls';
import { expect, test } from '../support/browser/fixtures';
import { createTestField } from '../support/test-fields';

async function openFieldTab(page: Page, tabName: string) {
  await page.getByRole('button', { name: /Lower field.*dekar/ }).click();
  await getTab(page, tabName).click();
}

function getPanel(page: Page, title: string) {
  return getHeading(page, title).locator('..');
}

test('minimums of -2, 1 and -1 °C are 2 frost days, counted from the season start', async ({
  page,
  server,
  producer,
  openSignedIn,
}) => {
  server.standIns.weather.setDaily({
    time: ['2026-04-20', '2026-04-21', '2026-04-22'],
    temperature_2m_min: [-2, 1, -1],
  });
  await createTestField(producer);
  await openSignedIn();
  const frostCard = getPanel(page, 'Frost days');

  await openFieldTab(page, 'Analysis');
  await expect(frostCard.getByText('2 days', { exact: true })).toBeVisible();
  await expect(frostCard).toContainText('Covers 61 of 61 days');
  await expect(frostCard.getByRole('slider')).toHaveAttribute(
    'aria-valuetext',
    '14 Jun 2026, Last year 0, This year 2',
  );

  await getButton(page, 'Season start: 15 Apr 2026').click();
  await page.getByTestId('react-native-paper-dates-day-2026-3-21').click();
  await expect(frostCard.getByText('1 day', { exact: true })).toBeVisible();
});

test('an irrigation logged from the advice moves it once it is sent', async ({
  page,
  context,
  server,
  producer,
  openSignedIn,
}) => {
  // Every day is mild and dry.
  server.standIns.weather.setDaily({ time: [] });
  await createTestField(producer, { crop: 'potato', irrigated: true });
  await openSignedIn();
  await openFieldTab(page, 'Analysis');
  const advice = getPanel(page, 'Irrigation advice');
  await expect(advice).toContainText('Water is short. Irrigate now.');
  const advisedMm = parseFloat(await advice.getByText(/\smm · .*\sm³$/).innerText());
  await context.setOffline(true);

  await getButton(page, 'Log irrigation').click();
  await expect(getTextbox(page, 'Quantity')).toHaveValue(String(advisedMm));
  await getButton(page, 'Save').click();
  await expect(advice).toContainText('Your irrigation is not sent yet.');

  await context.setOffline(false);
  await expect(advice).toContainText('Enough water through 21 Jun');
  await expect(advice).not.toContainText('not sent yet');
});

test('a field that was never opened shows its hazard days, its past weather and its analysis offline', async ({
  page,
  context,
  server,
  producer,
  openSignedIn,
}) => {
  server.standIns.weather.setDaily({
    time: ['2026-03-15', '2026-06-16', '2026-06-17', '2026-06-18', '2026-06-19'],
    temperature_2m_max: [20, 35, 20, 20, 20],
    temperature_2m_min: [10, 10, -0.4, 10, null],
    precipitation_sum: [12.5, 0, 0, 30, 0],
  });
  await createTestField(producer);
  await openSignedIn();
  await waitForFieldPrefetch(page);
  await context.setOffline(true);

  await openFieldTab(page, 'Weather');
  await expect(getPanel(page, '7-day forecast').getByRole('listitem')).toHaveText([
    /mm$/,
    /Heat$/,
    /Frost$/,
    /Heavy rain$/,
    /Risk unknown$/,
    /mm$/,
    /mm$/,
  ]);

  await page.getByRole('radio', { name: '3 months' }).click();
  const rainChart = page.getByRole('slider', { name: /^Rain/ });
  await rainChart.click({ position: { x: 1, y: 120 } });
  await expect(rainChart).toHaveAttribute('aria-valuetext', '15 Mar 2026, Rain 12.5 mm');

  await getTab(page, 'Analysis').click();
  await expect(getPanel(page, 'Accumulated evapotranspiration')).toContainText('183 mm');
});

test('when the provider answers 429, the forecast stays with its age and a retry', async ({
  page,
  server,
  producer,
  openSignedIn,
}) => {
  const { weather } = server.standIns;
  weather.setDaily({ time: ['2026-06-20'], temperature_2m_max: [31] });
  await createTestField(producer);
  await openSignedIn();
  await waitForFieldPrefetch(page);
  await openFieldTab(page, 'Weather');
  const forecast = getPanel(page, '7-day forecast');
  await expect(forecast).toContainText('31.0°');

  weather.setFault({ kind: 'status', status: 429 });
  weather.setDaily({ time: ['2026-06-20'], temperature_2m_max: [33] });
  server.advanceClock(4 * HOUR_MS);
  await getButton(page, 'Refresh').click();
  await expect(forecast.getByRole('alert')).toContainText(/Last updated 15 Jun.* 12:0\d$/);
  await expect(forecast).toContainText('31.0°');
  await expect(getButton(page, 'Refresh')).toBeEnabled();

  weather.setFault(undefined);
  await forecast.getByRole('button', { name: 'Try again' }).click();
  await expect(forecast).toContainText('33.0°');
  await expect(forecast.getByRole('alert')).toBeHidden();
});
