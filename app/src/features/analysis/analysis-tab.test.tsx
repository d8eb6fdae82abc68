import { fireEventAsync, screen } from '@testing-library/react-native';

import { snapshot } from '../../../test/analysis-responses';
import { field } from '../../../test/field-responses';
import { renderApp } from '../../../test/render-app';
import { respondSlowlyOnce } from '../../../test/slow-response';

function buildOutlook(reason: string) {
  const irrigation = { status: 'none', reason };
  const fields = [{ fieldId: field.id, forecastIndex: null, irrigation }];
  return { date: '2026-06-15', forecasts: [], fields };
}

async function openAnalysis(overrides: object, responses: object = {}) {
  await renderApp({
    responses: {
      '/fields': [field],
      [`/fields/${field.id}/analysis`]: { ...snapshot, ...overrides },
      ...responses,
    },
  });
  await fireEventAsync.press(await screen.findByText(field.name));
  await fireEventAsync.press(await screen.findByText('Analysis'));
}

test('both soil cards say "Not available" when the provider has no value', async () => {
  await openAnalysis({ soilTexture: null, soilPh: null });

  expect(await screen.findAllByText('Not available')).toHaveLength(2);
});

test('a failed soil request is not shown as "Not available"', async () => {
  await openAnalysis({ soilTexture: null, soilPh: null, isSoilPending: true });

  expect(await screen.findByText('The soil service is not answering.')).toBeOnTheScreen();
  expect(screen.queryByText('Not available')).toBeNull();
});

test('a total that covers no day is not shown as zero', async () => {
  const unknown = { total: null, coveredDayCount: 0, curve: [null, null] };
  const precipMm = { thisYear: unknown, lastYear: unknown };

  await openAnalysis({ accumulations: { ...snapshot.accumulations, precipMm } });

  expect(await screen.findByText('No data')).toBeOnTheScreen();
  expect(screen.getByText('Covers 0 of 61 days')).toBeOnTheScreen();
});

test('a total of zero in both years has a note instead of an empty chart', async () => {
  const zero = { total: 0, coveredDayCount: 61, curve: [0, 0] };
  const frostDays = { thisYear: zero, lastYear: zero };
  await openAnalysis({ accumulations: { ...snapshot.accumulations, frostDays } });

  expect(await screen.findByText('None in the same period last year either')).toBeOnTheScreen();
});

test('an irrigated field with no advice gives the reason', async () => {
  await openAnalysis(
    {},
    {
      '/fields': [{ ...field, irrigated: true }],
      '/outlook': buildOutlook('rice'),
    },
  );

  expect(await screen.findByText(/^There is no advice for rice/)).toBeOnTheScreen();
});

test('advice that was in flight when its field changed is fetched again', async () => {
  const irrigatedField = { ...field, irrigated: true };
  const responses = { '/fields': [irrigatedField], '/outlook': buildOutlook('rice') };
  await renderApp({ responses });
  await fireEventAsync.press(await screen.findByText(field.name));
  await fireEventAsync.press(await screen.findByText('Analysis'));
  await screen.findByText(/^There is no advice for rice/);
  Object.assign(responses, {
    '/fields': [{ ...irrigatedField, revision: 2 }],
    '/outlook': respondSlowlyOnce(buildOutlook('rice'), buildOutlook('betweenSeasons')),
  });

  await fireEventAsync.press(screen.getByLabelText('Refresh'));

  expect(await screen.findByText(/^No crop is growing now/)).toBeOnTheScreen();
});
