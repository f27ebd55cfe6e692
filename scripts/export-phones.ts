import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { runExpo } from './expo';

const BUDGET_BYTES = 6_950_000;

interface Metadata {
  fileMetadata: Record<string, { bundle: string; assets: { path: string }[] }>;
}

const folder = mkdtempSync(join(tmpdir(), 'vouch-phones-'));
// Hermes ships no compiler for Linux on Arm.
const hasCompiler = !(process.platform === 'linux' && process.arch === 'arm64');
runExpo(`export --platform ios --platform android --output-dir "${folder}"${hasCompiler ? '' : ' --no-bytecode'}`, {
  // This export is only weighed, so any address does.
  EXPO_PUBLIC_API_URL: 'https://vouch.example',
});

const { fileMetadata } = JSON.parse(readFileSync(join(folder, 'metadata.json'), 'utf8')) as Metadata;
const sizeOf = (path: string): number => statSync(join(folder, path)).size;
const megabytes = (bytes: number): string => `${(bytes / 1e6).toFixed(2)} MB`;
for (const [platform, { bundle, assets }] of Object.entries(fileMetadata)) {
  const assetBytes = [...new Set(assets.map(({ path }) => path))].reduce((sum, path) => sum + sizeOf(path), 0);
  const totalBytes = sizeOf(bundle) + assetBytes;
  console.log(
    `${platform}: ${megabytes(sizeOf(bundle))} of code and ${megabytes(assetBytes)} of assets, ${megabytes(totalBytes)} of ${megabytes(BUDGET_BYTES)}`,
  );
  if (totalBytes > BUDGET_BYTES) process.exitCode = 1;
}
rmSync(folder, { recursive: true });
