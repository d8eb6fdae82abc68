import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { test as setup } from '@playwright/test';

setup('build the back office', async () => {
  const directory = setup.info().outputPath('build');
  // In this process, Vite would set NODE_ENV for the tests too.
  await promisify(execFile)('npm', [
    'run',
    'build',
    '-w',
    'backoffice',
    '--',
    '--outDir',
    directory,
  ]);
  process.env.BACK_OFFICE_BUILD_DIRECTORY = directory;
});
