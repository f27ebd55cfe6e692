import type { Calls } from './call';

export const walletCalls = {} satisfies Calls;
