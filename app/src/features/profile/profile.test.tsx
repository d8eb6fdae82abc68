import { onlineManager } from '@tanstack/react-query';
import { act, fireEventAsync, screen } from '@testing-library/react-native';

import { profile, respondEmpty, respondWithProblem } from '../../../test/api-responses';
import { createMemoryDatabase } from '../../../test/memory-database';
import { renderApp } from '../../../test/render-app';
import { openDatabase } from '../../offline/open-database';

/** The signed-in owner and another one each have a draft and an unsent write. */
async function renderWithUnsentWork(responses = {}) {
  const connection = await openDatabase(createMemoryDatabase(globalThis.sqlite3));
  for (const ownerId of [profile.id, 'other-owner']) {
    await connection.execute(`insert into drafts values (?, 'activity', '{}')`, [ownerId]);
    await connection.execute(
      `insert into outbox (id, owner_id, kind, record_key, payload_json)
       values (?, ?, 'unsendable', 'record', '{}')`,
      [ownerId, ownerId],
    );
  }
  const navigation = await renderApp({
    responses,
    services: { database: { open: async () => connection } },
  });
  const listStoredOwnerIds = async () => {
    const rows = await connection.execute<{ owner_id: string }>(
      `select owner_id from drafts union select owner_id from outbox
       union select owner_id from cached_queries`,
    );
    return rows.map((row) => row.owner_id);
  };
  return { navigation, listStoredOwnerIds };
}

async function pressButton(name: string) {
  await fireEventAsync.press(await screen.findByRole('button', { name }));
}

async function confirmDeletion(respondToDeletion: () => Response) {
  const app = await renderWithUnsentWork({
    '/auth/recent': respondEmpty,
    '/me': ({ method }: RequestInit) =>
      method === 'DELETE' ? respondToDeletion() : new Response(JSON.stringify(profile)),
  });
  await act(async () => app.navigation.navigate('DeleteAccount'));
  await pressButton('Delete my account');
  await pressButton('Yes, delete my account');
  return app;
}

test('signing out warns about unsent work', async () => {
  const { navigation } = await renderWithUnsentWork();
  await act(async () => navigation.navigate('Tabs', { screen: 'Profile' }));

  await pressButton('Sign out');

  expect(await screen.findByText(/^1 record has not been sent yet/)).toBeOnTheScreen();
});

test("deleting the account removes only its owner's rows from the phone", async () => {
  const { listStoredOwnerIds } = await confirmDeletion(respondEmpty);

  await screen.findByText('Your account has been deleted.');
  expect(await listStoredOwnerIds()).toEqual(['other-owner']);
});

test('a deletion that fails on the server removes nothing from the phone', async () => {
  const { listStoredOwnerIds } = await confirmDeletion(() =>
    respondWithProblem(503, 'serviceUnavailable'),
  );

  await screen.findByText(/^The service is unavailable/);
  expect(await listStoredOwnerIds()).toContain(profile.id);
});

test('closing the reauthentication dialog keeps what was typed in the form', async () => {
  const navigation = await renderApp({
    responses: { '/auth/recent': () => respondWithProblem(403, 'recentSignInRequired') },
  });
  await act(async () => navigation.navigate('ChangePassword'));
  await fireEventAsync.changeText(await screen.findByLabelText('New password'), 'first password');
  await pressButton('Save');

  await fireEventAsync(await screen.findByText('Confirm it is you'), 'requestClose');

  await screen.findByText('For your security, sign in again first.');
  expect(screen.getByLabelText('New password')).toHaveDisplayValue('first password');
});

describe('offline', () => {
  beforeEach(() => onlineManager.setOnline(false));
  afterEach(() => act(async () => onlineManager.setOnline(true)));

  test.each([
    ['DownloadData', 'Download'],
    ['DeleteAccount', 'Delete my account'],
  ])('%s disables "%s"', async (routeName, name) => {
    const navigation = await renderApp();

    await act(async () => navigation.navigate(routeName));

    expect(await screen.findByRole('button', { name })).toBeDisabled();
  });
});
