import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

import type { FileStore } from '../../features/activities/file-store';

export function createDirectoryFileStore(rootDirectory: string): FileStore {
  return {
    putFile: async (key, bytes) => {
      const path = join(rootDirectory, key);
      await mkdir(dirname(path), { recursive: true, mode: 0o700 });
      await writeFile(path, bytes, { mode: 0o600, flush: true });
    },
    getFile: async (key) => {
      try {
        return await readFile(join(rootDirectory, key));
      } catch (error) {
        if ((error as NodeJS.ErrnoException).code === 'ENOENT') return null;
        throw error;
      }
    },
    deleteFile: (key) => rm(join(rootDirectory, key), { force: true }),
  };
}
