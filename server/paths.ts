import { fileURLToPath } from 'node:url';

// The sources and the built bundle both sit one folder below the package's root, so these hold for either.
export const MIGRATIONS_FOLDER = fileURLToPath(new URL('../server/migrations', import.meta.url));
export const WEB_APP_FOLDER = fileURLToPath(new URL('../mobile/dist', import.meta.url));
export const SAMPLE_CLIP_FILE = fileURLToPath(new URL('../server/demo/samples/mountain-pass.mp4', import.meta.url));
