import type { Calls } from './call';

export const bookCalls = {} satisfies Calls;
