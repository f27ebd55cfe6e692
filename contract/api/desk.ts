import type { Calls } from './call';

export const deskCalls = {} satisfies Calls;
