import type { Feature } from '../platform/feature';

export const dashboard: Feature = { name: 'dashboard' };
