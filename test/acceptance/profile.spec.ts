import { readFile } from 'node:fs/promises';

import { MINUTE_MS } from '@farm/core/calendar/durations';
import { unzipSync } from 'fflate';

import { getButton, getHeading, getTab, getTextbox } from '../support/browser/controls';
import { expect, test } from '../support/browser/fixtures';
import { runBeforeNextRequest } from '../support/browser/next-request';

const ELEVEN_MINUTES_MS = 11 * MINUTE_MS;

test.beforeEach(async ({ page, openSignedIn }) => {
  await openSignedIn();
  await getTab(page, 'Profile').click();
});

test('the chosen language reaches the server and outlasts a restart', async ({
  page,
  producer,
}) => {
  await page.getByRole('radio', { name: 'Türkçe' }).click();
  await expect(getHeading(page, 'Profil')).toBeVisible();
  await expect.poll(() => producer.api.getProfile()).toMatchObject({ language: 'tr' });

  await page.reload();

  await expect(getTab(page, 'Profil')).toBeVisible();
});

test('the profile shows an edit only when it is saved', async ({ page, producer }) => {
  await test.step('leaving the form asks before typed text is lost', async () => {
    await getButton(page, 'Edit my details').click();
    await getTextbox(page, 'Your name').fill('Producer B');
    await getButton(page, 'Back').click();
    await getButton(page, 'Keep editing').click();
    await expect(getButton(page, 'Keep editing')).toBeHidden();
    await expect(getTextbox(page, 'Your name')).toHaveValue('Producer B');

    await getButton(page, 'Back').click();
    await getButton(page, 'Discard').click();
    await expect(getHeading(page, 'Profile')).toBeVisible();
    await expect(page.getByText(producer.profile.displayName)).toBeVisible();
  });

  await test.step('a saved name, region and customer flag are shown', async () => {
    await getButton(page, 'Edit my details').click();
    await getTextbox(page, 'Your name').fill('Producer B');
    await getButton(page, 'Province or district: Choose').click();
    await page.getByPlaceholder('Search').fill('cumra');
    await getButton(page, 'Çumra, Konya').click();
    await page.getByRole('radio', { name: 'Yes' }).click();
    await getButton(page, 'Save').click();

    await expect(page.getByText('Producer B')).toBeVisible();
    await expect(page.getByText('Çumra, Konya')).toBeVisible();
    await expect(page.getByText('Bank customer', { exact: true })).toBeVisible();
  });
});

test('signing out leaves nothing of the session', async ({ page, server, producer }) => {
  await expect(page.getByText(producer.profile.displayName)).toBeVisible();

  await test.step('the server refuses its token', async () => {
    await getButton(page, 'Sign out').click();
    await Promise.all([
      page.waitForResponse('**/auth/logout'),
      getButton(page, 'Yes, sign out').click(),
    ]);
    await expect(getButton(page, 'Send code')).toBeVisible();
    await expect(producer.api.getProfile()).rejects.toMatchObject({ problem: { status: 401 } });
  });

  await test.step('the next producer on the phone does not get its cache', async () => {
    const password = 'first password';
    const { contact } = await server.signUp({ displayName: 'Producer B', password });
    await getTextbox(page, 'Phone or e-mail').fill(contact);
    await getButton(page, 'Sign in with a password').click();
    await getTextbox(page, 'Password').fill(password);
    await getButton(page, 'Sign in').click();
    await getTab(page, 'Profile').click();
    await expect(page.getByText('Producer B')).toBeVisible();
  });
});

test('a revoked token leads to the sign-in screen, which says why', async ({ page, producer }) => {
  await getButton(page, 'Edit my details').click();
  await getTextbox(page, 'Your name').fill('Producer B');
  await runBeforeNextRequest(page, '**/api/me', () => producer.api.logOut());

  await getButton(page, 'Save').click();

  await expect(getButton(page, 'Send code')).toBeVisible();
  await expect(page.getByRole('alert')).toContainText('You were signed out');
});

test('a producer whose sign-in is old secures, downloads and deletes the account', async ({
  page,
  server,
  producer,
}) => {
  await test.step('sets a password after confirming by code', async () => {
    server.advanceClock(ELEVEN_MINUTES_MS);
    await page.getByRole('link', { name: 'Set a password' }).click();
    await getTextbox(page, 'New password').fill('first password');
    await getButton(page, 'Save').click();
    await getButton(page, 'Send code').click();
    await expect(getTextbox(page, 'Code')).toBeVisible();
    await getTextbox(page, 'Code').fill(server.readCode(producer.contact));
    await getButton(page, 'Confirm').click();
    await expect(page.getByRole('link', { name: 'Change my password' })).toBeVisible();
  });

  await test.step('changes the contact after confirming by password', async () => {
    server.advanceClock(ELEVEN_MINUTES_MS);
    await page.getByRole('link', { name: 'Phone' }).click();
    await getTextbox(page, 'New phone or e-mail').fill('new@example.org');
    await getButton(page, 'Continue').click();
    await getTextbox(page, 'Password').fill('wrong password');
    await getButton(page, 'Confirm').click();
    await expect(page.getByText('That password is wrong')).toBeVisible();
    await getTextbox(page, 'Password').fill('first password');
    await getButton(page, 'Confirm').click();
    await expect(getTextbox(page, 'Code')).toBeVisible();
    await getTextbox(page, 'Code').fill(server.readCode('new@example.org'));
    await getButton(page, 'Save').click();
    await expect(page.getByRole('link', { name: 'new@example.org' })).toBeVisible();
  });

  await test.step('downloads the data', async () => {
    await page.getByRole('link', { name: 'Download my data' }).click();
    const download = page.waitForEvent('download');
    await getButton(page, 'Download').click();
    const archive = unzipSync(await readFile(await (await download).path()));
    expect(Buffer.from(archive['profile.csv']).toString()).toContain('new@example.org');
    await getButton(page, 'Back').click();
  });

  await test.step('deletes the account', async () => {
    await page.getByRole('link', { name: 'Delete my account' }).click();
    await expect(page.getByText('A loan that you have signed stays with the bank')).toBeVisible();
    await getButton(page, 'Delete my account').click();
    await getButton(page, 'Yes, delete my account').click();
    await expect(page.getByText('Your account has been deleted.')).toBeVisible();
    await expect(producer.api.getProfile()).rejects.toMatchObject({ problem: { status: 401 } });
  });
});
