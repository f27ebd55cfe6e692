import type { Feature } from '../platform/feature';

export const posts: Feature = { name: 'posts' };
