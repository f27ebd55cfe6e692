import type { Feature } from '../platform/feature';

export const landing: Feature = { name: 'landing' };
