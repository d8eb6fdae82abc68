import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { exportWebApp } from '../../../dev/app-host/expo-cli';

/** Global setup: bundles the browser app once, for every test of the run. */
export default async function createWebExport() {
  const directory = await mkdtemp(join(tmpdir(), 'farm-web-export-'));
  await exportWebApp(directory);
  process.env.WEB_EXPORT_DIRECTORY = directory;
  return () => rm(directory, { recursive: true });
}
