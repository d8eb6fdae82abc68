import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import { buildServer } from '../../server/build-server';

/** Without `entryPaths`, it builds the server's own entry points. */
export async function createServerBuild(entryPaths?: string[]) {
  // Under server/, where the bundle finds its packages.
  const directory = fileURLToPath(new URL(`../../server/.data/${randomUUID()}`, import.meta.url));
  await buildServer(directory, entryPaths);
  return { directory, remove: () => rm(directory, { recursive: true }) };
}

/** Global setup: a test server's threads start from the build in less than half the time. */
export default async function buildThreadEntry() {
  const build = await createServerBuild();
  process.env.BUILT_THREAD_URL = pathToFileURL(join(build.directory, 'thread.js')).href;
  return build.remove;
}
