import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { ScreenStackItem } from 'react-native-screens';

import { profile } from '../../test/api-responses';
import { renderApp } from '../../test/render-app';

const contact = 'producer@example.org';

// Route name, a text that the loaded screen shows, and the route's params.
const signedOutScreens = [
  ['SignIn', 'Send code', undefined],
  ['PasswordSignIn', 'I forgot my password', { contact }],
  ['VerifyCode', 'New password', { contact, isPasswordReset: true }],
];

const signedInScreens = [
  ['Tabs', 'Producer A', { screen: 'Profile' }],
  ['EditProfile', 'Konya', { displayName: 'Producer A', region: 'Konya', isBankCustomer: false }],
  ['ChangeContact', 'New phone or e-mail', { currentContact: '+905550000001' }],
  ['VerifyContact', 'new@example.org', { contact: 'new@example.org' }],
  ['ChangePassword', 'New password', undefined],
  ['DownloadData', 'All your photos', undefined],
  ['DeleteAccount', 'What is deleted', undefined],
  ['FieldEditor', 'Find place', undefined],
  ['BoundaryImport', 'Choose file', undefined],
  ['MyApplications', 'No applications yet', undefined],
  ['UnsentWork', 'Nothing is waiting', undefined],
  ['NewSeason', 'What was sown next?', { fieldId: 'field-a' }],
];

describe.each([
  { isSignedIn: false, screens: signedOutScreens },
  { isSignedIn: true, screens: signedInScreens },
])('signed in: $isSignedIn', ({ isSignedIn, screens }) => {
  test.each(screens)('%s shows "%s"', async (name, expectedText, params) => {
    const navigation = await renderApp({ isSignedIn });

    await act(async () => navigation.navigate(name, params));

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});

test('an account with no name is asked for one', async () => {
  await renderApp({ responses: { '/me': { ...profile, displayName: '' } } });

  expect(await screen.findByText('What should we call you?')).toBeOnTheScreen();
});

test('the back gesture starts only at the edge of the screen', async () => {
  await renderApp();

  expect(screen.UNSAFE_getByType(ScreenStackItem).props.fullScreenSwipeEnabled).toBe(false);
});

test('a screen that throws is replaced by an error message', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const navigation = await renderApp({ responses: { '/me': { ...profile, phone: 5 } } });

  await act(async () => navigation.navigate('Tabs', { screen: 'Profile' }));

  expect(await screen.findByText('Something went wrong. Try again.')).toBeOnTheScreen();
  consoleError.mockRestore();
});

test('a screen whose query failed loads on retry', async () => {
  const responses: Record<string, unknown> = { '/me': undefined };
  const navigation = await renderApp({ responses });
  await act(async () => navigation.navigate('Tabs', { screen: 'Profile' }));
  const retryButton = await screen.findByRole('button', { name: 'Try again' });

  responses['/me'] = profile;
  await fireEventAsync.press(retryButton);

  expect(await screen.findByText('Producer A')).toBeOnTheScreen();
});
