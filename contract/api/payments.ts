import type { Calls } from './call';

export const paymentCalls = {} satisfies Calls;
