import { cp, rm } from 'node:fs/promises';
import { join } from 'node:path';

import { build } from 'esbuild';

import packageJson from './package.json';

/** Replaces `outputDirectory`, an absolute path, with the bundles and the migrations. */
export async function buildServer(outputDirectory: string): Promise<void> {
  await rm(outputDirectory, { recursive: true, force: true });
  await build({
    absWorkingDir: import.meta.dirname,
    entryPoints: ['src/entry/main.ts', 'src/entry/thread.ts'],
    outdir: outputDirectory,
    bundle: true,
    // Each thread task becomes a chunk, which only its own threads load.
    splitting: true,
    platform: 'node',
    target: 'node20',
    format: 'esm',
    sourcemap: true,
    // `core` is TypeScript source, so it is compiled in. Every other package loads from node_modules.
    external: Object.keys(packageJson.dependencies).filter((name) => name !== '@farm/core'),
  });
  const migrationsDirectory = join(import.meta.dirname, 'src/db/migrations');
  await cp(migrationsDirectory, join(outputDirectory, 'migrations'), { recursive: true });
}
