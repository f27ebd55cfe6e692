import type { Feature } from '../platform/feature';

export const uploads: Feature = { name: 'uploads' };
