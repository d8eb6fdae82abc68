import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { Files } from '../services/files';

export const deviceFiles: Files = {
  async shareFile({ name, mediaType, content }) {
    // The receiving app may read the file after the sheet closes, so the system is left to evict it.
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    file.write(content);
    await shareAsync(file.uri, { mimeType: mediaType });
  },
};
