import type { Feature } from '../platform/feature';

export const activity: Feature = { name: 'activity' };
