import { MINUTE_MS } from '@farm/core/calendar/durations';
import type { Page } from '@playwright/test';

import { getButton, getHeading, getTab, getTextbox } from '../support/browser/controls';
import { expect, test } from '../support/browser/fixtures';

const EMAIL = 'producer@example.org';
const PASSWORD = 'first password';
const CODE_LIFETIME_MS = 5 * MINUTE_MS;

async function requestCode(page: Page, contact: string) {
  await getTextbox(page, 'Phone or e-mail').fill(contact);
  await getButton(page, 'Send code').click();
  await expect(getHeading(page, 'Enter the code')).toBeVisible();
}

async function submitCode(page: Page, code: string) {
  await getTextbox(page, 'Code').fill(code);
  await getButton(page, 'Sign in').click();
}

test.beforeEach(({ page, appUrl }) => page.goto(appUrl));

test('a new producer signs up by phone, gives a name and stays signed in', async ({
  page,
  server,
}) => {
  await requestCode(page, '0555 000 11 22');
  await submitCode(page, server.readCode('+905550001122'));
  await getTextbox(page, 'Your name').fill('Producer A');
  await getButton(page, 'Continue').click();
  await expect(getTab(page, 'Profile')).toBeVisible();

  await page.reload();
  await getTab(page, 'Profile').click();

  await expect(page.getByText('Producer A')).toBeVisible();
  await expect(page.getByText('+90 555 000 11 22')).toBeVisible();
});

test('a code request that cannot be sent says why', async ({ page, context, server }) => {
  await test.step('an error that is off screen is scrolled into view', async () => {
    await page.setViewportSize({ width: 360, height: 380 });
    await getButton(page, 'Send code').click();
    await expect(page.getByRole('alert')).toBeInViewport();
  });

  await test.step('an invalid contact is refused before any code is sent', async () => {
    await getTextbox(page, 'Phone or e-mail').fill('0555');
    await getButton(page, 'Send code').click();
    await expect(page.getByRole('alert')).toContainText('Enter a mobile number');
    expect(server.messages).toEqual([]);
  });

  await test.step('a banner blocks sign-in for as long as the phone is offline', async () => {
    await getTextbox(page, 'Phone or e-mail').fill(EMAIL);
    await context.setOffline(true);
    await expect(page.getByRole('alert')).toHaveText([/You are offline/]);
    await expect(getButton(page, 'Send code')).toBeDisabled();
    await context.setOffline(false);
    await expect(getButton(page, 'Send code')).toBeEnabled();
  });

  await test.step('an unreachable server gets a retry with the typed contact', async () => {
    await page.route('**/api/auth/otp', (route) => route.abort(), { times: 1 });
    await getButton(page, 'Send code').click();
    await expect(page.getByRole('alert')).toContainText('Could not reach the server');
    await getButton(page, 'Try again').click();
    await expect(page.getByText(EMAIL)).toBeVisible();
    expect(server.messages).toMatchObject([{ to: EMAIL }]);
  });
});

test('a refused code does not end the sign-in', async ({ page, server }) => {
  await requestCode(page, EMAIL);

  await test.step('an expired code can be replaced by a new one', async () => {
    server.advanceClock(CODE_LIFETIME_MS);
    await submitCode(page, server.readCode(EMAIL));
    await expect(page.getByRole('alert')).toContainText('That code has expired');
    await getButton(page, 'Send a new code').click();
    await expect(page.getByText('A new code is on its way')).toBeVisible();
  });

  await test.step('a wrong code can be corrected', async () => {
    const code = server.readCode(EMAIL);
    await submitCode(page, code === '000000' ? '000001' : '000000');
    await expect(page.getByRole('alert').filter({ hasText: 'That code is wrong' })).toBeVisible();
    await submitCode(page, code);
    await expect(getHeading(page, 'Welcome')).toBeVisible();
  });
});

test('a password can be set together with the code', async ({ page, server }) => {
  await requestCode(page, EMAIL);
  await getButton(page, 'Set a password (optional)').click();
  await getTextbox(page, 'New password').fill(PASSWORD);
  await submitCode(page, server.readCode(EMAIL));
  await expect(getHeading(page, 'Welcome')).toBeVisible();

  const { profile } = await server
    .createClient()
    .logIn({ body: { contact: EMAIL, password: PASSWORD } });

  expect(profile.email).toBe(EMAIL);
});

test('a wrong password can be corrected', async ({ page, server }) => {
  await server.signUp({ contact: EMAIL, password: PASSWORD });
  await getTextbox(page, 'Phone or e-mail').fill(EMAIL);
  await getButton(page, 'Sign in with a password').click();

  await getTextbox(page, 'Password').fill('wrong password');
  await getButton(page, 'Sign in').click();
  await expect(page.getByRole('alert')).toContainText('password is wrong');
  await getTextbox(page, 'Password').fill(PASSWORD);
  await getButton(page, 'Sign in').click();

  await expect(getTab(page, 'Profile')).toBeVisible();
});

test('a forgotten password is reset with a code', async ({ page, server }) => {
  await server.signUp({ contact: EMAIL, password: PASSWORD });
  await getTextbox(page, 'Phone or e-mail').fill(EMAIL);
  await getButton(page, 'Sign in with a password').click();
  await getButton(page, 'I forgot my password').click();
  await getTextbox(page, 'New password').fill('second password');
  await submitCode(page, server.readCode(EMAIL));
  await expect(getTab(page, 'Profile')).toBeVisible();

  const { profile } = await server
    .createClient()
    .logIn({ body: { contact: EMAIL, password: 'second password' } });

  expect(profile.email).toBe(EMAIL);
});
