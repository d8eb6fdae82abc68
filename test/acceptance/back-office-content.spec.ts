import { expect, test } from '../support/browser/back-office-fixtures';
import { waitForToast } from '../support/browser/wait-for-toast';
import { signInStaff } from '../support/test-staff';

const CAMPAIGN_INPUTS = {
  'Title in Turkish': 'Hasat kredisi',
  'Title in English': 'Harvest loan',
  'Summary in Turkish': 'Hasatta ödeyin.',
  'Summary in English': 'Pay at harvest.',
  'Terms in Turkish': 'Yalnızca tarım giderleri için.',
  'Terms in English': 'For farming costs only.',
  'Monthly rate (%)': '3,19',
  'Gold discount': '0.25',
  'Highest amount': '6,000,000',
  'First day': '2026-06-01',
  'Last day': '2026-12-31',
};

test('an editor publishes a campaign, a benefit and a price', async ({
  server,
  openBackOffice,
}) => {
  const page = await openBackOffice('editor');
  const producer = await server.signUp();
  const getInput = (label: string) => page.getByLabel(label, { exact: true });
  const clickButton = (name: string) => page.getByRole('button', { name, exact: true }).click();
  const getRow = (name: string) => page.getByRole('row', { name });
  const listCampaigns = () => producer.api.listCampaigns({ query: {} });
  const listPrices = () => producer.api.listPrices({ query: { crop: 'barley' } });

  await test.step('the preview follows the form, in both languages', async () => {
    await page.getByRole('link', { name: 'New campaign' }).click();
    for (const [label, text] of Object.entries(CAMPAIGN_INPUTS)) await getInput(label).fill(text);
    await page.getByLabel('Only in the app').check();

    const preview = page.getByRole('region', { name: 'Preview' });
    await expect(preview).toContainText(/Harvest loan.*Members' privilege.*Gold2\.94%/);
    await clickButton('Turkish');
    await expect(preview).toContainText(/%3,19.*Hasat kredisi/);
  });

  await test.step('a limit beyond the global one is refused', async () => {
    await clickButton('Save');
    await expect(page.getByText('Enter 1,000 to 5,000,000 TL.')).toBeVisible();
    await getInput('Highest amount').fill('250,000');
    await expect(page.getByText('= 250,000.00 TL')).toBeVisible();
  });

  await test.step("the schedule is in the bank's time zone", async () => {
    await getInput('Scheduled').check();
    await getInput('Publishing time').fill('2026-06-15T13:00');
    await clickButton('Save');
    await expect(getRow('Harvest loan')).toContainText('Scheduled');
    expect(await listCampaigns()).toEqual([]);

    server.clock.set('2026-06-15T10:00:00Z');
    expect(await listCampaigns()).toMatchObject([{ monthlyRatePct: 3.19, maxAmount: 250_000 }]);
  });

  await test.step("another editor's change is not overwritten", async () => {
    await getRow('Harvest loan').click();
    await expect(getInput('Published')).toBeChecked();
    await getInput('Monthly rate (%)').fill('2.99');
    const { api } = await signInStaff(server, 'editor');
    const [campaign] = (await api.listAllCampaigns({ query: {} })).items;
    await api.updateCampaign({
      params: { id: campaign.id },
      body: { ...campaign, maxTermMonths: 24 },
    });

    await Promise.all([waitForToast(page, 'another editor has changed this'), clickButton('Save')]);
    await clickButton('Refresh');
    await expect(getInput('Longest term')).toHaveValue('24');
    await clickButton('Save');
    await expect(getRow('Harvest loan')).toContainText('2.99%');
    expect(await listCampaigns()).toMatchObject([{ maxTermMonths: 24 }]);
  });

  await test.step('a benefit reaches the score', async () => {
    await page.getByRole('menuitem', { name: 'Tier benefits' }).click();
    await page.getByRole('link', { name: 'New benefit' }).click();
    await getInput('Benefit in Turkish').fill('Dosya masrafı yok');
    await getInput('Benefit in English').fill('No filing fee');
    await clickButton('Save');
    await expect(getRow('No filing fee')).toContainText('Bronze');
    expect((await producer.api.getScore()).benefits).toHaveLength(1);
  });

  await test.step('a price is entered, continued for a second day and deleted', async () => {
    await page.getByRole('menuitem', { name: 'Prices' }).click();
    await page.getByRole('link', { name: 'New price' }).click();
    await getInput('Market').fill('Konya');
    await page.getByRole('combobox', { name: 'Crop' }).click();
    await page.getByRole('option', { name: 'Barley' }).click();
    await getInput('Date').fill('2026-06-14');
    await getInput('Price per kg').fill('0,369');
    await clickButton('Save');

    await getRow('0.369 TL').getByRole('link', { name: 'Add a day' }).click();
    await expect(getInput('Market')).toHaveValue('Konya');
    await getInput('Date').fill('2026-06-15');
    await getInput('Price per kg').fill('0.372');
    await clickButton('Save');
    await expect(getRow('0.372 TL')).toBeVisible();

    await page.getByRole('cell', { name: '0.369 TL' }).click();
    await clickButton('Delete');
    await clickButton('Confirm');
    await expect.poll(listPrices).toMatchObject([{ market: 'Konya', pricePerKg: 0.372 }]);
  });
});
