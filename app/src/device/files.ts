import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { Files } from '../services/files';

// The receiving app may read a file after the sheet closes, so sharing does not delete it.
const getSharedDirectory = () => new Directory(Paths.cache, 'shared');

export const deviceFiles: Files = {
  async shareFile({ name, mediaType, content }) {
    const file = createSharedFile(name);
    file.write(content);
    await shareAsync(file.uri, { mimeType: mediaType });
  },

  async shareDownload({ name, mediaType, url, headers, signal, onProgress }) {
    const file = await File.downloadFileAsync(url, createSharedFile(name), {
      headers,
      signal,
      idempotent: true,
      onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
    });
    await shareAsync(file.uri, { mimeType: mediaType });
  },

  deleteSharedFiles() {
    const directory = getSharedDirectory();
    if (directory.exists) directory.delete();
  },
};

function createSharedFile(name: string): File {
  const file = new File(getSharedDirectory(), name);
  file.create({ intermediates: true, overwrite: true });
  return file;
}
