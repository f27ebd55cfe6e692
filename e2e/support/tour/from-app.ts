import { createRequire } from 'node:module';
import type * as Routes from '../../../mobile/app/navigation/routes';
import type * as Tokens from '../../../mobile/constants/tokens';

// The app is a CommonJS package, whose named exports a module cannot import.
const load = createRequire(import.meta.url);

export const { paths } = load('../../../mobile/app/navigation/routes') as typeof Routes;
export const { textScales, textSizes } = load('../../../mobile/constants/tokens') as typeof Tokens;
