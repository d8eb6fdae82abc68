import { cp } from 'node:fs/promises';
import { join } from 'node:path';

// esbuild turns a module's `const` into `var`, which V8 does not fold into the pixel loops.
import { build } from 'rolldown';

const SERVER_ENTRY_PATHS = ['./src/entry/main.ts', './src/entry/thread.ts'];
/** The workspaces are TypeScript source, so they are compiled in. Other packages are not. */
const EXTERNAL_PACKAGE_PATTERN = /^(?!@farm\/)@?[\w-]+(?:[./]|$)/;

/** Replaces `outputDirectory`, an absolute path, with the bundles and the migrations. */
export async function buildServer(
  outputDirectory: string,
  entryPaths = SERVER_ENTRY_PATHS,
): Promise<void> {
  await build({
    cwd: import.meta.dirname,
    input: entryPaths,
    platform: 'node',
    transform: { target: 'node20' },
    external: EXTERNAL_PACKAGE_PATTERN,
    output: { dir: outputDirectory, cleanDir: true, format: 'esm', sourcemap: true },
  });
  const migrationsDirectory = join(import.meta.dirname, 'src/db/migrations');
  await cp(migrationsDirectory, join(outputDirectory, 'migrations'), { recursive: true });
}
