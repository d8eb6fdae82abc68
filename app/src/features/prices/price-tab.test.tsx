import { fireEventAsync, screen } from '@testing-library/react-native';

import { field } from '../../../test/field-responses';
import { renderApp } from '../../../test/render-app';

async function openPriceTab(crop: string, prices: object[]) {
  await renderApp({ responses: { '/fields': [{ ...field, crop }], '/prices': prices } });
  await fireEventAsync.press(await screen.findByText(field.name));
  await fireEventAsync.press(await screen.findByText('Price'));
}

test('a crop with no published prices says so', async () => {
  await openPriceTab('wheat', []);

  expect(await screen.findByText(/^Wheat prices will appear here/)).toBeOnTheScreen();
});

test('a fallow field says that it has no price', async () => {
  await openPriceTab('fallow', []);

  expect(await screen.findByText('No price for this field')).toBeOnTheScreen();
});

test.each([
  [['2026-06-12'], 'There is no earlier price to compare with.'],
  [['2026-06-12', '2026-06-11'], 'No change'],
])('the same price on %j says "%s"', async (dates, expectedText) => {
  const prices = dates.map((date) => ({ market: 'Market A', grade: '', date, pricePerKg: 9.35 }));

  await openPriceTab('wheat', prices);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
