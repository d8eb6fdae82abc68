import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { deviceFiles } from './files';

// expo-file-system runs on its own in-memory mock of the native module.
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const file = { name: 'history.csv', mediaType: 'text/csv', content: 'Ürün;Buğday' };

function readSharedFile() {
  const [uri] = jest.mocked(shareAsync).mock.lastCall;
  return new File(uri).text();
}

test('the share sheet gets a cached file with the given name and media type', async () => {
  await deviceFiles.shareFile(file);

  expect(shareAsync).toHaveBeenLastCalledWith('file:///mock/cache/history.csv', {
    mimeType: 'text/csv',
  });
});

test('a second file of the same name replaces the first', async () => {
  await deviceFiles.shareFile({ ...file, content: 'An earlier and longer export' });

  await deviceFiles.shareFile(file);

  expect(await readSharedFile()).toBe('Ürün;Buğday');
});
