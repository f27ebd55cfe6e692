const { spawn } = require('node:child_process');
const { mkdtempSync } = require('node:fs');
const { tmpdir } = require('node:os');
const { join } = require('node:path');
const { createInterface } = require('node:readline');

/** Runs the real demo server, on a database of its own, for all the tests. */
module.exports = async function startServer({ rootDir }) {
  const folder = mkdtempSync(join(tmpdir(), 'vouch-app-tests-'));
  const server = spawn(process.execPath, ['--import=tsx', 'main.ts', 'demo', '--port=0', `--data=${folder}`], {
    cwd: join(rootDir, '../server'),
    env: { ...process.env, DATABASE_URL: undefined, TSX_TSCONFIG_PATH: 'tsconfig.json' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  globalThis.demo = { server, folder };

  process.env.EXPO_PUBLIC_API_URL = await new Promise((resolve, reject) => {
    server.once('exit', () => reject(new Error('The demo server ended before it was ready.')));
    createInterface(server.stdout).on('line', (line) => {
      const address = /http:\/\/127\.0\.0\.1:\d+/.exec(line);
      if (address) resolve(address[0]);
    });
  });
};
