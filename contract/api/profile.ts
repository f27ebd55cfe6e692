import type { Calls } from './call';

export const profileCalls = {} satisfies Calls;
