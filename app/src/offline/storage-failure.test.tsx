import { screen } from '@testing-library/react-native';

import { renderApp } from '../../test/render-app';

test('a database that cannot be opened is reported on screen', async () => {
  const database = { open: () => Promise.reject(new Error('database or disk is full')) };

  await renderApp({ services: { database } });

  expect(screen.getByText('Could not open your records')).toBeOnTheScreen();
});
