import { onlineManager } from '@tanstack/react-query';
import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { respondEmpty, respondWithProblem } from '../../../test/api-responses';
import { createMemorySecrets } from '../../../test/memory-secrets';
import { renderApp } from '../../../test/render-app';

test('an offline sign-out is sent when the connection returns', async () => {
  const responses: Record<string, unknown> = {};
  const navigation = await renderApp({ responses });
  await act(async () => navigation.navigate('Tabs', { screen: 'Profile' }));
  await act(async () => onlineManager.setOnline(false));
  await fireEventAsync.press(await screen.findByText('Sign out'));
  await fireEventAsync.press(await screen.findByText('Yes, sign out'));
  await screen.findByText('Send code');
  const logOut = jest.fn(respondEmpty);
  responses['/auth/logout'] = logOut;

  await act(async () => onlineManager.setOnline(true));

  const expectedRequest = { headers: { authorization: 'Bearer token' } };
  await waitFor(() => expect(logOut.mock.calls).toMatchObject([[expectedRequest]]));
});

test.each([
  [204, respondEmpty],
  [401, () => respondWithProblem(401, 'unauthenticated')],
])('a stored sign-out is sent at launch, and deleted after a %i', async (_status, respond) => {
  const secrets = createMemorySecrets({ signedOutTokens: '["token"]' });

  await renderApp({ services: { secrets }, responses: { '/auth/logout': respond } });

  await waitFor(async () => expect(await secrets.read('signedOutTokens')).toBe('[]'));
});
