import type { Calls } from './call';

export const dashboardCalls = {} satisfies Calls;
