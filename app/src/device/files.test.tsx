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

  expect(shareAsync).toHaveBeenLastCalledWith('file:///mock/cache/shared/history.csv', {
    mimeType: 'text/csv',
  });
});

test('a second file of the same name replaces the first', async () => {
  await deviceFiles.shareFile({ ...file, content: 'An earlier and longer export' });

  await deviceFiles.shareFile(file);

  expect(await readSharedFile()).toBe('Ürün;Buğday');
});

test('a download is written to disk and then shared', async () => {
  await deviceFiles.shareDownload({
    name: 'my-data.zip',
    mediaType: 'application/zip',
    url: 'https://api.example.org/me/export',
    headers: {},
    signal: new AbortController().signal,
    onProgress: jest.fn(),
  });

  // The mock makes no request, and writes the URL as the file's content.
  expect(await readSharedFile()).toBe('mock:https://api.example.org/me/export');
});

test('deleting the shared files removes the cached copy', async () => {
  await deviceFiles.shareFile(file);

  deviceFiles.deleteSharedFiles();

  expect(new File('file:///mock/cache/shared/history.csv').exists).toBe(false);
});
