import { existsSync, readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';

/** The environment, over what a .env file in the working folder sets. */
export function readEnvironment(): NodeJS.ProcessEnv {
  const fromFile = existsSync('.env') ? parseEnv(new TextDecoder().decode(readFileSync('.env'))) : {};
  return { ...fromFile, ...process.env };
}
