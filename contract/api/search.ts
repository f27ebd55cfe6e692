import type { Calls } from './call';

export const searchCalls = {} satisfies Calls;
