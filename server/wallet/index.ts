import type { Feature } from '../platform/feature';

export const wallet: Feature = { name: 'wallet' };
