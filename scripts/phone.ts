// Runs the demo on the local network beside Expo's dev server, with the app pointed at it. When one ends, both do.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { networkInterfaces } from 'node:os';
import { program } from 'commander';
import { EXPO_ENVIRONMENT } from './expo';

const PRIVATE_RANGES = [/^192\.168\./, /^10\./, /^172\.(1[6-9]|2\d|3[01])\./];

/** Home networks come first, since VPNs and containers mostly take the other ranges. */
function findLocalAddress(): string | undefined {
  const addresses = Object.values(networkInterfaces()).flatMap((entries = []) => entries.map(({ address }) => address));
  return PRIVATE_RANGES.flatMap((range) => addresses.filter((address) => range.test(address)))[0];
}

const { host, port, expoPort, data } = program
  .name('npm run phone --')
  .requiredOption('--host <address>', "this computer's address on the phone's network", findLocalAddress())
  .option('--port <number>', "the demo's port", '4000')
  .option('--expo-port <number>', "the port of Expo's dev server", '8081')
  .option('--data <folder>', "where the demo's database and media are kept")
  .parse()
  .opts<{ host: string; port: string; expoPort: string; data?: string }>();
const url = `http://${host}:${port}`;

console.log('Anyone on this network can open the demo, and sign in as anyone.');
const demoFlags = ['demo', '--host', host, '--port', port, ...(data ? ['--data', data] : [])];
const demo = spawn(process.execPath, ['dist/vouch.js', ...demoFlags], {
  env: { ...process.env, PUBLIC_URL: url },
  stdio: ['ignore', 'pipe', 'inherit'],
});
const children = [demo] as ReturnType<typeof spawn>[];
const stopBoth = (): void => children.forEach((child) => child.kill());
function follow(exitCode: number | null): void {
  process.exitCode ||= exitCode ?? 0;
  stopBoth();
}
process.on('SIGINT', stopBoth).on('SIGTERM', stopBoth).on('SIGHUP', stopBoth);
demo.on('exit', follow).stdout.pipe(process.stdout);

// The demo speaks once it is ready. Expo comes second, so that its QR code is the last thing on the screen.
await Promise.race([once(demo.stdout, 'data'), once(demo, 'exit')]);
if (demo.exitCode === null && !demo.killed) {
  const expoFlags = ['start', '--port', expoPort, ...(/^(127\.|localhost$)/.test(host) ? ['--localhost'] : [])];
  const expo = spawn(process.execPath, [createRequire(import.meta.url).resolve('expo/bin/cli'), ...expoFlags], {
    cwd: 'mobile',
    env: { ...EXPO_ENVIRONMENT, EXPO_PUBLIC_API_URL: url, REACT_NATIVE_PACKAGER_HOSTNAME: host },
    stdio: 'inherit',
  });
  children.push(expo.on('exit', follow));
}
