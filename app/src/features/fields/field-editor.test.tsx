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
