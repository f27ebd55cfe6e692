import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { tmpdir } from 'node:os';
import { fileURLToPath } from 'node:url';
import { Demo } from './client';

const BUILT_COMMAND = fileURLToPath(new URL('../../dist/vouch.js', import.meta.url));

interface ProcessOptions {
  settings?: Record<string, string | undefined>;
  cwd?: string;
  command?: string;
}

/** The process gets only the settings that the test gives, and no .env of the developer's. */
function launch(flags: string[], { settings, cwd = tmpdir(), command = BUILT_COMMAND }: ProcessOptions) {
  const child = spawn(process.execPath, [command, ...flags], {
    cwd,
    env: { PATH: process.env.PATH, ...settings },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr])
    stream.setEncoding('utf8').on('data', (chunk) => (output += chunk));
  return { child, output: () => output, exited: once(child, 'close').then(([exitCode]) => exitCode as number | null) };
}

/** Runs the built `vouch` command to its end. */
export async function runVouch(flags: string[], options: ProcessOptions = {}) {
  const { output, exited } = launch(flags, options);
  return { exitCode: await exited, output: output() };
}

/** Starts the built `vouch demo` or `vouch serve`, on a free port unless the flags name one. */
export async function startVouch(flags: string[], options: ProcessOptions = {}) {
  const { child, output, exited } = launch(flags.includes('--port') ? flags : [...flags, '--port', '0'], options);
  const url = await new Promise<string>((resolve, reject) => {
    child.stdout.on('data', function findAddress() {
      const address = /http:\/\/[\w.]+:\d+(?=\D)/.exec(output())?.[0];
      if (!address) return;
      child.stdout.off('data', findAddress);
      resolve(address);
    });
    void exited.then(() => reject(new Error(`vouch ended before it listened:\n${output()}`)));
  });
  return Object.assign(new Demo(url), {
    pid: child.pid!,
    output,
    /** Gives the exit code. */
    stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return exited;
    },
  });
}

export type VouchProcess = Awaited<ReturnType<typeof startVouch>>;
