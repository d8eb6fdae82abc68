import { act, fireEventAsync, screen } from '@testing-library/react-native';

import { field as baseField } from '../../../test/field-responses';
import { createMemoryDatabase } from '../../../test/memory-database';
import { renderApp } from '../../../test/render-app';

const field = { ...baseField, id: '00000000-0000-4000-8000-00000000000a' };
const responses = { '/fields': [field], [`/fields/${field.id}/activities`]: [] };
const JPEG_BASE64 = '/9j/';

let services;
let resolvePhoto: (jpegBase64: string) => void;

/** Pending until `finishPhoto`, like a photo that the phone is still resizing. */
const waitForPhoto = () => new Promise((resolve) => (resolvePhoto = resolve));

async function finishPhoto() {
  await act(async () => resolvePhoto(JPEG_BASE64));
  await screen.findByLabelText('Photo of the activity');
}

async function restartApp(recoverPhoto: () => Promise<unknown>) {
  await screen.unmountAsync();
  await renderApp({ responses, services: { ...services, photos: { recoverPhoto } } });
  await screen.findByLabelText('Note');
  await act(() => jest.advanceTimersByTimeAsync(100));
}

beforeEach(async () => {
  services = {
    database: createMemoryDatabase(globalThis.sqlite3),
    photos: { pickPhoto: async () => ({ status: 'picked', jpegBase64: await waitForPhoto() }) },
  };
  const navigation = await renderApp({ responses, services });
  await act(async () => navigation.navigate('ActivityForm', { fieldId: field.id }));
  await fireEventAsync.press(await screen.findByLabelText('Camera'));
  await act(() => jest.advanceTimersByTimeAsync(100));
});

test('the form cannot be saved while its picked photo is pending', () => {
  expect(screen.getByLabelText('Save')).toBeDisabled();
});

test('the form cannot be saved while its recovered photo is pending', async () => {
  await restartApp(waitForPhoto);

  expect(screen.getByLabelText('Save')).toBeDisabled();
});

test('a recovered photo keeps the text that was typed while it was pending', async () => {
  await restartApp(waitForPhoto);

  await fireEventAsync.changeText(screen.getByLabelText('Note'), 'Aphids');
  await finishPhoto();

  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Aphids');
});

test('a removed photo is not restored after a restart', async () => {
  await finishPhoto();
  await fireEventAsync.press(screen.getByLabelText('Remove photo'));

  await restartApp(async () => null);

  expect(screen.queryByLabelText('Photo of the activity')).not.toBeOnTheScreen();
});
