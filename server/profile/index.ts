import type { Feature } from '../platform/feature';

export const profile: Feature = { name: 'profile' };
