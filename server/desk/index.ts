import type { Feature } from '../platform/feature';

export const desk: Feature = { name: 'desk' };
