import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { deviceFiles } from './files';

// expo-file-system runs on its own in-memory mock of the native module.
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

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

test('deleting the cached files removes the copy of a shared file', async () => {
  await deviceFiles.shareFile(file);

  deviceFiles.deleteCachedFiles();

  expect(new File('file:///mock/cache/shared/history.csv').exists).toBe(false);
});

test.each(['ImagePicker', 'ImageManipulator'])(
  "deleting the cached files removes %s's copy of a photo",
  (directoryName) => {
    const photo = new File(Paths.cache, directoryName, 'photo.jpg');
    photo.create({ intermediates: true });

    deviceFiles.deleteCachedFiles();

    expect(photo.exists).toBe(false);
  },
);

describe('picking files', () => {
  /** Makes the picker return a cached copy of three bytes, with no reported size. */
  function mockPickedCopy() {
    const copy = new File(Paths.cache, 'picked-copy.kml');
    copy.write(new Uint8Array([1, 2, 3]));
    const assets = [{ name: 'parsel.kml', uri: copy.uri, lastModified: 0 }];
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets });
    return copy;
  }

  test('a file at the limit is returned with its original name', async () => {
    mockPickedCopy();

    const { files } = await deviceFiles.pickFiles(3);

    expect(files.map(({ name, bytes }) => [name, [...bytes]])).toEqual([['parsel.kml', [1, 2, 3]]]);
  });

  test('a file over the limit is refused without being read', async () => {
    mockPickedCopy();
    const readBytes = jest.spyOn(File.prototype, 'bytes');

    expect(await deviceFiles.pickFiles(2)).toEqual({ status: 'tooLarge' });
    expect(readBytes).not.toHaveBeenCalled();
  });

  test.each([2, 3])('the cached copy is deleted with a limit of %i bytes', async (limit) => {
    const copy = mockPickedCopy();

    await deviceFiles.pickFiles(limit);

    expect(copy.exists).toBe(false);
  });
});
