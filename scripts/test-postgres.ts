import { spawnSync } from 'node:child_process';
import { startLocalPostgres } from './local-postgres';

const postgres = await startLocalPostgres(['fsync=off']);
const { status } = spawnSync('npx', ['vitest', 'run', ...process.argv.slice(2)], {
  stdio: 'inherit',
  env: { ...process.env, TEST_DATABASE_URL: postgres.url },
});
await postgres.remove();
process.exitCode = status ?? 1;
