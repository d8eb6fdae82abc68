import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { field } from '../../../test/field-responses';
import { renderApp } from '../../../test/render-app';

async function openFieldDetails(responses: object = {}) {
  const navigation = await renderApp({
    responses: { '/fields': [{ ...field, irrigated: false }], ...responses },
  });
  await screen.findByText(field.name);
  await act(async () => navigation.navigate('FieldEditor', { fieldId: field.id }));
  await fireEventAsync.press(await screen.findByLabelText('Field details'));
}

if (Platform.OS === 'android') {
  test('the back button closes only the details sheet', async () => {
    const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
    await openFieldDetails();
    const [, handleBackPress] = addBackListener.mock.lastCall;

    await act(async () => handleBackPress());

    expect(screen.getByLabelText('Field details')).toBeCollapsed();
  });
}

test('an edit sends only the values that the user changed', async () => {
  const sendResponse = jest.fn(() => new Response(JSON.stringify(field)));
  await openFieldDetails({ [`/fields/${field.id}`]: sendResponse });

  await fireEventAsync.changeText(screen.getByLabelText('Field name'), 'Upper field');
  await fireEventAsync.press(screen.getByLabelText('Save'));
  await screen.findByText('Field saved');

  expect(sendResponse).toHaveBeenCalledWith(
    expect.objectContaining({ body: '{"name":"Upper field"}' }),
  );
});

describe('after the response to a save is lost', () => {
  let serverField: typeof field;

  beforeEach(async () => {
    serverField = { ...field, irrigated: false };
    const respondToUpdate = jest
      .fn(async () => new Response(JSON.stringify(serverField)))
      .mockRejectedValueOnce(new TypeError('Network request failed'));
    await openFieldDetails({
      '/fields': () => new Response(JSON.stringify([serverField])),
      [`/fields/${field.id}`]: ({ body }) => {
        Object.assign(serverField, JSON.parse(body));
        return respondToUpdate();
      },
    });
    await fireEventAsync.changeText(screen.getByLabelText('Field name'), 'Upper field');
    await fireEventAsync.press(screen.getByLabelText('Save'));
    await screen.findByLabelText('Try again');
  });

  test('a value that the user changes back is saved', async () => {
    await fireEventAsync.changeText(screen.getByLabelText('Field name'), field.name);
    await fireEventAsync.press(screen.getByLabelText('Save'));
    await screen.findByText('Field saved');

    expect(serverField.name).toBe(field.name);
  });

  test('the field list is refetched', async () => {
    await fireEventAsync.press(screen.getByLabelText('Back'));
    await fireEventAsync.press(await screen.findByLabelText('Discard'));
    await screen.findByLabelText('Add field');

    expect(await screen.findByText('Upper field')).toBeOnTheScreen();
  });
});
