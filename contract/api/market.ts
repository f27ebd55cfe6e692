import type { Calls } from './call';
import { listingCalls } from './listings';
import { orderCalls } from './orders';
import { reviewCalls } from './reviews';

export const marketCalls = { ...listingCalls, ...reviewCalls, ...orderCalls } satisfies Calls;
