import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { createFakePush } from '../../../test/fake-push';
import { field } from '../../../test/field-responses';
import { renderApp } from '../../../test/render-app';

const fieldId = '00000000-0000-4000-8000-00000000000a';
const zoneId = '00000000-0000-4000-8000-00000000000b';
const zoneTarget = { type: 'zone', fieldId, zoneId };
const zoneNotification = {
  id: '00000000-0000-4000-8000-00000000000c',
  kind: 'zone',
  title: 'New red zone',
  body: 'Lower field',
  at: '2026-06-15T08:00:00Z',
  read: false,
  target: zoneTarget,
  alert: null,
};
const climateOn = { climate: true, zone: false, campaign: false, application: false };

async function renderSettings(push: ReturnType<typeof createFakePush>, responses = {}) {
  const navigation = await renderApp({ services: { push }, responses });
  await act(async () =>
    navigation.navigate('Tabs', { screen: 'Notifications', params: { tab: 'settings' } }),
  );
}

test('a refused permission leaves the toggle off and points to Settings', async () => {
  await renderSettings(createFakePush({ grantsPermission: false }));

  await fireEventAsync.press(await screen.findByText('Climate alerts'));

  expect(await screen.findByText('Open Settings')).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: /Climate alerts/ })).not.toBeChecked();
});

describe('with a toggle that is already on', () => {
  const responses = { '/notifications/toggles': climateOn };

  test('a phone without permission offers the prompt and does not show it', async () => {
    const push = createFakePush();

    await renderSettings(push, responses);

    expect(await screen.findByText('Allow notifications')).toBeOnTheScreen();
    expect(push.requestPermission).not.toHaveBeenCalled();
  });

  test('a failure to get the token is shown', async () => {
    const push = createFakePush();
    push.hasPermission.mockResolvedValue(true);
    push.fetchToken.mockRejectedValue(new Error('Fetching the token failed'));

    await renderSettings(push, responses);

    expect(await screen.findByText(/could not be set up/)).toBeOnTheScreen();
  });
});

test.each([
  ['a push arrives', async (push) => push.emitArrival()],
  ['a minute passes', () => jest.advanceTimersByTimeAsync(60_000)],
])('the inbox refreshes when %s', async (_description, triggerRefresh) => {
  const push = createFakePush();
  const responses = {};
  const navigation = await renderApp({ services: { push }, responses });
  await act(async () => navigation.navigate('Tabs', { screen: 'Notifications' }));
  await screen.findByText('No notifications yet');
  await act(() => jest.advanceTimersByTimeAsync(1000));
  responses['/notifications'] = [zoneNotification];
  responses['/notifications/unread'] = { unreadCount: 1 };

  await act(() => triggerRefresh(push));
  await act(() => jest.advanceTimersByTimeAsync(1000));

  expect(screen.getByText('New red zone')).toBeOnTheScreen();
});

test('a new notification refetches the applications while their screen is closed', async () => {
  const listApplications = jest.fn(() => new Response('[]'));
  const responses = { '/applications': listApplications };
  await renderApp({ responses });
  await act(() => jest.advanceTimersByTimeAsync(1000));
  listApplications.mockClear();
  responses['/notifications/unread'] = { unreadCount: 1 };

  await act(() => jest.advanceTimersByTimeAsync(61_000));

  expect(listApplications).toHaveBeenCalledTimes(1);
});

test.each([
  [zoneTarget, { name: 'ZoneDetail', params: { fieldId, zoneId } }],
  [
    { type: 'weather', fieldId },
    { name: 'FieldDetail', params: { fieldId, tab: 'weather' } },
  ],
  [{ type: 'unknown' }, { name: 'Notifications' }],
])('a launch by a push with the target %j opens its screen', async (target, expectedRoute) => {
  const push = createFakePush();
  push.watchTaps.mockImplementationOnce((onTap) => onTap({ target }));

  const navigation = await renderApp({ services: { push } });

  await waitFor(() => expect(navigation.getCurrentRoute()).toMatchObject(expectedRoute));
});

test('a tapped push says so when its zone is gone', async () => {
  const push = createFakePush();
  const responses = {
    [`/fields/${fieldId}`]: { ...field, id: fieldId },
    [`/fields/${fieldId}/scenes`]: [],
    [`/fields/${fieldId}/zones`]: [],
  };
  await renderApp({ services: { push }, responses });

  await act(async () => push.emitTap({ target: zoneTarget }));

  await waitFor(() => expect(screen.getByText('This zone is no longer here')).toBeOnTheScreen());
});
