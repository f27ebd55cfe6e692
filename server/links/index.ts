import type { Feature } from '../platform/feature';

export const links: Feature = { name: 'links' };
