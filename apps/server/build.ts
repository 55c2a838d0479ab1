import { rm } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { build } from 'esbuild';

await rm('dist', { recursive: true, force: true });

await build({
  entryPoints: ['src/main.ts', 'src/voicesCommand.ts', 'src/**/*Thread.ts', 'src/**/*Process.ts'],
  entryNames: '[name]',
  outdir: 'dist',
  bundle: true,
  // Keeps lazy imports lazy, so a process loads only the engines that it speaks with.
  splitting: true,
  format: 'esm',
  platform: 'node',
  target: 'node20.19',
  packages: 'external',
  alias: { '@earmark/contract': fileURLToPath(import.meta.resolve('@earmark/contract')) },
  sourcemap: true,
  sourcesContent: false,
});
