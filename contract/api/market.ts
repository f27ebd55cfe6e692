import type { Calls } from './call';

export const marketCalls = {} satisfies Calls;
