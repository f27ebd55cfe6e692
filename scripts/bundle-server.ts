import { readFileSync, rmSync } from 'node:fs';
import { build } from 'esbuild';

/** Writes dist/vouch.js. The contract is bundled in; the package's dependencies stay outside. */
export async function bundleServer(): Promise<void> {
  const { dependencies } = JSON.parse(readFileSync('package.json', 'utf8')) as { dependencies: object };
  rmSync('dist', { recursive: true, force: true });
  await build({
    entryPoints: { vouch: 'server/main.ts' },
    outdir: 'dist',
    bundle: true,
    splitting: true,
    format: 'esm',
    platform: 'node',
    target: 'node20',
    external: Object.keys(dependencies),
    logLevel: 'warning',
  });
}
