import { fireEventAsync, screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';

import { profile } from '../../test/api-responses';
import { renderApp } from '../../test/render-app';

test('opening a confirmation dismisses the keyboard', async () => {
  await renderApp({ responses: { '/me': { ...profile, displayName: '' } } });
  const signOutButton = await screen.findByRole('button', { name: 'Sign out' });
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  await fireEventAsync.press(signOutButton);

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});
