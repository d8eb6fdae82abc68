import { fireEventAsync, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { createStaticWeatherSource } from '../../../../dev/app/static-weather/static-weather-source';
import { field } from '../../../test/field-responses';
import { renderApp } from '../../../test/render-app';

beforeEach(async () => {
  await renderApp({
    responses: { '/fields': [field] },
    services: { createWeatherSource: createStaticWeatherSource },
  });
  await fireEventAsync.press(await screen.findByText(field.name));
  await fireEventAsync.press(await screen.findByText('Weather'));
});

test('the rain total counts only the days that have data', async () => {
  expect(await screen.findByText('8 mm in 4 days')).toBeOnTheScreen();
  expect(screen.getByText(/^26 days have no data/)).toBeOnTheScreen();
});

test.each([
  [/^First day/, '2026-06-15', /^The first day is after the last day/],
  [/^Last day/, '2026-06-16', /^The last day is in the future/],
  [/^First day/, '2025-06-14', /^This goes back more than a year/],
])('%s set to %s says %s', async (label, date, expectedMessage) => {
  await fireEventAsync.press(await screen.findByText('Pick dates'));

  await fireEventAsync(screen.getByLabelText(label), 'change', date);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test("the credit opens the provider's page", async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);

  await fireEventAsync.press(await screen.findByText(/Open-Meteo/));

  expect(openUrl).toHaveBeenCalledWith('https://weather.example.org/');
});
