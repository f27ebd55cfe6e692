import type { Calls } from './call';

export const activityCalls = {} satisfies Calls;
