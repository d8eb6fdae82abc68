import { fireEventAsync, screen } from '@testing-library/react-native';

import { buildScene, field } from '../../../test/field-responses';
import { renderApp } from '../../../test/render-app';

describe('the field list', () => {
  const bareScene = { ...buildScene('2026-04-20', 0.1), isBareGroundExpected: true };

  test.each([
    ['Imagery pending (usually within 5 days)', {}],
    ['Reading satellite images', { isReadingImagery: true }],
    ['Too small to judge well', { isTooSmallToJudge: true }],
    ['Bare ground is expected', { latestScene: bareScene }],
    ['2 red zones', { redZoneCount: 2 }],
  ])('says "%s" on a card', async (expectedText, overrides) => {
    await renderApp({ responses: { '/fields': [{ ...field, ...overrides }] } });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test('mounts only the first cards of 500 fields', async () => {
    const fields = Array.from({ length: 500 }, (_item, index) => ({ ...field, id: `${index}` }));

    await renderApp({ responses: { '/fields': fields } });

    expect((await screen.findAllByText(field.name)).length).toBeLessThanOrEqual(20);
  });
});

test("Today's list shows a field with two new zones once", async () => {
  const openZones = ['zone-1', 'zone-2'].map((id) => ({ id, firstSeen: '2026-06-14' }));
  await renderApp({ responses: { '/fields': [{ ...field, openZones }] } });

  await fireEventAsync.press(await screen.findByText('2 new red zones'));

  expect(await screen.findByRole('heading', { name: 'New red zone' })).toBeOnTheScreen();
  expect(screen.getAllByText(field.name)).toHaveLength(1);
});

describe('Field Detail', () => {
  beforeEach(async () => {
    const scenes = [
      buildScene('2026-06-14', 0.7),
      buildScene('2026-05-20', 0.4),
      buildScene('2026-04-20', 0.2),
      buildScene('2026-01-10', 0.1),
    ];
    await renderApp({
      responses: {
        '/fields': [field],
        [`/fields/${field.id}/scenes`]: scenes,
        [`/fields/${field.id}/zones`]: [],
      },
    });
    await fireEventAsync.press(await screen.findByText(field.name));
  });

  test("summarizes the season's curve for a screen reader", async () => {
    expect(await screen.findByRole('adjustable')).toHaveAccessibleName(
      'Health index: lowest 0.20 on 20 Apr 2026, highest 0.70 on 14 Jun 2026.',
    );
  });

  test('extends the curve to 12 months', async () => {
    await fireEventAsync.press(await screen.findByText('12 months'));

    expect(screen.getByRole('adjustable')).toHaveAccessibleName(/lowest 0.10 on 10 Jan 2026/);
  });

  test("reads the curve's previous value on a screen reader's swipe", async () => {
    const chart = await screen.findByRole('adjustable');

    await fireEventAsync(chart, 'accessibilityAction', {
      nativeEvent: { actionName: 'decrement' },
    });

    expect(chart).toHaveAccessibilityValue({ text: '20 May 2026, Health index 0.40' });
  });

  test('says that bare ground is expected on a date just after sowing', async () => {
    await fireEventAsync.press(await screen.findByRole('radio', { name: '20 Apr 2026, 0.20' }));

    expect(screen.getByText('Bare ground is expected')).toBeOnTheScreen();
  });

  test('reports an image that failed to load', async () => {
    expect(await screen.findByText('The image could not be loaded.')).toBeOnTheScreen();
  });
});
