import type { Feature } from '../platform/feature';

export const collabs: Feature = { name: 'collabs' };
