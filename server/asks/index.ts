import type { Feature } from '../platform/feature';

export const asks: Feature = { name: 'asks' };
