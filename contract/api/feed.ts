import type { Calls } from './call';

export const feedCalls = {} satisfies Calls;
