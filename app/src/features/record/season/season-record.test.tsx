import { REASONS } from '@farm/core/record/phenology/reasons';
import { act, fireEventAsync, screen } from '@testing-library/react-native';

import { field as baseField } from '../../../../test/field-responses';
import { createMemoryDatabase } from '../../../../test/memory-database';
import { fieldRecord, fullSubmission, sowing } from '../../../../test/record-responses';
import { renderApp } from '../../../../test/render-app';

const field = { ...baseField, id: '00000000-0000-4000-8000-00000000000a' };
const fieldPath = `/fields/${field.id}`;
const seasonParams = { fieldId: field.id, seasonStart: field.season.start };

/** No write has a response, so every write stays in the outbox. */
const responses = {
  '/fields': [field],
  [fieldPath]: field,
  [`${fieldPath}/scenes`]: [],
  [`${fieldPath}/zones`]: [],
  [`${fieldPath}/activities`]: [sowing],
  [`${fieldPath}/record`]: fieldRecord,
  '/applications/preview': fullSubmission,
};

async function openSeason(options = {}) {
  const navigation = await renderApp({ responses, ...options });
  await act(async () => navigation.navigate('SeasonRecord', seasonParams));
  return navigation;
}

test.each([
  ["the crop check's reason", REASONS.seasonTooYoung.sentence.en],
  ["a sowing's reason", REASONS.bareThenGreen.sentence.en],
  ["the season's rain", '84 mm'],
  ['what was found in a zone', 'Animal damage'],
])('the season page shows %s', async (_name, expectedText) => {
  await openSeason();

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('a season that the record leaves out offers no PDF', async () => {
  await openSeason({
    responses: { ...responses, [`${fieldPath}/record`]: { ...fieldRecord, seasons: [] } },
  });

  await screen.findByText('No record of this season');
  expect(screen.queryByText('Share PDF')).toBeNull();
});

test('a PDF that cannot be downloaded shows the error', async () => {
  await openSeason();

  await fireEventAsync.press(await screen.findByText('Share PDF'));

  expect(await screen.findByText(/connection/i)).toBeOnTheScreen();
});

describe('after a prefetch and a restart', () => {
  let services;

  beforeEach(async () => {
    services = { database: createMemoryDatabase(globalThis.sqlite3) };
    const earlierRecord = { ...fieldRecord, asOf: '2026-06-14' };
    await renderApp({
      services,
      responses: { ...responses, [`${fieldPath}/record`]: earlierRecord },
    });
    await screen.findByText(field.name);
    await act(() => jest.advanceTimersByTimeAsync(100));
    await screen.unmountAsync();
  });

  test('the season page opens without a connection', async () => {
    await openSeason({ services, responses: { '/fields': undefined } });

    expect(await screen.findByText(/As of 14 Jun 2026/)).toBeOnTheScreen();
  });

  test("the season page replaces an earlier day's record", async () => {
    await openSeason({ services });

    expect(await screen.findByText(/As of 15 Jun 2026/)).toBeOnTheScreen();
  });
});

describe('with an unsent activity', () => {
  let navigation;

  beforeEach(async () => {
    navigation = await openSeason();
    await act(async () => navigation.navigate('ActivityForm', { fieldId: field.id }));
    await fireEventAsync.press(await screen.findByLabelText('Spraying'));
    await fireEventAsync.press(screen.getByLabelText('Save'));
    await screen.findByText(/added to the PDF once they are sent/);
  });

  test('the season page lists it', () => {
    expect(screen.getByText('Spraying')).toBeOnTheScreen();
  });

  test.each([
    { fieldId: field.id, expectedCount: 1 },
    { fieldId: 'another-field', expectedCount: 0 },
  ])('the preview for $fieldId has $expectedCount warnings', async ({ fieldId, expectedCount }) => {
    const source = { kind: 'preview', input: { campaignId: null, fieldIds: [fieldId] } };

    await act(async () => navigation.navigate('Submission', { source }));

    await screen.findByText('40 · Bronze');
    expect(screen.queryAllByText(/not in the application until/)).toHaveLength(expectedCount);
  });
});
