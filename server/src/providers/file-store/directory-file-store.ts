import { mkdir, readFile, rm, rmdir, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

import { retry } from 'es-toolkit';

import type { FileStore } from '../../features/activities/file-store';

const MAX_WRITE_RETRIES = 3;

export function createDirectoryFileStore(rootDirectory: string): FileStore {
  return {
    putFile: (key, bytes) =>
      // A concurrent `deleteFile` can remove the directory before the file is created in it.
      retry(() => writeWithDirectory(join(rootDirectory, key), bytes), {
        retries: MAX_WRITE_RETRIES,
        shouldRetry: (error) => hasErrorCode(error, 'ENOENT'),
      }),
    getFile: async (key) => {
      try {
        return await readFile(join(rootDirectory, key));
      } catch (error) {
        if (hasErrorCode(error, 'ENOENT')) return null;
        throw error;
      }
    },
    deleteFile: async (key) => {
      const path = join(rootDirectory, key);
      await rm(path, { force: true });
      // The directory's name is the owner's id, which must not outlast the account.
      await removeDirectoryIfEmpty(dirname(path));
    },
  };
}

async function writeWithDirectory(path: string, bytes: Uint8Array): Promise<void> {
  await mkdir(dirname(path), { recursive: true, mode: 0o700 });
  await writeFile(path, bytes, { mode: 0o600, flush: true });
}

async function removeDirectoryIfEmpty(path: string): Promise<void> {
  try {
    await rmdir(path);
  } catch (error) {
    if (!hasErrorCode(error, 'ENOTEMPTY') && !hasErrorCode(error, 'ENOENT')) throw error;
  }
}

function hasErrorCode(error: unknown, code: string): boolean {
  return (error as NodeJS.ErrnoException).code === code;
}
