import { createHash } from 'node:crypto';
import { readdir, readFile, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path/posix';

const REPOSITORY_URL = new URL('../../', import.meta.url);
const LIST_URL = new URL('migration-checksums.json', import.meta.url);
const MIGRATION_DIRECTORIES = ['app/src/offline/migrations/', 'server/src/db/migrations/'];
const MIGRATION_FILE_NAME = /\.(sql|ts)$/;

/** SHA-256 by path from the repository's root. */
type Checksums = Record<string, string>;

export async function readRecordedChecksums(): Promise<Checksums> {
  return JSON.parse(await readFile(LIST_URL, 'utf8')) as Checksums;
}

export function writeRecordedChecksums(checksums: Checksums): Promise<void> {
  return writeFile(LIST_URL, `${JSON.stringify(checksums, null, 2)}\n`);
}

export async function computeChecksums(): Promise<Checksums> {
  const checksums: Checksums = {};
  for (const directory of MIGRATION_DIRECTORIES) {
    const fileNames = await readdir(new URL(directory, REPOSITORY_URL));
    for (const fileName of fileNames.filter((name) => MIGRATION_FILE_NAME.test(name)).sort()) {
      const path = directory + fileName;
      const text = await readFile(new URL(path, REPOSITORY_URL), 'utf8');
      // Git can check a file out with CRLF line endings.
      checksums[path] = createHash('sha256').update(text.replaceAll('\r\n', '\n')).digest('hex');
    }
  }
  return checksums;
}

/** Returns `recorded` plus the new migrations. Throws if `current` differs in any other way. */
export function appendChecksums(recorded: Checksums, current: Checksums): Checksums {
  for (const [path, checksum] of Object.entries(recorded)) {
    if (current[path] === checksum) continue;
    const change = path in current ? 'edited' : 'removed';
    throw new Error(`Migration ${path} was ${change}. Restore it, and add a new migration`);
  }
  for (const newPath of Object.keys(current).filter((path) => !(path in recorded))) {
    const laterPath = Object.keys(recorded).find(
      (path) => dirname(path) === dirname(newPath) && path > newPath,
    );
    if (laterPath) throw new Error(`Migration ${newPath} must sort after ${laterPath}`);
  }
  return { ...recorded, ...current };
}
