import type { Calls } from './call';

export const moderationCalls = {} satisfies Calls;
