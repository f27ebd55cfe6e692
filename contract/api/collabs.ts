import type { Calls } from './call';

export const collabCalls = {} satisfies Calls;
