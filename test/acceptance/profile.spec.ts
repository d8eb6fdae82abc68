import { getButton, getHeading, getTab, getTextbox } from '../support/browser/controls';
import { expect, test } from '../support/browser/fixtures';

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

test('a saved name shows on the profile', async ({ page }) => {
  await getButton(page, 'Change name').click();
  await getTextbox(page, 'Your name').fill('Producer B');
  await getButton(page, 'Save').click();

  await expect(page.getByText('Producer B')).toBeVisible();
});

test('leaving a form asks before typed text is lost', async ({ page }) => {
  await getButton(page, 'Change name').click();
  await getTextbox(page, 'Your name').fill('Producer B');

  await getButton(page, 'Back').click();
  await getButton(page, 'Keep editing').click();
  await expect(getTextbox(page, 'Your name')).toHaveValue('Producer B');

  await getButton(page, 'Back').click();
  await getButton(page, 'Discard').click();
  await expect(getHeading(page, 'Profile')).toBeVisible();
});

test('signing out ends the session on the server', async ({ page, producer }) => {
  await getButton(page, 'Sign out').click();
  await getButton(page, 'Yes, sign out').click();

  await expect(getButton(page, 'Send code')).toBeVisible();
  await expect(producer.api.getProfile()).rejects.toMatchObject({ problem: { status: 401 } });
});

test("the next producer on the phone does not get the last one's cache", async ({
  page,
  server,
  producer,
}) => {
  const { contact } = await server.signUp({
    displayName: 'Producer B',
    password: 'first password',
  });
  await expect(page.getByText(producer.profile.displayName)).toBeVisible();
  await getButton(page, 'Sign out').click();
  await getButton(page, 'Yes, sign out').click();

  await getTextbox(page, 'Phone or e-mail').fill(contact);
  await getButton(page, 'Sign in with a password').click();
  await getTextbox(page, 'Password').fill('first password');
  await getButton(page, 'Sign in').click();
  await getTab(page, 'Profile').click();

  await expect(page.getByText('Producer B')).toBeVisible();
});

test('a revoked token leads to the sign-in screen, which says why', async ({ page, producer }) => {
  await getButton(page, 'Change name').click();
  await getTextbox(page, 'Your name').fill('Producer B');
  await producer.api.logOut();

  await getButton(page, 'Save').click();

  await expect(getButton(page, 'Send code')).toBeVisible();
  await expect(page.getByRole('alert')).toContainText('You were signed out');
});
