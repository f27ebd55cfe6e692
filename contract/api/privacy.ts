import type { Calls } from './call';

export const privacyCalls = {} satisfies Calls;
