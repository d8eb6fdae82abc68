import { buildInvitationUrl } from '@farm/core/staff/back-office-url';
import type { Page } from '@playwright/test';

import { expect, submitSignIn, test } from '../support/browser/back-office-fixtures';
import { getButton, getHeading, getPanel, getTab, getTextbox } from '../support/browser/controls';
import { NATIONAL_ID, submitTestApplication } from '../support/test-applications';
import { generateTotpCode, inviteStaff, signInStaff, STAFF_PASSWORD } from '../support/test-staff';

/** Returns the TOTP secret that the page showed. */
async function acceptInvitation(page: Page, invitationUrl: string) {
  await page.goto(invitationUrl);
  await expect(page.getByRole('img', { name: 'QR code' })).toBeVisible();
  const totpSecret = await page.getByRole('code').innerText();
  await getTextbox(page, 'Password').fill(STAFF_PASSWORD);
  await getTextbox(page, 'Authenticator code').fill(generateTotpCode(totpSecret));
  await getButton(page, 'Finish and sign in').click();
  return totpSecret;
}

async function submitDecision(page: Page, decision: string, reason: string) {
  await getButton(page, decision).click();
  const dialog = page.getByRole('dialog');
  await dialog.getByRole('textbox', { name: 'Reason' }).fill(reason);
  await dialog.getByRole('button', { name: decision }).click();
}

test('the first admin enrols, invites an officer, signs in again and reads the audit log', async ({
  server,
  staffPage,
}) => {
  const { token, member } = await inviteStaff(server, 'admin');
  const totpSecret = await acceptInvitation(staffPage, buildInvitationUrl(server.apiUrl, token));

  await staffPage.getByRole('menuitem', { name: 'Staff' }).click();
  await getButton(staffPage, 'Invite staff').click();
  await getTextbox(staffPage, 'E-mail').fill('officer@bank.example');
  await staffPage.getByRole('radio', { name: 'Credit officer' }).check();
  server.clock.set('2026-06-15T09:05:00Z');
  await getButton(staffPage, 'Create link').click();
  await acceptInvitation(staffPage, await getTextbox(staffPage, 'Invitation link').inputValue());
  await expect(staffPage.getByRole('menuitem')).toHaveText(['Applications']);

  await getButton(staffPage, 'officer@bank.example').click();
  await staffPage.getByRole('menuitem', { name: 'Logout' }).click();
  const credentials = {
    email: member.email,
    password: STAFF_PASSWORD,
    code: generateTotpCode(totpSecret, 1),
  };
  await submitSignIn(staffPage, { ...credentials, password: 'not the password' });
  await expect(staffPage.getByRole('alert')).toContainText('password or code is wrong');
  await submitSignIn(staffPage, credentials);

  await staffPage.getByRole('menuitem', { name: 'Audit log' }).click();
  const entry = staffPage.getByRole('row', { name: 'Staff invited officer@bank.example' });
  await expect(entry.getByRole('cell')).toHaveText([
    '15 Jun 2026, 12:05',
    member.email,
    'Staff invited',
    'officer@bank.example',
    /Role: Credit officer/,
  ]);
});

test('an approval in the back office shows in the app, with a notification', async ({
  page,
  producer,
  openBackOffice,
  openSignedIn,
}) => {
  await submitTestApplication(producer);
  const staffPage = await openBackOffice('creditOfficer');
  await staffPage.getByRole('cell', { name: producer.profile.displayName }).click();
  await expect(getPanel(staffPage, 'Farmer score')).toContainText('not a credit score');
  await expect(staffPage.getByRole('row', { name: 'Applying for a loan 1 20' })).toBeVisible();
  await submitDecision(staffPage, 'Approve', 'Visit your branch to sign.');
  await expect(getPanel(staffPage, 'History')).toContainText('Approved');

  await openSignedIn();
  await page.getByRole('tab', { name: 'Notifications' }).click();
  await expect(page.getByText(/approved/i).first()).toBeVisible();
  await getTab(page, 'Campaigns').click();
  await getButton(page, 'My Applications').click();
  await page.getByRole('link', { name: /Approved/ }).click();
  await expect(getHeading(page, 'Application')).toBeVisible();
  await expect(page.getByText('Visit your branch to sign.').last()).toBeVisible();
});

test('an officer whose decision comes second is told so and sees the first', async ({
  server,
  producer,
  openBackOffice,
}) => {
  const { id } = await submitTestApplication(producer);
  const otherOfficer = await signInStaff(server, 'creditOfficer');
  const staffPage = await openBackOffice('creditOfficer');
  await staffPage.getByRole('cell', { name: producer.profile.displayName }).click();
  await expect(getButton(staffPage, 'Approve')).toBeVisible();

  await otherOfficer.api.moveApplication({
    params: { id },
    body: { status: 'rejected', reason: 'The lease has ended.' },
  });
  await submitDecision(staffPage, 'Approve', '');

  await expect(getPanel(staffPage, 'Decision')).toContainText(
    'Another decision on this application was saved first',
  );
  await expect(getPanel(staffPage, 'History')).toContainText('The lease has ended.');
});

test('a failed refresh of an open application is shown', async ({ producer, openBackOffice }) => {
  await submitTestApplication(producer);
  const staffPage = await openBackOffice('creditOfficer');
  await staffPage.getByRole('cell', { name: producer.profile.displayName }).click();
  await expect(getButton(staffPage, 'Approve')).toBeVisible();

  await staffPage.route('**/staff/api/applications/*', (route) => route.abort());
  await getButton(staffPage, 'Refresh').click();

  await expect(staffPage.getByRole('alert')).toContainText('The server did not answer');
});

test('a national ID that was searched for and revealed is not kept in the browser', async ({
  server,
  producer,
  openBackOffice,
}) => {
  await submitTestApplication(producer);
  const staffPage = await openBackOffice('creditOfficer');
  const applicantCell = staffPage.getByRole('cell', { name: producer.profile.displayName });
  const searchBox = staffPage.getByRole('textbox', { name: 'national ID' });
  await searchBox.fill('nobody');
  await expect(getButton(staffPage, 'Clear filters')).toBeVisible();
  await searchBox.fill(NATIONAL_ID);
  await expect(applicantCell).toBeVisible();
  expect(staffPage.url()).not.toContain(NATIONAL_ID);
  await getButton(staffPage, 'Add filter').click();
  await expect(staffPage.getByRole('menu').getByRole('menuitem')).toHaveText('Remove all filters');
  await staffPage.keyboard.press('Escape');

  for (let visitCount = 0; visitCount < 2; visitCount++) {
    await applicantCell.click();
    await expect(getPanel(staffPage, 'Applicant')).toContainText('*********');
    await getButton(staffPage, 'Reveal').click();
    await expect(getPanel(staffPage, 'Applicant')).toContainText(NATIONAL_ID);
    await staffPage.goBack();
  }

  const storedText = await staffPage.evaluate(() => JSON.stringify([localStorage, sessionStorage]));
  expect(storedText).not.toContain(NATIONAL_ID);
  const admin = await signInStaff(server, 'admin');
  const reveals = await admin.api.listAuditEntries({ query: { action: 'nationalIdRevealed' } });
  expect(reveals.items).toHaveLength(2);
});
