import type { Feature } from '../platform/feature';

export const market: Feature = { name: 'market' };
