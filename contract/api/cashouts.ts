import type { Calls } from './call';

export const cashoutCalls = {} satisfies Calls;
