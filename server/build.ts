import { cp, rm } from 'node:fs/promises';

import { build } from 'esbuild';

import packageJson from './package.json';

await rm('dist', { recursive: true, force: true });
await build({
  entryPoints: ['src/entry/main.ts', 'src/entry/thread.ts'],
  outdir: 'dist',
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
await cp('src/db/migrations', 'dist/migrations', { recursive: true });
