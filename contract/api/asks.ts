import type { Calls } from './call';

export const askCalls = {} satisfies Calls;
