import { expect, test } from '../support/browser/back-office-fixtures';

const HEADER_LINES = ['Günlük bülten', '', 'Tarih;Ürün;Birim;Fiyat'];
const FIRST_DAY_ROWS = [
  '2026-06-13;BUĞDAY EKMEKLİK;kg;9,35',
  '2026-06-13;TARM 92;ton;7100',
  '2026-06-13;ANANAS;adet;90',
];

test("an editor maps a market's sheet once and imports its later sheets", async ({
  server,
  openBackOffice,
}) => {
  const page = await openBackOffice('editor');
  const producer = await server.signUp();
  const getButton = (name: string) => page.getByRole('button', { name, exact: true });
  const getTab = (name: string) => page.getByRole('tab', { name, exact: true });
  const openImportPage = () => page.getByRole('link', { name: 'Import a sheet' }).click();
  const listPrices = (crop: 'wheat' | 'barley' | 'chickpea') =>
    producer.api.listPrices({ query: { crop } });

  async function chooseSheet(buttonName: string, rows: string[]) {
    const [fileChooser] = await Promise.all([
      page.waitForEvent('filechooser'),
      getButton(buttonName).click(),
    ]);
    const buffer = Buffer.from([...HEADER_LINES, ...rows].join('\r\n'));
    await fileChooser.setFiles({ name: 'bulletin.csv', mimeType: 'text/csv', buffer });
  }

  async function selectOption(label: string, option: string) {
    await page.getByRole('combobox', { name: label }).click();
    await page.getByRole('option', { name: option }).click();
  }

  await test.step('the first sheet is mapped beside its rows', async () => {
    await page.getByRole('menuitem', { name: 'Prices' }).click();
    await openImportPage();
    await page.getByLabel('Market name').fill('Konya');
    await chooseSheet('Choose file', FIRST_DAY_ROWS);
    await expect(page.getByRole('region', { name: 'First rows' })).toContainText('9,35');

    await page.getByLabel('Search names').fill('tarm');
    await expect(page.getByLabel('Crop of ANANAS')).toBeHidden();
    await selectOption('Crop of TARM 92', 'Barley');
    await page.getByLabel('Grade of TARM 92').fill('Yemlik');
  });

  await test.step('leaving asks before the mapping is lost', async () => {
    await page.getByRole('menuitem', { name: 'Campaigns' }).click();
    await getButton('Stay').click();
    await expect(page.getByLabel('Grade of TARM 92')).toHaveValue('Yemlik');
  });

  await test.step('the preview names what is skipped, and the import stores the rest', async () => {
    await getButton('Show preview').click();
    await getTab('1 To skip').click();
    await expect(page.getByText('ANANAS (row 6)')).toBeVisible();
    await getButton('Import prices (2)').click();
    await expect(page.getByRole('row', { name: '9.35 TL' })).toContainText('Konya');
    expect(await listPrices('barley')).toMatchObject([{ grade: 'Yemlik', pricePerKg: 7.1 }]);
  });

  await test.step('the same file goes straight to a preview that changes nothing', async () => {
    await openImportPage();
    await chooseSheet('Choose file: Konya', FIRST_DAY_ROWS);
    await expect(getTab('2 Already saved')).toBeVisible();
    await expect(page.getByText('This file changes no price.')).toBeVisible();
  });

  await test.step('a tonne typed as a kilo needs a decision', async () => {
    await chooseSheet('Replace file', [
      '2026-06-14;BUĞDAY EKMEKLİK;kg;9400',
      '2026-06-14;TARM 92;ton;7150',
    ]);
    const queriedRow = page.getByRole('row', { name: '9,400.00 TL' });
    await expect(queriedRow).toContainText('9.35 TL');
    await expect(getButton('Import prices (1)')).toBeDisabled();

    await queriedRow.getByRole('radio', { name: 'Skip' }).check();
    await getButton('Import prices (1)').click();
    await expect.poll(() => listPrices('barley')).toHaveLength(2);
    expect(await listPrices('wheat')).toMatchObject([{ pricePerKg: 9.35 }]);
  });

  await test.step('an ambiguous sheet is refused with its row, cause and fix', async () => {
    await openImportPage();
    await chooseSheet('Choose file: Konya', ['2026-06-15;TARM 92;ton;7.200']);
    await expect(
      page.getByText(/Row 4: “7\.200”.*decimals or thousands.*Choose the decimal mark/),
    ).toBeVisible();
    expect(await listPrices('barley')).toHaveLength(2);

    await getButton('Change mapping').click();
    await selectOption('Decimal mark', 'Comma');
    await getButton('Show preview').click();
    await expect(page.getByRole('row', { name: 'TARM 92' })).toContainText('7.20 TL');
  });

  await test.step('a new product name is pointed out and matched', async () => {
    await chooseSheet('Replace file', ['2026-06-15;TARM 92;ton;7.200', '2026-06-15;NOHUT;kg;41']);
    await expect(page.getByText('Skipped until they are matched: NOHUT')).toBeVisible();
    await getButton('Match them').click();
    await expect(page.getByLabel('Crop of NOHUT')).toHaveValue('Chickpea');
    await getButton('Show preview').click();
    await getButton('Import prices (2)').click();
    await expect.poll(() => listPrices('chickpea')).toMatchObject([{ pricePerKg: 41 }]);
  });

  await test.step('the daily routine takes three clicks', async () => {
    await openImportPage();
    await chooseSheet('Choose file: Konya', ['2026-06-15;Buğday ekmeklik;kg;9,45']);
    await getButton('Import prices (1)').click();
    await expect(page.getByRole('row', { name: '9.45 TL' })).toContainText('Konya');
  });
});
