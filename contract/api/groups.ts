import type { Calls } from './call';

export const groupCalls = {} satisfies Calls;
