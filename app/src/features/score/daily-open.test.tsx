import { act, screen } from '@testing-library/react-native';

import { apiResponses } from '../../../test/api-responses';
import { bringToForeground } from '../../../test/foreground';
import { createMemoryDatabase } from '../../../test/memory-database';
import { renderApp } from '../../../test/render-app';

async function launchApp() {
  const services = {
    clock: { now: () => new Date('2026-06-15T20:00:00Z') },
    database: createMemoryDatabase(globalThis.sqlite3),
    fetch: jest.fn(
      async (url) => new Response(JSON.stringify(apiResponses[new URL(url).pathname])),
    ),
  };
  await renderApp({ services });
  await act(() => jest.advanceTimersByTimeAsync(100));
  const countReports = () =>
    services.fetch.mock.calls.filter(([url]) => url.endsWith('/score/open')).length;
  return { services, countReports };
}

test('the daily open is reported once a day, also across a restart', async () => {
  const { services, countReports } = await launchApp();

  await screen.unmountAsync();
  await renderApp({ services });
  await bringToForeground();

  expect(countReports()).toBe(1);
});

test('the first foreground after midnight in Istanbul is reported', async () => {
  const { services, countReports } = await launchApp();

  services.clock.now = () => new Date('2026-06-15T21:01:00Z');
  await bringToForeground();

  expect(countReports()).toBe(2);
});
