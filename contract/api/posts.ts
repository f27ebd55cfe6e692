import type { Calls } from './call';

export const postCalls = {} satisfies Calls;
