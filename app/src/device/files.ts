import { sum } from 'd3-array';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { Files } from '../services/files';

// The receiving app may read a file after the sheet closes, so sharing does not delete it.
const SHARED_DIRECTORY_NAME = 'shared';
/** Where expo-image-picker and expo-image-manipulator leave a copy of each photo. */
const PHOTO_DIRECTORY_NAMES = ['ImagePicker', 'ImageManipulator'];

export const deviceFiles: Files = {
  async pickFiles(maxByteCount) {
    // No type filter: Android often reports GeoJSON, KML and GPX as application/octet-stream,
    // and iOS has no built-in type for them, so a filter would disable those files.
    const { assets } = await getDocumentAsync({ multiple: true, copyToCacheDirectory: true });
    if (!assets) return { status: 'canceled' };

    // An Android provider may omit an asset's size, so the cached copy is measured.
    const copies = assets.map(({ name, uri }) => ({ name, file: new File(uri) }));
    try {
      if (sum(copies, ({ file }) => file.size) > maxByteCount) return { status: 'tooLarge' };
      const files = await Promise.all(
        copies.map(async ({ name, file }) => ({ name, bytes: await file.bytes() })),
      );
      return { status: 'picked', files };
    } finally {
      for (const { file } of copies) file.delete();
    }
  },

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

  deleteCachedFiles() {
    for (const name of [SHARED_DIRECTORY_NAME, ...PHOTO_DIRECTORY_NAMES]) {
      const directory = new Directory(Paths.cache, name);
      if (directory.exists) directory.delete();
    }
  },
};

function createSharedFile(name: string): File {
  const file = new File(Paths.cache, SHARED_DIRECTORY_NAME, name);
  file.create({ intermediates: true, overwrite: true });
  return file;
}
