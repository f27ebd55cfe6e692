import type { Feature } from '../platform/feature';

export function privacy(_features: Feature[]): Feature {
  return { name: 'privacy' };
}
