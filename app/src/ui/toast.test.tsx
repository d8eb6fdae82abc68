import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { Snackbar } from 'react-native-paper';

import { respondEmpty } from '../../test/api-responses';
import { renderApp } from '../../test/render-app';

const message = 'Your other phones are signed out';

beforeEach(async () => {
  const navigation = await renderApp({ responses: { '/auth/logout-others': respondEmpty } });
  await act(async () => navigation.navigate('Tabs', { screen: 'Profile' }));
  await fireEventAsync.press(await screen.findByText('Sign out other phones'));
  await fireEventAsync.press(await screen.findByText('Yes, sign them out'));
  await screen.findByText(message);
});

test('a toast is announced to the screen reader', () => {
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(message);
});

test('a toast is positioned above the button that adds a field', () => {
  // 64 dp of bottom tabs, a 16 dp margin and the 56 dp button.
  const buttonTop = 136;

  const { wrapperStyle } = screen.UNSAFE_getByType(Snackbar).props;

  expect(wrapperStyle.bottom).toBeGreaterThanOrEqual(buttonTop);
});
