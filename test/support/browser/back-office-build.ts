import { execFile } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

/** Global setup: builds the back office once, for every test of the run. */
export default async function buildBackOffice() {
  const directory = await mkdtemp(join(tmpdir(), 'farm-back-office-'));
  const args = ['run', 'build', '--workspace', 'backoffice', '--', '--outDir', directory];
  // In this process, Vite would set NODE_ENV for the tests too.
  await promisify(execFile)('npm', args);
  process.env.BACK_OFFICE_BUILD_DIRECTORY = directory;
  return () => rm(directory, { recursive: true });
}
