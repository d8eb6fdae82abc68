import { onlineManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';

import { field } from '../../test/field-responses';
import { createMemoryDatabase } from '../../test/memory-database';
import { renderApp } from '../../test/render-app';

function fetchUntilAborted(_url: string, { signal }: RequestInit) {
  return new Promise<Response>((_resolve, reject) => signal.addEventListener('abort', reject));
}

test('a request that times out after 10 s leaves the stored data with a retry', async () => {
  const database = createMemoryDatabase(globalThis.sqlite3);
  await renderApp({ responses: { '/fields': [field] }, services: { database } });
  await act(() => jest.advanceTimersByTimeAsync(60_000));
  await screen.unmountAsync();

  await renderApp({ services: { database, fetch: fetchUntilAborted } });
  await act(() => jest.advanceTimersByTimeAsync(10_100));

  expect(screen.getByText(field.name)).toBeOnTheScreen();
  expect(screen.getByText(/^Could not refresh\. Last updated /)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Try again' })).toBeEnabled();
});

describe('offline', () => {
  beforeEach(async () => {
    await renderApp({ responses: { '/fields': [field] } });
    await screen.findByText(field.name);
    await act(async () => onlineManager.setOnline(false));
  });
  afterEach(() => act(async () => onlineManager.setOnline(true)));

  test('one banner gives both the reason and the age of the data', () => {
    expect(screen.getByText(/You are offline|Last updated/)).toHaveTextContent(
      /^You are offline\. Last updated /,
    );
  });

  test("the time of the last update follows the app's clock", () => {
    expect(screen.getByText(/Last updated 15 Jun/)).toBeOnTheScreen();
  });
});
