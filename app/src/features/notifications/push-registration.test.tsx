import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { profile, respondEmpty } from '../../../test/api-responses';
import { createFakePush } from '../../../test/fake-push';
import { renderApp } from '../../../test/render-app';

let push: ReturnType<typeof createFakePush>;
let responses: Record<string, unknown>;
let registrations: { authorization: string | null; token: string }[];

beforeEach(async () => {
  registrations = [];
  responses = {
    '/auth/login': { token: 'second-session', profile },
    '/notifications/push-token': ({ headers, body }) => {
      const authorization = new Headers(headers).get('authorization');
      registrations.push({ authorization, token: JSON.parse(body).token });
      return respondEmpty();
    },
  };
  push = createFakePush();
  push.hasPermission.mockResolvedValue(true);
  await renderApp({ services: { push }, responses });
  await waitFor(() => expect(registrations).toHaveLength(1));
});

async function revokeSession() {
  responses['/notifications/unread'] = () => new Response(null, { status: 401 });
  await act(async () => push.emitArrival());
  await screen.findByText('Send code');
  responses['/notifications/unread'] = { unreadCount: 0 };
}

async function signInWithPassword() {
  await fireEventAsync.changeText(screen.getByLabelText('Phone or e-mail'), profile.phone);
  await fireEventAsync.press(screen.getByText('Sign in with a password'));
  await fireEventAsync.changeText(await screen.findByLabelText('Password'), 'test-password');
  await fireEventAsync(screen.getByLabelText('Password'), 'submitEditing');
}

test('the token is sent at launch although every toggle is off', () => {
  expect(registrations).toEqual([
    { authorization: 'Bearer token', token: 'ExponentPushToken[first]' },
  ]);
});

test('a changed token is sent', async () => {
  push.fetchToken.mockResolvedValue('ExponentPushToken[second]');

  await act(async () => push.emitTokenChange());

  await waitFor(() => expect(registrations[1]?.token).toBe('ExponentPushToken[second]'));
});

test('the token is sent again with the session of a second sign-in', async () => {
  await revokeSession();

  await signInWithPassword();

  await waitFor(() => expect(registrations[1]?.authorization).toBe('Bearer second-session'));
});
