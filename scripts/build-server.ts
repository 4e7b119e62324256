import { rmSync } from 'node:fs';
import { build } from 'esbuild';
import manifest from '../package.json';

const BUILD_DIR = 'apps/server/dist';

rmSync(BUILD_DIR, { recursive: true, force: true });
await build({
  entryPoints: ['main', 'document-worker', 'check-model'].map(
    (name) => `apps/server/src/${name}.ts`
  ),
  outdir: BUILD_DIR,
  bundle: true,
  // Keeps what is imported on demand, such as each document format, out of start-up.
  splitting: true,
  format: 'esm',
  platform: 'node',
  target: 'node20',
  external: Object.keys(manifest.dependencies),
  banner: { js: '#!/usr/bin/env node' },
});
