import { execSync } from 'node:child_process';

/** Expo needs no account and no network for anything that this project asks of it. */
export const EXPO_ENVIRONMENT = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

export function runExpo(command: string, settings: Record<string, string>): void {
  execSync(`npx expo ${command}`, {
    cwd: 'mobile',
    env: { ...EXPO_ENVIRONMENT, ...settings },
    stdio: ['ignore', 'pipe', 'inherit'],
    maxBuffer: Infinity,
  });
}
