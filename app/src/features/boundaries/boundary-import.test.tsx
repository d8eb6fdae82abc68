import { randomUUID } from 'node:crypto';

import { createPolygon } from '@farm/core/geometry/polygon';
import { onlineManager } from '@tanstack/react-query';
import { act, fireEventAsync, screen } from '@testing-library/react-native';

import { renderApp } from '../../../test/render-app';

function createParcels(length: number, areaHa: number) {
  return Array.from({ length }, (_value, index) => {
    const west = 30 + index / 100;
    const polygon = createPolygon([
      [
        [west, 39],
        [west + 0.01, 39],
        [west, 39.01],
      ],
    ]);
    return { name: `412/${index + 1}`, areaHa, polygon };
  });
}

async function chooseFiles(
  boundariesResponse: unknown,
  { fileNames = ['parsel.json'], earlierScreens = [] } = {},
) {
  const files = fileNames.map((name) => ({ name, bytes: new Uint8Array(1) }));
  const navigation = await renderApp({
    responses: {
      '/fields/batch': () => new Response('[]', { status: 201 }),
      '/boundaries': boundariesResponse,
    },
    services: {
      files: { pickFiles: () => Promise.resolve({ status: 'picked', files }) },
      ids: { createId: randomUUID },
    },
  });
  for (const [name, params] of [...earlierScreens, ['BoundaryImport']]) {
    await act(async () => navigation.navigate(name, params));
  }
  await fireEventAsync.press(await screen.findByRole('button', { name: 'Choose file' }));
}

test.each([
  [502, 1, 'You can hold at most 500 fields. Select 2 fewer.'],
  [21, 1000, 'Your fields can total at most 20,000 ha. Select 1,000.00 ha less.'],
])('%i parcels of %i ha are blocked before saving', async (length, areaHa, expectedText) => {
  await chooseFiles(createParcels(length, areaHa));

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
});

test('the parcels of several files are listed together', async () => {
  const parcels = createParcels(2, 1);

  await chooseFiles(() => new Response(JSON.stringify([parcels.pop()])), {
    fileNames: ['a.json', 'b.kml'],
  });

  expect(await screen.findByText('2 of 2 selected')).toBeOnTheScreen();
});

test('a failed upload is retried without choosing the file again', async () => {
  const sendResponse = jest
    .fn(() => new Response(JSON.stringify(createParcels(1, 1))))
    .mockRejectedValueOnce(new Error('Network request failed'));
  await chooseFiles(sendResponse);

  await fireEventAsync.press(await screen.findByRole('button', { name: 'Try again' }));

  expect(await screen.findByText('1 of 1 selected')).toBeOnTheScreen();
});

test('an import that was started from the loan form returns to it', async () => {
  const earlierScreens = [['LoanApplication', { campaignId: null }], ['FieldEditor']];
  await chooseFiles(createParcels(1, 1), { earlierScreens });

  await fireEventAsync.press(await screen.findByLabelText('Continue'));
  await fireEventAsync.press(screen.getByLabelText('Crop: Choose'));
  await fireEventAsync.press(screen.getByText('Wheat'));
  await fireEventAsync.press(screen.getByLabelText('Save 1 field'));

  expect(await screen.findByRole('heading', { name: 'Loan Application' })).toBeOnTheScreen();
});

describe('offline', () => {
  afterEach(() => act(async () => onlineManager.setOnline(true)));

  test('a file cannot be chosen', async () => {
    const navigation = await renderApp();
    await act(async () => navigation.navigate('BoundaryImport'));
    await act(async () => onlineManager.setOnline(false));

    expect(screen.getByRole('button', { name: 'Choose file' })).toBeDisabled();
  });
});
