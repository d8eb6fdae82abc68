import { onlineManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';

import { field } from '../../../test/field-responses';
import { renderApp } from '../../../test/render-app';

test('a field whose season has ended asks what was sown next while offline', async () => {
  const seasonRecords = [
    { crop: 'maize', sowingDate: '2025-04-15', startDate: '2025-04-15', endDate: null },
  ];
  const navigation = await renderApp({ responses: { '/fields': [{ ...field, seasonRecords }] } });
  await screen.findAllByText(field.name);
  await act(async () => onlineManager.setOnline(false));

  await act(async () => navigation.navigate('FieldDetail', { fieldId: field.id }));

  expect(await screen.findByText('What was sown next?')).toBeOnTheScreen();
});
