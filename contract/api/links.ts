import type { Calls } from './call';

export const linkCalls = {} satisfies Calls;
